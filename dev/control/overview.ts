import type { BackendContext } from '../backend/backendContext';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import type { Overview } from './controlTypes';

const MAX_SENSOR_COUNT = 5;

export async function getOverview({ db, inbox, simulator }: BackendContext): Promise<Overview> {
  const logins = Object.values(TEST_LOGINS);
  const emails = logins.map(({ email }) => email);
  const orgIds = db.selectFrom('users').select('orgId').where('email', 'in', emails);
  const motors = await db
    .selectFrom('motors')
    .select(['id', 'name'])
    .where('orgId', 'in', orgIds)
    .where('learningStage', '!=', 'none')
    .orderBy('name')
    .execute();
  const sensors = simulator
    .listDevices()
    .filter(({ state }) => !state.attachment)
    .slice(-MAX_SENSOR_COUNT)
    .map((device) => simulator.describeDevice(device));
  return { inboxUrl: inbox.url, logins, password: TEST_PASSWORD, sensors, motors };
}
