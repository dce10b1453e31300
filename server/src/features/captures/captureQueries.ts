import { milliseconds, subMilliseconds } from 'date-fns';
import type { Database } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import type { ReportedCapture } from '../reports/reportSchemas.js';
import type { Capture } from './captureSchemas.js';
import { computeSpectrum } from './spectrum.js';
import { decodeWaveform, encodeWaveform } from './waveformEncoding.js';

/** Float32 holds no more, and further digits would only enlarge the JSON. */
const SIGNIFICANT_DIGIT_COUNT = 6;

function roundValues(values: number[]): number[] {
  return values.map((value) => Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** A repeated capture changes nothing. */
export async function insertCapture(db: Database, motorId: string, capture: ReportedCapture) {
  await db
    .insertInto('captures')
    .values({ ...capture, motorId, waveform: encodeWaveform(capture.waveform) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getLatestCapture(db: Database, motorId: string): Promise<Capture> {
  const row = await db
    .selectFrom('captures')
    .selectAll()
    .where('motorId', '=', motorId)
    .orderBy('takenAt', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('no_capture', `Motor ${motorId} has no capture`));
  const waveform = decodeWaveform(row.waveform);
  const { fftHz, fftAmp } = computeSpectrum(waveform, row.sampleRateHz);
  return { ...row, waveform: roundValues(waveform), fftHz, fftAmp: roundValues(fftAmp) };
}

/** Keeps each motor's latest capture, whatever its age. */
export async function deleteExpiredCaptures(db: Database, retentionDays: number, now: Date) {
  await db
    .deleteFrom('captures')
    .where('takenAt', '<', subMilliseconds(now, milliseconds({ days: retentionDays })))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('captures as newer')
          .select('newer.id')
          .whereRef('newer.motorId', '=', 'captures.motorId')
          .whereRef('newer.takenAt', '>', 'captures.takenAt'),
      ),
    )
    .execute();
}
