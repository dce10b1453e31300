import { z } from 'zod';
import { textSchema, timestampSchema } from '../../http/commonSchemas.js';

export const MAX_REPORT_BYTES = 2 * 1024 * 1024;
const MAX_READING_COUNT = 1000;
const MIN_SAMPLE_COUNT = 64;
const MAX_SAMPLE_COUNT = 65_536;
const MAX_SSID_LENGTH = 32;
const MAX_ACCELERATION_G = 10_000;

const takenAtSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const rpmSchema = z.number().min(0).max(100_000);

// The ranges exclude only what no motor can produce.
const reportedReadingSchema = z
  .object({
    takenAt: takenAtSchema,
    vibRmsMmS: z.number().min(0).max(10_000),
    tempC: z.number().min(-100).max(1000),
    rpm: rpmSchema,
    loadPct: z.number().min(0).max(1000),
    runHoursH: z.number().min(0).max(10_000_000),
  })
  .meta({ id: 'ReportedReading' });

export type ReportedReading = z.infer<typeof reportedReadingSchema>;

const reportedCaptureSchema = z
  .object({
    takenAt: takenAtSchema,
    sampleRateHz: z.int().min(1).max(1_000_000),
    rpm: rpmSchema,
    waveform: z
      .array(z.number().min(-MAX_ACCELERATION_G).max(MAX_ACCELERATION_G))
      .min(MIN_SAMPLE_COUNT)
      .max(MAX_SAMPLE_COUNT),
  })
  .meta({ id: 'ReportedCapture' });

export type ReportedCapture = z.infer<typeof reportedCaptureSchema>;

export const sensorReportSchema = z
  .object({
    wifiSsid: textSchema.min(1).max(MAX_SSID_LENGTH),
    rssiDbm: z.int().min(-128).max(0),
    batteryPct: z.int().min(0).max(100),
    // A malformed reading becomes null. Refusing its report would block the sensor's whole backlog.
    readings: z
      .array(reportedReadingSchema.nullable().catch(null))
      .max(MAX_READING_COUNT)
      .meta({ description: 'A malformed reading is counted in rejectedCount.' }),
    capture: reportedCaptureSchema.nullish(),
  })
  .meta({ id: 'SensorReport' });

export type SensorReport = z.infer<typeof sensorReportSchema>;

export const sensorReportResultSchema = z
  .object({
    acceptedCount: z.int().meta({ description: 'Readings that are stored, now or previously.' }),
    rejectedCount: z.int(),
    sampleIntervalMin: z.int(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'SensorReportResult' });

export type SensorReportResult = z.infer<typeof sensorReportResultSchema>;
