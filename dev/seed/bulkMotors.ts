import type { Database } from '../../server/src/database/database';
import type { ResolvePath } from './hierarchyFixtures';

const MOTORS_PER_PROCESS = 50;
const PROCESSES_PER_PLANT = 5;
const PLANTS_PER_LOCATION = 5;

/** Inserts "Motor 1" to "Motor N" directly, because one request each would take too long. */
export async function insertBulkMotors(
  db: Database,
  orgId: string,
  motorCount: number,
  resolvePath: ResolvePath,
): Promise<void> {
  for (let firstIndex = 0; firstIndex < motorCount; firstIndex += MOTORS_PER_PROCESS) {
    const processIndex = firstIndex / MOTORS_PER_PROCESS;
    const plantIndex = Math.floor(processIndex / PROCESSES_PER_PLANT);
    const locationIndex = Math.floor(plantIndex / PLANTS_PER_LOCATION);
    const hierarchyIds = await resolvePath({
      location: `Site ${locationIndex + 1}`,
      plant: `Plant ${plantIndex + 1}`,
      process: `Line ${processIndex + 1}`,
    });
    const rowCount = Math.min(MOTORS_PER_PROCESS, motorCount - firstIndex);
    const rows = Array.from({ length: rowCount }, (_, index) => ({
      ...hierarchyIds,
      orgId,
      name: `Motor ${firstIndex + index + 1}`,
      updatedAt: new Date(),
    }));
    await db.insertInto('motors').values(rows).execute();
  }
}
