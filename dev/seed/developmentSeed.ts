import type { Pool } from 'pg';
import type { BackendContext } from '../backend/backendContext';
import { organisationFixtureSchema, type OrganisationFixture } from '../control/fixtureSchema';
import northfield from './northfield.json';
import { createOrganisationFromFixture } from './organisationFixtures';
import riverside from './riverside.json';
import { TEST_LOGINS } from './testLogins';

const UNREGISTERED_SERIALS = ['RV-24A-00417', 'RV-24A-00418', 'RV-24A-00419'];

/** Creates the organisation with data. Addresses are generated for users that name none. */
export function createSeededOrganisation(
  context: BackendContext,
  users: Pick<OrganisationFixture, 'user' | 'technician'>,
) {
  const fixture = organisationFixtureSchema.parse({ ...riverside, ...users });
  return createOrganisationFromFixture(context, fixture);
}

export async function isSeeded(pool: Pool): Promise<boolean> {
  const { rowCount } = await pool.query("SELECT WHERE to_regclass('dev.seeded') IS NOT NULL");
  return rowCount === 1;
}

/** Removes what an interrupted seeding left behind. */
export async function discardPartialSeed(pool: Pool): Promise<void> {
  await pool.query('DROP SCHEMA IF EXISTS dev CASCADE');
  await pool.query(
    'DELETE FROM organisations WHERE id IN (SELECT org_id FROM users WHERE email = ANY($1))',
    [Object.values(TEST_LOGINS).map(({ email }) => email)],
  );
}

export async function seedDevelopmentData(context: BackendContext): Promise<void> {
  await createSeededOrganisation(context, {
    user: { email: TEST_LOGINS.engineer.email },
    technician: { email: TEST_LOGINS.technician.email },
  });
  await createOrganisationFromFixture(
    context,
    organisationFixtureSchema.parse({ ...northfield, user: { email: TEST_LOGINS.empty.email } }),
  );
  for (const serial of UNREGISTERED_SERIALS) await context.simulator.createDevice(serial);
  await context.pool.query('CREATE TABLE dev.seeded ()');
}
