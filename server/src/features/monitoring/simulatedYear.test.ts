import { expect, it } from 'vitest';
import { createLearningMotor, type TestMotor } from '../../../test/support/monitoredMotor.js';
import { type ReadingFields, STOPPED } from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';

const DAY_COUNT = 365;
const DAYS_PER_REPORT = 5;
const HIGH_SPEED = { rpm: 1480, loadPct: 85, vibRmsMmS: 3.4 };
const LOW_SPEED = { rpm: 740, loadPct: 35, vibRmsMmS: 1.1 };

const server = await useTestServer();
let randomState = 20270111;

/** A seeded Lehmer generator, uniform between -amplitude and amplitude. */
function generateNoise(amplitude: number): number {
  randomState = (randomState * 48271) % 2147483647;
  return amplitude * ((2 * randomState) / 2147483647 - 1);
}

/** Eight hours at each speed, then a stop for the night. Vibration also varies with the season. */
function simulateDay(dayIndex: number): ReadingFields[] {
  const seasonalRatio = 1 + 0.1 * Math.sin((2 * Math.PI * dayIndex) / DAY_COUNT);
  return Array.from({ length: 24 }, (_, hour) => {
    const mode = [HIGH_SPEED, LOW_SPEED][Math.floor(hour / 8)];
    return mode
      ? {
          rpm: mode.rpm * (1 + generateNoise(0.01)),
          loadPct: mode.loadPct + generateNoise(10),
          vibRmsMmS: mode.vibRmsMmS * seasonalRatio * (1 + generateNoise(0.2)),
        }
      : STOPPED;
  });
}

async function simulateHealthyYear(): Promise<TestMotor> {
  const motor = await createLearningMotor(server);
  const days = Array.from({ length: DAY_COUNT }, (_, dayIndex) => simulateDay(dayIndex));
  while (days.length > 0) {
    await motor.sendHourlyReadings(days.splice(0, DAYS_PER_REPORT).flat());
  }
  return motor;
}

it('raises no alert and no mode change in a healthy year of a two-speed motor', async () => {
  const motor = await simulateHealthyYear();

  expect(await motor.getDetail()).toMatchObject({
    status: 'normal',
    recentAlerts: [],
    openModeChangeEvent: null,
  });
});

it("catches a fault at the lower speed that stays below the higher speed's baseline", async () => {
  const motor = await simulateHealthyYear();

  await motor.sendHourlyReadings([{ ...LOW_SPEED, vibRmsMmS: 3.1 }]);

  const { modes, recentAlerts } = await motor.getDetail();
  expect(Math.max(...modes.map((mode) => mode.baselineMmS))).toBeGreaterThan(3.1);
  expect(recentAlerts).toMatchObject([{ severity: 'fault', value: 3.1 }]);
});
