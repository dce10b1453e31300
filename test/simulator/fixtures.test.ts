import { waitFor } from '@testing-library/react-native';
import type { MotorAction } from '../../dev/control/controlTypes';
import type { MotorState } from '../../dev/control/fixtureSchema';
import type { MotorDetail } from '../../src/stores/api/generatedApi';
import { control } from '../support/phone';

const MOTOR_NAME = 'Tower fan 1';

async function createMotor(state: MotorState) {
  const organisation = await control.createOrganisation({ motors: [{ name: MOTOR_NAME, state }] });
  const id = organisation.getMotorId(MOTOR_NAME);
  const readMotor = async () => (await organisation.api.get<MotorDetail>(`/motors/${id}`)).data;
  return { organisation, id, readMotor };
}

describe('a motor fixture', () => {
  it.each<[MotorState, object]>([
    ['normal', { status: 'normal', learningStage: 'full', recentAlerts: [] }],
    ['warning', { status: 'warning', recentAlerts: [{ severity: 'warning' }] }],
    ['fault', { status: 'fault', recentAlerts: [{ severity: 'fault' }, { severity: 'warning' }] }],
    ['silent', { sensor: { online: false }, recentAlerts: [{ metric: 'sensorOffline' }] }],
    ['mode_change', { status: 'normal', hasOpenModeChange: true }],
    ['repair', { status: 'repair' }],
    ['relearning', { learningStage: 'predictive', relearning: true }],
    ['finishing_soon_stopped', { learningStage: 'quick', learningWaitReason: 'motor_stopped' }],
  ])('leads the server to the state %s', async (state, expectedMotor) => {
    const { readMotor } = await createMotor(state);

    expect(await readMotor()).toMatchObject(expectedMotor);
  });

  it('gets its first reading after the mount', async () => {
    const { organisation, readMotor } = await createMotor('not_mounted');

    await organisation.api.post(`/sensors/${organisation.getSerial(MOTOR_NAME)}/mount`);

    await waitFor(async () => expect((await readMotor()).latestReading?.running).toBe(true));
  });
});

describe('a motor action', () => {
  it.each<[MotorAction, MotorState, object]>([
    ['degrade', 'normal', { status: 'warning' }],
    ['degrade', 'warning', { status: 'fault' }],
    ['recover', 'fault', { status: 'normal' }],
    ['change_mode', 'normal', { hasOpenModeChange: true }],
    ['go_silent', 'normal', { sensor: { online: false } }],
    ['advance_stage', 'quick_learning', { learningStage: 'predictive' }],
    ['advance_stage', 'predictive_learning', { learningStage: 'full', status: 'normal' }],
  ])('%s changes a motor in the state %s', async (action, state, expectedMotor) => {
    const { id, readMotor } = await createMotor(state);

    await control.runMotorAction(id, action);

    expect(await readMotor()).toMatchObject(expectedMotor);
  });
});
