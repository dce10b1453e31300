import { screen } from '@testing-library/react-native';
import { renderSignedInApp } from '../support/renderApp';

it('acceptance check 1: a new account sees "No motors yet" and "Commission a sensor"', async () => {
  await renderSignedInApp();

  expect(await screen.findByText('No motors yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Commission a sensor' })).toBeOnTheScreen();
});
