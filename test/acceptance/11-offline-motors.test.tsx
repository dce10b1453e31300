import { screen } from '@testing-library/react-native';
import { renderSignedInApp, restartApp, waitForStoredText } from '../support/renderApp';

it('acceptance check 11: offline, Motors shows cached data with the last-synced bar', async () => {
  const { phone } = await renderSignedInApp({ motors: [{ name: 'Tower fan 1' }] });
  await waitForStoredText(phone, 'Tower fan 1');
  await phone.connectivity.setOnline(false);

  restartApp(phone);

  expect(await screen.findByText(/^Last synced \d\d:\d\d/)).toBeVisible();
  expect(screen.getByText('Tower fan 1')).toBeVisible();
});
