import { z } from 'zod';

// The firmware's view of the sensor protocol, written independently of the server's schemas.

export const measurementSchema = z.object({
  vibRmsMmS: z.number(),
  tempC: z.number(),
  rpm: z.number(),
  loadPct: z.number(),
  runHoursH: z.number(),
});

export const recordedCaptureSchema = z.object({
  sampleRateHz: z.number(),
  rpm: z.number(),
  waveform: z.array(z.number()),
});

export const provisionRequestSchema = z.object({
  ssid: z.string().min(1),
  password: z.string(),
  serverUrl: z.url(),
  sensorKey: z.string().min(1),
});

export type Measurement = z.infer<typeof measurementSchema>;
export type Reading = Measurement & { takenAt: string };
export type RecordedCapture = z.infer<typeof recordedCaptureSchema>;
export type Capture = RecordedCapture & { takenAt: string };
export type ProvisionRequest = z.infer<typeof provisionRequestSchema>;

export type ConnectionError =
  'wrong_password' | 'network_not_found' | 'no_ip_address' | 'server_unreachable';

export interface SensorReport {
  wifiSsid: string;
  rssiDbm: number;
  batteryPct: number;
  readings: Reading[];
  capture?: Capture;
}

export interface SensorReportResult {
  acceptedCount: number;
  rejectedCount: number;
  sampleIntervalMin: number;
  serverTime: string;
}
