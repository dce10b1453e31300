import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/models/time';
import { resolveConnection } from './connectionAttempt';
import type {
  Capture,
  ProvisionRequest,
  Reading,
  SensorReport,
  SensorReportResult,
} from './protocol';
import { takeCapture, takeReading, takeReadingsUntil } from './sampling';
import type { Attachment, SensorState } from './sensorState';

const MAX_READINGS_PER_REPORT = 1000;
const CONNECT_DURATION_MS = 500;
const SLOW_CONNECT_DURATION_MS = 100 * MS_PER_SECOND;
const RETRY_DELAY_MS = 30 * MS_PER_SECOND;

export interface DeviceDependencies {
  /** Posts to `/sensor-reports`. With `serverTimeMs`, the server receives it at that past time. */
  postReport(
    sensorKey: string,
    report: SensorReport,
    serverTimeMs?: number,
  ): Promise<SensorReportResult>;
  saveState(state: SensorState): Promise<void>;
}

/** The firmware of one sensor. Change `state` and send reports only inside `update`. */
export class SensorDevice {
  private readonly mutex = new Mutex();
  private pendingConnection: { request: ProvisionRequest; startedAtMs: number } | null = null;

  constructor(
    readonly state: SensorState,
    private readonly dependencies: DeviceDependencies,
  ) {}

  get isSetupNetworkOpen(): boolean {
    return this.state.failure !== 'asleep' && !this.pendingConnection;
  }

  get intervalMs(): number {
    return this.state.sampleIntervalMin * MS_PER_MINUTE;
  }

  /** Runs `change` after any earlier one has finished, then saves the state. */
  update<Result>(change: () => Result | Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const result = await change();
      await this.dependencies.saveState(this.state);
      return result;
    });
  }

  getAttachment(): Attachment {
    const { attachment, serial } = this.state;
    if (!attachment) throw new Error(`Sensor ${serial} is not attached to a motor`);
    return attachment;
  }

  /** Closes the setup network. After a failure it reopens, and the old connection remains. */
  startConnecting(request: ProvisionRequest): void {
    this.state.serverUrl = request.serverUrl;
    this.state.lastError = resolveConnection(request, this.state.failure).error;
    if (!this.state.lastError) this.pendingConnection = { request, startedAtMs: Date.now() };
  }

  /** Joins the facility network and sends the report that confirms `request.sensorKey`. */
  async connect(request: ProvisionRequest): Promise<void> {
    const { connection, error } = resolveConnection(request, this.state.failure);
    this.state.lastError = error;
    if (!connection) return;
    this.state.connection = connection;
    this.state.isSilent = false;
    await this.sendReport([]);
  }

  async sendReport(
    readings: Reading[],
    capture?: Capture,
    serverTimeMs?: number,
  ): Promise<SensorReportResult> {
    const { state } = this;
    if (!state.connection) throw new Error(`Sensor ${state.serial} has no WiFi connection`);
    const { ssid: wifiSsid, rssiDbm, sensorKey } = state.connection;
    const report = { wifiSsid, rssiDbm, batteryPct: state.batteryPct, readings, capture };
    const result = await this.dependencies.postReport(sensorKey, report, serverTimeMs);
    state.sampleIntervalMin = result.sampleIntervalMin;
    state.nextReportAtMs = (state.attachment?.lastReadingAtMs ?? Date.now()) + this.intervalMs;
    return result;
  }

  /** Sends readings in as many reports as the protocol's limit requires. */
  async sendBacklog(readings: Reading[], capture?: Capture): Promise<void> {
    const unsentReadings = [...readings];
    while (unsentReadings.length > MAX_READINGS_PER_REPORT) {
      await this.sendReport(unsentReadings.splice(0, MAX_READINGS_PER_REPORT));
    }
    await this.sendReport(unsentReadings, capture);
  }

  /** Takes `readingCount` readings now, 1 ms apart because `takenAt` identifies a reading. */
  takeCurrentReadings(readingCount: number): Reading[] {
    const attachment = this.getAttachment();
    const firstTimeMs = Math.max(Date.now(), attachment.lastReadingAtMs + 1);
    return Array.from({ length: readingCount }, (_, index) =>
      takeReading(attachment, firstTimeMs + index),
    );
  }

  async reportCurrentReadings(readingCount: number): Promise<void> {
    const readings = this.takeCurrentReadings(readingCount);
    await this.sendReport(readings, takeCapture(this.getAttachment(), readings));
  }

  /** Sends every reading that has fallen due, also over days when the simulator was not running. */
  async reportDueReadings(): Promise<void> {
    if (!this.state.attachment) return this.sendBacklog([]);
    // The copy advances, so that the readings are taken again if a report fails.
    const attachment = { ...this.state.attachment };
    const readings = takeReadingsUntil(attachment, Date.now(), this.intervalMs);
    await this.sendBacklog(readings, takeCapture(attachment, readings));
    this.state.attachment = attachment;
    this.state.nextReportAtMs = attachment.lastReadingAtMs + this.intervalMs;
  }

  /** Completes a pending connection or sends a scheduled report, if either is due. */
  async runDueTask(): Promise<void> {
    const task = this.mutex.isLocked() ? undefined : this.takeDueTask();
    if (task) await this.update(() => task().catch((error: unknown) => this.handleFailure(error)));
  }

  private takeDueTask(): (() => Promise<void>) | undefined {
    const { failure, connection, isSilent, nextReportAtMs } = this.state;
    if (this.pendingConnection) {
      const { request, startedAtMs } = this.pendingConnection;
      const durationMs = failure === 'slow' ? SLOW_CONNECT_DURATION_MS : CONNECT_DURATION_MS;
      if (Date.now() < startedAtMs + durationMs) return undefined;
      this.pendingConnection = null;
      return () => this.connect(request);
    }
    const isReportDue = connection && !isSilent && nextReportAtMs <= Date.now();
    return isReportDue ? () => this.reportDueReadings() : undefined;
  }

  private handleFailure(error: unknown): void {
    if (isAxiosError(error) && error.response?.status === 401) {
      // The server has removed the sensor, or its key.
      this.state.connection = null;
      this.state.attachment = null;
      return;
    }
    console.error(`Sensor ${this.state.serial} could not report: ${String(error)}`);
    this.state.nextReportAtMs = Date.now() + RETRY_DELAY_MS;
  }
}
