import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { SensorFailure, SimulatedSensor } from '../control/controlTypes';
import { createHealthyProfile } from './motorModel';
import type { RecordedCapture } from './protocol';
import { SensorDevice, type DeviceDependencies } from './SensorDevice';
import { createFactoryState, type SensorState } from './sensorState';
import { computeVelocityRmsMmS } from './velocityRms';

const TICK_INTERVAL_MS = 200;
const SERIAL_DIGIT_COUNT = 5;

interface SimulatorOptions extends DeviceDependencies {
  savedStates: SensorState[];
  /** The factory derives a sensor's setup network from its serial, as the server does. */
  getSetupNetwork(serial: string): { setupSsid: string; setupPassword: string };
  /** Replayed by every sensor that is mounted while the simulator runs. */
  recordedCapture?: RecordedCapture;
}

/** Every simulated sensor, and the loop that drives them. */
export class Simulator {
  private readonly devicesBySerial = new Map<string, SensorDevice>();

  constructor(private readonly options: SimulatorOptions) {
    for (const state of options.savedStates) {
      this.devicesBySerial.set(state.serial, new SensorDevice(state, options));
    }
  }

  listDevices(): SensorDevice[] {
    return [...this.devicesBySerial.values()];
  }

  findDevice(serial: string): SensorDevice | undefined {
    return this.devicesBySerial.get(serial);
  }

  getDevice(serial: string): SensorDevice {
    const device = this.findDevice(serial);
    if (!device) throw new Error(`No simulated sensor has the serial ${serial}`);
    return device;
  }

  async createDevice(
    serial = this.generateSerial(),
    failure: SensorFailure | null = null,
  ): Promise<SensorDevice> {
    if (this.findDevice(serial)) throw new Error(`Simulated sensor ${serial} exists already`);
    const device = new SensorDevice({ ...createFactoryState(serial), failure }, this.options);
    this.devicesBySerial.set(serial, device);
    await this.options.saveState(device.state);
    return device;
  }

  describeDevice({ state }: SensorDevice): SimulatedSensor {
    const { serial, failure, lastError, serverUrl } = state;
    const wifiSsid = state.connection?.ssid ?? null;
    return {
      serial,
      ...this.options.getSetupNetwork(serial),
      failure,
      lastError,
      wifiSsid,
      serverUrl,
    };
  }

  /** Attaches a sensor to a healthy running motor, and reports the first reading at once. */
  async attachDevice(device: SensorDevice, motorId: string, ratedRpm?: number): Promise<void> {
    const { recordedCapture = null } = this.options;
    const profile = recordedCapture
      ? createHealthyProfile(
          motorId,
          recordedCapture.rpm,
          computeVelocityRmsMmS(recordedCapture.waveform, recordedCapture.sampleRateHz),
        )
      : createHealthyProfile(motorId, ratedRpm);

    await device.update(() => {
      const lastReadingAtMs = Date.now();
      device.state.attachment = {
        motorId,
        profile,
        recordedCapture,
        lastReadingAtMs,
        runHoursH: 0,
      };
      device.state.isSilent = false;
      return device.reportCurrentReadings(1);
    });
  }

  async runDueTasks(): Promise<void> {
    for (const device of this.listDevices()) await device.runDueTask();
  }

  /** Starts the loop, and returns a function that resolves once it has stopped. */
  startLoop(): () => Promise<void> {
    let isRunning = true;
    const runLoop = async () => {
      while (isRunning) {
        await this.runDueTasks();
        await delay(TICK_INTERVAL_MS);
      }
    };
    const completion = runLoop();
    return () => {
      isRunning = false;
      return completion;
    };
  }

  private generateSerial(): string {
    const digits = String(randomInt(10 ** SERIAL_DIGIT_COUNT)).padStart(SERIAL_DIGIT_COUNT, '0');
    const serial = `RV-24B-${digits}`;
    return this.findDevice(serial) ? this.generateSerial() : serial;
  }
}
