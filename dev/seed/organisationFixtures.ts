import { randomBytes } from 'node:crypto';
import { Semaphore } from 'async-mutex';
import { createOrganisation, createUser } from '../../server/src/features/account/administration';
import { createSession } from '../../server/src/features/auth/sessions';
import type { BackendContext } from '../backend/backendContext';
import { createHttpClient } from '../control/controlClient';
import type { CreatedOrganisation, CreatedUser } from '../control/controlTypes';
import type { ParsedOrganisationFixture, UserFixture } from '../control/fixtureSchema';
import { insertBulkMotors } from './bulkMotors';
import { createPathResolver } from './hierarchyFixtures';
import { createMotor, createSensorAtStep } from './motorFixtures';
import { TEST_PASSWORD } from './testLogins';

const CONCURRENT_MOTOR_COUNT = 3;

async function createSignedInUser(
  { db, config, apiUrl }: BackendContext,
  orgId: string,
  { email: fixtureEmail, notificationPrefs, ...settings }: UserFixture,
  defaultEmail: string,
): Promise<CreatedUser> {
  const login = { email: fixtureEmail ?? defaultEmail, password: TEST_PASSWORD };
  const id = await createUser(db, { orgId, ...login, ...settings });
  const { accessToken } = await createSession(db, id, new Date(), config);
  if (notificationPrefs) {
    await createHttpClient(apiUrl, accessToken).patch('/me/notification-prefs', notificationPrefs);
  }
  return { id, ...login, accessToken };
}

/** Creates the accounts as the admin commands do, and everything else through the HTTP API. */
export async function createOrganisationFromFixture(
  context: BackendContext,
  fixture: ParsedOrganisationFixture,
): Promise<CreatedOrganisation> {
  const { db, apiUrl } = context;
  const id = await createOrganisation(db, fixture.name);
  const emailDomain = `plant-${randomBytes(3).toString('hex')}.example`;
  const addUser = (user: UserFixture, mailbox: string) =>
    createSignedInUser(context, id, user, `${mailbox}@${emailDomain}`);
  const [user, technician, ...extraUsers] = await Promise.all([
    addUser(fixture.user, 'engineer'),
    addUser(fixture.technician, 'technician'),
    ...fixture.extraUsers.map((extraUser, index) => addUser(extraUser, `member${index + 1}`)),
  ]);

  const api = createHttpClient(apiUrl, technician.accessToken);
  const resolvePath = createPathResolver(api);
  for (const path of fixture.hierarchy) await resolvePath(path);

  const semaphore = new Semaphore(CONCURRENT_MOTOR_COUNT);
  const motors = await Promise.all(
    fixture.motors.map((motor) =>
      semaphore.runExclusive(async () =>
        createMotor(context, api, motor, await resolvePath(motor)),
      ),
    ),
  );
  const unpairedDevices = await Promise.all(
    fixture.unpairedSensors.map((sensor) => createSensorAtStep(context, api, sensor)),
  );
  await insertBulkMotors(db, id, fixture.bulkMotorCount, resolvePath);

  const unpairedSerials = unpairedDevices.map(({ state }) => state.serial);
  return { id, apiUrl, user, technician, extraUsers, motors, unpairedSerials };
}
