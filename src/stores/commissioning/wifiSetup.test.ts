import {
  advanceSeconds,
  buildStatus,
  createHarness,
  NETWORK,
  SERVER_URL,
  SETUP_NETWORK,
} from '../../../test/commissioning/wifiSetupHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a successful WiFi setup', () => {
  it('calls the server, the phone and the sensor in the required order', async () => {
    const harness = createHarness({ reportStatus: 'reported' });

    await harness.runSetup(NETWORK);

    expect(harness.calls).toEqual([
      'requestProvisioning',
      'pauseServerTraffic',
      'joinNetwork',
      'getStatus',
      'getNetworks',
      'sendProvisioning',
      'leaveNetwork',
      'resumeServerTraffic',
      'getReportStatus',
    ]);
  });

  it('sends the credentials untrimmed, with the server address and the new key', async () => {
    const harness = createHarness();

    await harness.runSetup({ ssid: ' Plant ', password: ' pump room ', isHidden: true });

    expect(harness.sentRequests).toEqual([
      { ssid: ' Plant ', password: ' pump room ', serverUrl: SERVER_URL, sensorKey: 'key-1' },
    ]);
  });

  it('is connected once the sensor has reported with the new key', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, 30);

    harness.conditions.reportStatus = 'reported';
    await advanceSeconds(1);

    expect(harness.getState()).toEqual({ phase: 'connected' });
  });

  it('continues when the access point drops before it answers', async () => {
    const harness = createHarness({ provisionResult: 'unanswered', reportStatus: 'reported' });

    await harness.runSetup(NETWORK);

    expect(harness.getState()).toEqual({ phase: 'connected' });
  });

  it('continues when the OS cannot confirm the join but the sensor answers', async () => {
    const harness = createHarness({ joinResult: 'unconfirmed' });

    await harness.runSetup(null);

    expect(harness.getState()).toMatchObject({ phase: 'choosing' });
  });

  it('repeats the status request while the local-network prompt is open', async () => {
    const harness = createHarness({ requiredPermission: 'localNetwork', status: null });
    await harness.runSetup(null, 8);

    harness.conditions.status = buildStatus();
    await advanceSeconds(1);

    expect(harness.getState()).toMatchObject({ phase: 'choosing' });
  });

  it('does not request location on a phone that joins without it', async () => {
    const harness = createHarness({ requiredPermission: 'localNetwork' });

    await harness.runSetup(null);

    expect(harness.permissions.getShownPrompts()).toEqual([]);
  });

  it('keeps the facility password and the key out of every state', async () => {
    const harness = createHarness();

    await harness.runSetup(NETWORK, 100);

    expect(JSON.stringify(harness.states)).not.toMatch(/pump-room|key-1/);
  });
});

describe('choosing a network', () => {
  it('offers the list when the sensor does not receive the remembered network', async () => {
    const harness = createHarness();

    await harness.runSetup({ ...NETWORK, ssid: 'Other-Hall' });

    expect(harness.getState()).toMatchObject({ phase: 'choosing' });
  });

  it('replaces the list on a refresh', async () => {
    const harness = createHarness({ networks: [] });
    await harness.runSetup(null);
    harness.conditions.networks = [{ ssid: 'New', rssiDbm: -60, secured: false }];

    harness.setup.refreshNetworks([]);
    await advanceSeconds(0);

    expect(harness.getState()).toMatchObject({ networks: [{ ssid: 'New' }], isRefreshing: false });
  });

  it('checks the serial again just before it sends, without a second join', async () => {
    const harness = createHarness();
    await harness.runSetup(null);
    harness.calls.length = 0;

    harness.setup.submitNetwork(NETWORK);
    await advanceSeconds(0);

    expect(harness.calls.slice(0, 2)).toEqual(['getStatus', 'sendProvisioning']);
  });

  it('sends nothing when another device has taken the address meanwhile', async () => {
    const harness = createHarness();
    await harness.runSetup(null);
    harness.conditions.status = buildStatus({ serial: 'RV-OTHER-1' });

    harness.setup.submitNetwork(NETWORK);
    await advanceSeconds(0);

    expect(harness.sentRequests).toEqual([]);
  });

  it('rejoins and sends when the connection dropped while the user typed', async () => {
    const harness = createHarness({ joinDurationMs: 2_000 });
    await harness.runSetup(null, 2);
    harness.conditions.status = null;
    harness.setup.submitNetwork(NETWORK);
    await advanceSeconds(1);

    harness.conditions.status = buildStatus();
    await advanceSeconds(1);

    expect(harness.sentRequests).toHaveLength(1);
  });
});

describe('joining in Settings', () => {
  it('shows the setup SSID and passphrase', async () => {
    const harness = createHarness();

    harness.setup.startManualJoin();
    await advanceSeconds(0);

    expect(harness.getState()).toEqual({ phase: 'joining_manually', setupNetwork: SETUP_NETWORK });
  });

  it('pauses server traffic before the user joins', async () => {
    const harness = createHarness();

    harness.setup.startManualJoin();
    await advanceSeconds(0);

    expect(harness.phone.isTrafficPaused).toBe(true);
  });

  it('lists the networks without asking the OS to join', async () => {
    const harness = createHarness();
    harness.setup.startManualJoin();
    await advanceSeconds(0);
    harness.calls.length = 0;

    harness.setup.confirmManualJoin(null);
    await advanceSeconds(0);

    expect(harness.calls).toEqual(['getStatus', 'getNetworks']);
  });
});

describe('the countdown', () => {
  it('counts the seconds while the server answers', async () => {
    const harness = createHarness();

    await harness.runSetup(NETWORK, 22);

    expect(harness.getState()).toMatchObject({ step: 'waiting', secondsLeft: 68 });
  });

  it('is still waiting after 89 seconds', async () => {
    const harness = createHarness();

    await harness.runSetup(NETWORK, 89);

    expect(harness.getState()).toMatchObject({ phase: 'connecting', secondsLeft: 1 });
  });

  it('times out after 90 seconds', async () => {
    const harness = createHarness();

    await harness.runSetup(NETWORK, 90);

    expect(harness.getState()).toMatchObject({ phase: 'timed_out' });
  });

  it('pauses while the server is unreachable', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, 30);

    harness.conditions.reportStatus = 'server_unreachable';
    await advanceSeconds(300);

    expect(harness.getState()).toMatchObject({ secondsLeft: 60, isInternetLate: true });
  });

  it('does not report a few seconds without internet', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK);

    harness.conditions.reportStatus = 'server_unreachable';
    await advanceSeconds(5);

    expect(harness.getState()).toMatchObject({ step: 'reconnecting', isInternetLate: false });
  });

  it('does not count the outage once the server answers again', async () => {
    const harness = createHarness();
    await harness.runSetup(NETWORK, 30);
    harness.conditions.reportStatus = 'server_unreachable';
    await advanceSeconds(300);

    harness.conditions.reportStatus = 'pending';
    await advanceSeconds(1);

    expect(harness.getState()).toMatchObject({ step: 'waiting', secondsLeft: 60 });
  });
});
