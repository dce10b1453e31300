import { screen, within } from '@testing-library/react-native';
import type { MotorFixture, OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { MotorDetail } from '../../src/stores/api/generatedApi';
import { pressText, renderSignedInApp } from './renderApp';

export const MOTOR_NAME = 'Tower fan 1';

/** Returns the accessibility label of each mounted motor row, from top to bottom. */
export function getMotorRowLabels(): string[] {
  return screen.queryAllByTestId('motor-row').map((row) => row.props.accessibilityLabel);
}

export function getMotorRowNames(): (string | undefined)[] {
  return getMotorRowLabels().map((label) => label.split(', ')[0]);
}

/** Signs in to an organisation that has one motor, and opens that motor from the list. */
export async function renderMotorDetail(
  motor: Partial<MotorFixture> = {},
  user: OrganisationFixture['user'] = {},
) {
  const app = await renderSignedInApp({ user, motors: [{ name: MOTOR_NAME, ...motor }] });
  const motorId = app.organisation.getMotorId(MOTOR_NAME);
  await pressText(MOTOR_NAME);
  await screen.findByTestId('motor-status');

  async function fetchMotor(): Promise<MotorDetail> {
    return (await app.organisation.api.get<MotorDetail>(`/motors/${motorId}`)).data;
  }

  return { ...app, motorId, fetchMotor };
}

export async function findStatusChip(status: string) {
  return within(await screen.findByTestId('motor-status')).findByText(status);
}
