import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { openMotorStep } from '../support/wizard';

it('acceptance check 2: saving with an empty name is blocked with "Name is required"', async () => {
  const { organisation } = await openMotorStep();

  await pressButton('Save motor');

  expect(await screen.findByText('Name is required')).toBeOnTheScreen();
  expect((await organisation.api.get('/motors')).data).toEqual([]);
});
