import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/renderApp';
import { openMotorStep, saveNewMotor } from '../support/wizard';

it.each(["I've attached it", 'Attach later'])(
  'acceptance check 6: after a motor save and "%s", the reminder\'s Enable shows the prompt',
  async (mountAction) => {
    const { phone } = await openMotorStep({}, { permissions: { notifications: 'denied' } });
    await saveNewMotor('Make-up pump');
    await pressButton(mountAction);

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
    await pressButton('Enable');

    await waitFor(() => expect(phone.permissions.getShownPrompts()).toEqual(['notifications']));
  },
);
