import type { TrendReading } from '../../models/chart/trend';
import type { Capture, Reading } from '../api/generatedApi';

/** Without `fftHz`, which follows from the sample rate and the number of bins. */
export type CachedCapture = Omit<Capture, 'fftHz'>;

/** A row without field names takes a quarter of the space of the server's object. */
type ReadingRow = [
  takenAtMs: number,
  vibRmsMmS: number,
  rpm: number,
  loadPct: number,
  running: boolean,
  baselineMmS: number | null,
  warningMmS: number | null,
  faultMmS: number | null,
];

export function serializeReadings(readings: Reading[]): string {
  const rows = readings.map((reading): ReadingRow => [
    Date.parse(reading.takenAt),
    reading.vibRmsMmS,
    reading.rpm,
    reading.loadPct,
    reading.running,
    reading.baselineMmS,
    reading.warningMmS,
    reading.faultMmS,
  ]);
  return JSON.stringify(rows);
}

export function parseReadings(json: string): TrendReading[] {
  const rows: ReadingRow[] = JSON.parse(json);
  return rows.map(
    ([takenAtMs, vibRmsMmS, rpm, loadPct, running, baselineMmS, warningMmS, faultMmS]) => ({
      takenAtMs,
      vibRmsMmS,
      rpm,
      loadPct,
      running,
      baselineMmS,
      warningMmS,
      faultMmS,
    }),
  );
}

/** Records that a motor has no capture, so that its empty state also opens offline. */
export const NO_CAPTURE_JSON = 'null';

export function serializeCapture({ fftHz, ...capture }: Capture): string {
  return JSON.stringify(capture);
}
