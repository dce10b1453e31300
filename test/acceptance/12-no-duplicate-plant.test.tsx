import { screen, waitFor } from '@testing-library/react-native';
import { fetchMotors, fetchNodes, openNewMotorForm, submitNodeName } from '../support/motorForm';
import { fillField, pressButton } from '../support/renderApp';

it('acceptance check 12: creating "plant a" selects "Plant A" and makes no duplicate', async () => {
  const { organisation } = await openNewMotorForm({ hierarchy: [{ plant: 'Plant A' }] });
  const [plantA] = await fetchNodes(organisation);
  await fillField('Name', 'Mixer 3');

  await submitNodeName('Plant', 'plant a');

  expect(await screen.findByRole('button', { name: 'Plant, Plant A' })).toBeOnTheScreen();
  await pressButton('Save');
  await waitFor(async () =>
    expect(await fetchMotors(organisation)).toMatchObject([{ plantId: plantA?.id }]),
  );
  expect(await fetchNodes(organisation)).toEqual([plantA]);
});
