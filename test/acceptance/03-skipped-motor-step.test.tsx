import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, pressText } from '../support/renderApp';
import { findHeading, openWifiStep, PLANT_NETWORK, sendNetwork } from '../support/wizard';

it('acceptance check 3: a skipped sensor is under Unpaired and reopens the Motor step', async () => {
  const { serial } = await openWifiStep();
  await sendNetwork(PLANT_NETWORK);

  await pressButton('Skip for now');
  await openTab('Sensors');
  fireEvent.press(await screen.findByRole('tab', { name: 'Unpaired (1)' }));
  await pressText(serial);

  expect(await findHeading('Which motor is it for?')).toBeOnTheScreen();
});
