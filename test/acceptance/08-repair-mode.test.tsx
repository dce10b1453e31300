import { screen, waitFor } from '@testing-library/react-native';
import type { MotorDetail, Sensor } from '../../src/stores/api/generatedApi';
import { renderSubscribedApp, waitForNotification } from '../support/notifications';
import { pressButton, pressDialogButton, pressText } from '../support/renderApp';

const MOTOR_NAME = 'Conveyor drive 4';

async function enterRepairMode() {
  const app = await renderSubscribedApp({ motors: [{ name: MOTOR_NAME, state: 'normal' }] });
  await pressText(MOTOR_NAME);
  await pressButton('Enter repair mode');
  await pressDialogButton('Start repair');
  return app;
}

describe('acceptance check 8: entering repair mode on a Fully Predictive motor', () => {
  it('acceptance check 8: the status is Repair', async () => {
    const { organisation } = await enterRepairMode();

    expect(await screen.findByText('Repair')).toBeOnTheScreen();
    await waitFor(async () => {
      const { data: motor } = await organisation.api.get<MotorDetail>(
        `/motors/${organisation.getMotorId(MOTOR_NAME)}`,
      );
      expect(motor.status).toBe('repair');
    });
  });

  it('acceptance check 8: the interval is 1440 min', async () => {
    const { organisation } = await enterRepairMode();

    await waitFor(async () => {
      const { data: sensor } = await organisation.api.get<Sensor>(
        `/sensors/${organisation.getSerial(MOTOR_NAME)}`,
      );
      expect(sensor.sampleIntervalMin).toBe(1440);
    });
  });

  it('acceptance check 8: a notification arrives', async () => {
    const { organisation, phone } = await enterRepairMode();

    expect(await waitForNotification(phone, 'repair')).toMatchObject({
      title: `Repair mode started: ${MOTOR_NAME}`,
      motorId: organisation.getMotorId(MOTOR_NAME),
    });
  });
});
