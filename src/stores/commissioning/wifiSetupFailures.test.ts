import {
  advanceSeconds,
  buildStatus,
  createHarness,
  NETWORK,
  type Conditions,
} from '../../../test/commissioning/wifiSetupHarness';
import type { SetupFailureKind } from './wifiSetupState';

const AFTER_CONTACT_TIMEOUT_SECONDS = 21;
const AFTER_REPORT_TIMEOUT_SECONDS = 91;
const RESTORED_PHONE = { isOnSetupNetwork: false, isTrafficPaused: false };

const FAILURE_CASES: [SetupFailureKind, Partial<Conditions>][] = [
  ['no_internet', { reportStatus: 'server_unreachable' }],
  ['location_permission_denied', { joinResult: 'location_permission_missing' }],
  ['location_services_off', { joinResult: 'location_services_off' }],
  ['wifi_off', { joinResult: 'wifi_off' }],
  ['join_refused', { joinResult: 'refused' }],
  ['join_failed', { joinResult: 'failed' }],
  ['sensor_asleep', { joinResult: 'not_found' }],
  ['sensor_asleep', { joinResult: 'unconfirmed', status: null }],
  ['wrong_sensor', { status: buildStatus({ serial: 'RV-OTHER-1' }) }],
  ['local_network_blocked', { requiredPermission: 'localNetwork', status: null }],
  ['sensor_not_answering', { status: null }],
  ['sensor_not_answering', { networks: null }],
  ['credentials_rejected', { provisionResult: 'rejected' }],
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(FAILURE_CASES)('failure %s under %j', (expectedKind, conditions) => {
  it('is reported', async () => {
    const harness = createHarness(conditions);

    await harness.runSetup(NETWORK, AFTER_CONTACT_TIMEOUT_SECONDS);

    expect(harness.getState()).toMatchObject({ phase: 'failed', failure: { kind: expectedKind } });
  });

  it('leaves the setup network', async () => {
    const harness = createHarness(conditions);

    await harness.runSetup(NETWORK, AFTER_CONTACT_TIMEOUT_SECONDS);

    expect(harness.phone).toEqual(RESTORED_PHONE);
  });
});

describe('a refused location prompt', () => {
  it.each([
    ['denied', 'location_permission_denied'],
    ['blocked', 'location_permission_blocked'],
  ] as const)('with status %s fails with %s', async (status, expectedKind) => {
    const harness = createHarness();
    harness.permissions.setPromptAnswer('location', status);

    await harness.runSetup(NETWORK);

    expect(harness.getState()).toEqual({ phase: 'failed', failure: { kind: expectedKind } });
  });
});

describe('a wrong sensor', () => {
  it('receives no credentials', async () => {
    const harness = createHarness({ status: buildStatus({ serial: 'RV-OTHER-1' }) });

    await harness.runSetup(NETWORK);

    expect(harness.sentRequests).toEqual([]);
  });
});

describe('after the timeout', () => {
  it.each(['wrong_password', 'network_not_found', 'no_ip_address', 'server_unreachable'] as const)(
    'adds the cause %s that the sensor reports',
    async (lastError) => {
      const harness = createHarness({ status: buildStatus({ lastError }) });

      await harness.runSetup(NETWORK, AFTER_REPORT_TIMEOUT_SECONDS);

      expect(harness.getState()).toEqual({ phase: 'timed_out', cause: lastError });
    },
  );

  it('has an unknown cause when the setup network has not reopened', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK);

    harness.conditions.joinResult = 'not_found';
    await advanceSeconds(AFTER_REPORT_TIMEOUT_SECONDS);

    expect(harness.getState()).toEqual({ phase: 'timed_out', cause: 'unknown' });
  });

  it('leaves the setup network once it has read the cause', async () => {
    const harness = createHarness();

    await harness.runSetup(NETWORK, AFTER_REPORT_TIMEOUT_SECONDS);

    expect(harness.phone).toEqual(RESTORED_PHONE);
  });
});

