import type { BackendContext } from '../backend/backendContext';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import type { Overview } from './controlTypes';

const MAX_SENSOR_COUNT = 5;

export async function getOverview({ db, inbox, simulator }: BackendContext): Promise<Overview> {
  const logins = Object.values(TEST_LOGINS);
  const emails = logins.map(({ email }) => email);
  const orgIds = db.selectFrom('users').select('orgId').where('email', 'in', emails);
  const motorRows = await db
    .selectFrom('motors')
    .innerJoin('sensors', 'sensors.motorId', 'motors.id')
    .select(['motors.id', 'motors.name', 'sensors.id as serial'])
    .where('motors.orgId', 'in', orgIds)
    .where('sensors.mountedAt', 'is not', null)
    .orderBy('name')
    .execute();
  const motors = motorRows.flatMap(({ id, name, serial }) => {
    const device = simulator.findDevice(serial);
    return device ? [{ id, name, sensor: simulator.describeDevice(device) }] : [];
  });
  const sensors = simulator
    .listDevices()
    .filter(({ state }) => !state.connection)
    .slice(-MAX_SENSOR_COUNT)
    .map((device) => simulator.describeDevice(device))
    .sort((first, second) => first.serial.localeCompare(second.serial));
  return { inboxUrl: inbox.url, logins, password: TEST_PASSWORD, sensors, motors };
}
