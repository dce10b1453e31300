import { readFile } from 'node:fs/promises';
import type { z } from 'zod';
import { captureSchema } from './protocol';

const recordedCaptureSchema = captureSchema.omit({ takenAt: true });

export type RecordedCapture = z.infer<typeof recordedCaptureSchema>;

/** Reads a JSON file with `sampleRateHz`, `rpm` and `waveform`. Other fields are ignored. */
export async function readRecordedCapture(filePath: string): Promise<RecordedCapture> {
  return recordedCaptureSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
}
