import { expect, it } from 'vitest';
import { createLearningMotor, type TestMotor } from '../../../test/support/monitoredMotor.js';
import { getTimeAtHour, repeatValue } from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { deleteExpiredCaptures } from './captureQueries.js';
import type { Capture } from './captureSchemas.js';

const server = await useTestServer();
const WAVEFORM = repeatValue(25, [0.23001, 0, -0.42623, 0]).flat();

function sendCapture(motor: TestMotor, hour: number, rpm = 1478) {
  return motor.sendReport({
    capture: { takenAt: getTimeAtHour(hour), sampleRateHz: 12_000, rpm, waveform: WAVEFORM },
  });
}

function getLatestCapture(motor: TestMotor) {
  return motor.member.api.get<Capture>(`/motors/${motor.id}/captures/latest`);
}

async function listCaptureTimes(motor: TestMotor) {
  const rows = await server.db
    .selectFrom('captures')
    .select('takenAt')
    .where('motorId', '=', motor.id)
    .orderBy('takenAt')
    .execute();
  return rows.map((row) => row.takenAt);
}

it('answers no_capture before the first capture', async () => {
  const motor = await createLearningMotor(server);

  expect(await getLatestCapture(motor)).toMatchObject({
    status: 404,
    body: { code: 'no_capture' },
  });
});

it('returns the capture as it was sent', async () => {
  const motor = await createLearningMotor(server);
  await sendCapture(motor, 0);

  expect((await getLatestCapture(motor)).body).toMatchObject({
    sampleRateHz: 12_000,
    rpm: 1478,
    waveform: WAVEFORM,
  });
});

it('returns a spectrum that ends at half the sample rate', async () => {
  const motor = await createLearningMotor(server);
  await sendCapture(motor, 0);

  expect((await getLatestCapture(motor)).body.fftHz.at(-1)).toBe(6000);
});

it('returns the capture that was taken last, not the one that arrived last', async () => {
  const motor = await createLearningMotor(server);
  server.clock.advance({ hours: 2 });
  await sendCapture(motor, 2);
  await sendCapture(motor, 1);

  expect((await getLatestCapture(motor)).body.takenAt).toBe(getTimeAtHour(2).toISOString());
});

it('ignores a repeated capture', async () => {
  const motor = await createLearningMotor(server);
  await sendCapture(motor, 0, 1478);

  const response = await sendCapture(motor, 0, 740);

  expect(response.status).toBe(200);
  expect((await getLatestCapture(motor)).body.rpm).toBe(1478);
});

it.each([-1, 1])(
  'drops a capture taken %i hours from a mount that has just happened',
  async (hour) => {
    const motor = await createLearningMotor(server);

    await sendCapture(motor, hour);

    expect(await listCaptureTimes(motor)).toEqual([]);
  },
);

it.each([
  {
    name: 'deletes only the captures older than the retention period',
    nowHour: 30 * 24 + 1,
    expectedHours: [1, 2],
  },
  { name: 'keeps the latest capture at any age', nowHour: 400 * 24, expectedHours: [2] },
])('$name', async ({ nowHour, expectedHours }) => {
  const motor = await createLearningMotor(server);
  server.clock.advance({ hours: 2 });
  await Promise.all([0, 1, 2].map((hour) => sendCapture(motor, hour)));

  await deleteExpiredCaptures(server.db, 30, getTimeAtHour(nowHour));

  expect(await listCaptureTimes(motor)).toEqual(expectedHours.map(getTimeAtHour));
});
