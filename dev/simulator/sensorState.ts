import type { SensorFailure } from '../control/controlTypes';
import type { MotorProfile } from './motorModel';
import type { ConnectionError, RecordedCapture } from './protocol';

export interface SensorConnection {
  ssid: string;
  rssiDbm: number;
  sensorKey: string;
}

/** The motor that a sensor is physically attached to. */
export interface Attachment {
  motorId: string;
  profile: MotorProfile;
  lastReadingAtMs: number;
  runHoursH: number;
  /** Sent in place of a synthesised capture. */
  recordedCapture: RecordedCapture | null;
}

/** Everything that a simulated sensor keeps across a restart. */
export interface SensorState {
  serial: string;
  batteryPct: number;
  sampleIntervalMin: number;
  nextReportAtMs: number;
  /** A silent sensor sends no scheduled report. */
  isSilent: boolean;
  failure: SensorFailure | null;
  lastError: ConnectionError | null;
  serverUrl: string | null;
  connection: SensorConnection | null;
  attachment: Attachment | null;
}

const FACTORY_SAMPLE_INTERVAL_MIN = 60;

export function createFactoryState(serial: string): SensorState {
  return {
    serial,
    batteryPct: 100,
    sampleIntervalMin: FACTORY_SAMPLE_INTERVAL_MIN,
    nextReportAtMs: 0,
    isSilent: false,
    failure: null,
    lastError: null,
    serverUrl: null,
    connection: null,
    attachment: null,
  };
}