describe('Retry', () => {
  it('only asks the server when the sensor was slow', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, AFTER_REPORT_TIMEOUT_SECONDS);
    harness.conditions.reportStatus = 'reported';
    harness.calls.length = 0;

    await harness.runSetup(NETWORK);

    expect(harness.calls).toEqual(['getReportStatus']);
  });

  it('confirms the network that a slow sensor received, not the edited one', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, AFTER_REPORT_TIMEOUT_SECONDS);
    harness.conditions.reportStatus = 'reported';

    await harness.runSetup({ ...NETWORK, password: 'edited-password' });

    expect(harness.connectedNetworks).toEqual([NETWORK]);
  });

  it('sends the corrected password with a new key', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, AFTER_REPORT_TIMEOUT_SECONDS);

    await harness.runSetup({ ...NETWORK, password: 'corrected' });

    expect(harness.sentRequests[1]).toMatchObject({ password: 'corrected', sensorKey: 'key-2' });
  });

  it('needs no internet while the first key is unsent', async () => {
    const harness = createHarness({ joinResult: 'not_found' });
    await harness.runSetup(null);
    Object.assign(harness.conditions, { joinResult: 'joined', reportStatus: 'server_unreachable' });

    await harness.runSetup(null);

    expect(harness.getState()).toMatchObject({ phase: 'choosing' });
  });

  it('does not accept a report made before any key was sent', async () => {
    const harness = createHarness({ joinResult: 'not_found', reportStatus: 'reported' });
    await harness.runSetup(NETWORK);

    await harness.runSetup(NETWORK);

    expect(harness.getState()).toMatchObject({ phase: 'failed' });
  });

  it('leaves the setup network before it asks the server during the diagnosis', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK);
    harness.conditions.status = null;
    await advanceSeconds(AFTER_REPORT_TIMEOUT_SECONDS);
    harness.calls.length = 0;

    await harness.runSetup(NETWORK);

    expect(harness.calls.slice(0, 3)).toEqual([
      'leaveNetwork',
      'resumeServerTraffic',
      'getReportStatus',
    ]);
  });
});

describe('cancelling', () => {
  it.each<[string, Partial<Conditions>, number]>([
    ['while joining', { joinDurationMs: 10_000 }, 1],
    ['while contacting the sensor', { status: null }, 5],
    ['at the list of networks', { networks: [] }, 0],
    ['during the countdown', {}, 30],
  ])('%s leaves the setup network', async (_, conditions, seconds) => {
    const harness = createHarness(conditions);
    await harness.runSetup(NETWORK, seconds);

    harness.setup.cancelSetup();
    await advanceSeconds(60);

    expect(harness.phone).toEqual(RESTORED_PHONE);
  });

  it('resumes server traffic without waiting for a pending join', async () => {
    const harness = createHarness({ joinDurationMs: 60_000 });
    await harness.runSetup(NETWORK, 1);

    harness.setup.cancelSetup();
    await advanceSeconds(0);

    expect(harness.phone.isTrafficPaused).toBe(false);
  });

  it('sends no credentials when the join completes later', async () => {
    const harness = createHarness({ joinDurationMs: 10_000 });
    await harness.runSetup(NETWORK, 1);

    harness.setup.cancelSetup();
    await advanceSeconds(60);

    expect(harness.sentRequests).toEqual([]);
  });

  it('stops polling', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, 30);
    harness.calls.length = 0;

    harness.setup.cancelSetup();
    await advanceSeconds(120);

    expect(harness.calls).toEqual([]);
  });

  it('stays idle instead of showing a failure', async () => {
    const harness = createHarness({ status: null });
    await harness.runSetup(NETWORK, 5);

    harness.setup.cancelSetup();
    await advanceSeconds(60);

    expect(harness.getState()).toEqual({ phase: 'idle' });
  });
});
