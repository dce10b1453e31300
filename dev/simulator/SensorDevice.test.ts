import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/models/time';
import { FACILITY_NETWORKS } from './facilityNetworks';
import { createHealthyProfile } from './motorModel';
import type { SensorReport } from './protocol';
import { SensorDevice } from './SensorDevice';
import { createFactoryState } from './sensorState';

function createMountedDevice({ lastReadingAgeMs = MS_PER_HOUR, sampleIntervalMin = 60 }) {
  const reports: SensorReport[] = [];
  const state = {
    ...createFactoryState('RV-24A-00001'),
    connection: { ssid: 'Plant-IoT', rssiDbm: -52, sensorKey: 'key' },
    attachment: {
      motorId: 'motor',
      profile: createHealthyProfile('motor'),
      lastReadingAtMs: Date.now() - lastReadingAgeMs,
      runHoursH: 0,
      recordedCapture: null,
    },
  };
  const device = new SensorDevice(state, {
    saveState: async () => undefined,
    async postReport(_sensorKey, report) {
      reports.push(report);
      const serverTime = new Date().toISOString();
      return {
        acceptedCount: report.readings.length,
        rejectedCount: 0,
        sampleIntervalMin,
        serverTime,
      };
    },
  });
  return { device, reports };
}

afterEach(() => jest.useRealTimers());

describe('SensorDevice', () => {
  it('sends the readings of a 50-day pause in reports of at most 1,000', async () => {
    const { device, reports } = createMountedDevice({ lastReadingAgeMs: 50 * MS_PER_DAY });

    await device.runDueTask();

    expect(reports.map(({ readings }) => readings.length)).toEqual([1000, 200]);
  });

  it('sends no second report before the interval has passed', async () => {
    const { device, reports } = createMountedDevice({});
    await device.runDueTask();

    await device.runDueTask();

    expect(reports).toHaveLength(1);
  });

  it("schedules its next report by the interval in the server's answer", async () => {
    const { device } = createMountedDevice({ sampleIntervalMin: 1440 });

    await device.runDueTask();

    const delayMs = device.state.nextReportAtMs - device.getAttachment().lastReadingAtMs;
    expect(delayMs).toBe(1440 * MS_PER_MINUTE);
  });

  it.each([
    { elapsedMs: 99_000, expectedReportCount: 0 },
    { elapsedMs: 100_000, expectedReportCount: 1 },
  ])(
    'has sent $expectedReportCount reports $elapsedMs ms into a slow connection',
    async ({ elapsedMs, expectedReportCount }) => {
      jest.useFakeTimers();
      const { device, reports } = createMountedDevice({});
      device.state.failure = 'slow';
      device.startConnecting({ ...FACILITY_NETWORKS.plant, serverUrl: '', sensorKey: 'new-key' });

      jest.advanceTimersByTime(elapsedMs);
      await device.runDueTask();

      expect(reports).toHaveLength(expectedReportCount);
    },
  );

  it('sends nothing while it is silent', async () => {
    const { device, reports } = createMountedDevice({});
    device.state.isSilent = true;

    await device.runDueTask();

    expect(reports).toEqual([]);
  });
});
