import {
  isNetworkInRange,
  rankNetworks,
  type FacilityNetwork,
  type ReceivedNetwork,
} from '../../models/facilityNetwork';
import type { WifiCredentials } from '../../services/interfaces/wifi';
import { REPORT_TIMEOUT_SECONDS, waitForReport, type ReportStatus } from './reportCountdown';
import { createSetupNetwork, type SetupNetworkDependencies } from './setupNetwork';
import { throwIfAborted } from './throwIfAborted';
import {
  SetupError,
  type ConnectStep,
  type SetupFailure,
  type TimeoutCause,
  type WifiSetupState,
} from './wifiSetupState';

interface Provisioning {
  sensorKey: string;
  setupNetwork: WifiCredentials;
}

export interface WifiSetupDependencies extends SetupNetworkDependencies {
  serverUrl: string;
  /** Asks the server for a new sensor key. Rejects with a `SetupError`. */
  requestProvisioning(): Promise<Provisioning>;
  getReportStatus(): Promise<ReportStatus>;
  onStateChange(state: WifiSetupState): void;
  /** Receives the network that the sensor is now known to have joined. */
  onConnected(network: FacilityNetwork): void;
}

/** One command's execution. `setState` throws once a later command has cancelled it. */
interface Attempt {
  signal: AbortSignal;
  setState(state: WifiSetupState): void;
}

export type WifiSetup = ReturnType<typeof createWifiSetup>;

/**
 * The WiFi step for one sensor: get a key from the server, join the sensor's setup network, send it
 * the facility credentials, leave, and wait for the sensor's first report with that key.
 * It lives outside Redux, so that the facility password stays out of actions and state.
 */
export function createWifiSetup(dependencies: WifiSetupDependencies) {
  const { sensorClient, serverUrl, getReportStatus, onStateChange } = dependencies;
  const setupNetwork = createSetupNetwork(dependencies);
  let unsentProvisioning: Provisioning | null = null;
  let sentNetwork: FacilityNetwork | null = null;
  let abortController = new AbortController();
  let previousCommands: Promise<unknown> = Promise.resolve();

  /** Cancels the running command, waits for its cleanup, then runs `command`. */
  function runCommand(firstState: WifiSetupState, command: (attempt: Attempt) => Promise<void>) {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const setState = (state: WifiSetupState) => {
      throwIfAborted(signal);
      onStateChange(state);
    };

    setState(firstState);
    previousCommands = previousCommands.then(async () => {
      try {
        throwIfAborted(signal);
        await command({ signal, setState });
      } catch (error) {
        await setupNetwork.leaveNetwork();
        if (!signal.aborted) {
          setState({ phase: 'failed', failure: getFailure(error) });
        }
      }
    });
  }

  /**
   * Runs `steps` with a key that is not yet sent, unless the sensor has meanwhile reported with the
   * last one. A new key needs the internet, so it is requested before the phone joins the sensor.
   */
  async function runWithKey(
    attempt: Attempt,
    steps: (provisioning: Provisioning) => Promise<void>,
  ) {
    if (unsentProvisioning === null && sentNetwork !== null) {
      const status = await getReportStatus();
      if (status === 'reported') {
        return finishSetup(sentNetwork, attempt);
      }
      if (status === 'server_unreachable') {
        throw new SetupError({ kind: 'no_internet' });
      }
    }
    unsentProvisioning ??= await dependencies.requestProvisioning();
    await steps(unsentProvisioning);
  }

  function finishSetup(network: FacilityNetwork, { setState }: Attempt) {
    setState({ phase: 'connected' });
    dependencies.onConnected(network);
  }

  async function joinSensor(provisioning: Provisioning, { signal, setState }: Attempt) {
    setState({ phase: 'joining', step: 'joining' });
    await setupNetwork.joinNetwork(provisioning.setupNetwork, signal);
    setState({ phase: 'joining', step: 'contacting' });
    await setupNetwork.contactSensor(signal);
  }

  /** Sends `network` at once if the sensor receives it; otherwise the user chooses one. */
  async function offerNetworks(
    provisioning: Provisioning,
    network: FacilityNetwork | null,
    attempt: Attempt,
  ) {
    const received = await sensorClient.getNetworks(attempt.signal);
    if (received === null) {
      throw new SetupError({ kind: 'sensor_not_answering' });
    }
    if (network !== null && isNetworkInRange(network, received)) {
      await sendNetwork(provisioning, network, attempt);
    } else {
      attempt.setState({
        phase: 'choosing',
        networks: rankNetworks(received),
        isRefreshing: false,
      });
    }
  }

  async function sendNetwork(
    provisioning: Provisioning,
    network: FacilityNetwork,
    attempt: Attempt,
  ) {
    const { signal, setState } = attempt;
    setState(getConnectingState('sending'));
    const { ssid, password } = network;
    const { sensorKey } = provisioning;
    const result = await sensorClient.sendProvisioning({ ssid, password, serverUrl, sensorKey });
    if (result === 'rejected') {
      throw new SetupError({ kind: 'credentials_rejected' });
    }
    unsentProvisioning = null;
    sentNetwork = network;

    setState(getConnectingState('reconnecting'));
    await setupNetwork.leaveNetwork();
    const hasReported = await waitForReport(
      getReportStatus,
      (progress) => setState({ phase: 'connecting', ...progress }),
      signal,
    );
    if (hasReported) {
      return finishSetup(network, attempt);
    }
    setState({ phase: 'timed_out', cause: 'checking' });
    setState({ phase: 'timed_out', cause: await readTimeoutCause(provisioning, signal) });
  }

  /** A sensor that failed to connect reopens its setup network and keeps the cause. */
  async function readTimeoutCause(
    provisioning: Provisioning,
    signal: AbortSignal,
  ): Promise<TimeoutCause> {
    try {
      await setupNetwork.joinNetwork(provisioning.setupNetwork, signal);
      return (await setupNetwork.contactSensor(signal)).lastError ?? 'unknown';
    } catch {
      return 'unknown';
    } finally {
      await setupNetwork.leaveNetwork();
    }
  }

  return {
    /** Starts or retries. With `network` null, it stops at the list of networks. */
    startSetup(network: FacilityNetwork | null): void {
      runCommand({ phase: 'joining', step: 'preparing' }, async (attempt) => {
        await setupNetwork.requestPermission();
        await runWithKey(attempt, async (provisioning) => {
          await joinSensor(provisioning, attempt);
          attempt.setState({ phase: 'joining', step: 'listing' });
          await offerNetworks(provisioning, network, attempt);
        });
      });
    },

    /** Shows the setup network's name and passphrase, for the user to join it in Settings. */
    startManualJoin(): void {
      runCommand({ phase: 'joining', step: 'preparing' }, (attempt) =>
        runWithKey(attempt, async (provisioning) => {
          attempt.setState({ phase: 'joining_manually', setupNetwork: provisioning.setupNetwork });
          setupNetwork.beginJoin(provisioning.setupNetwork.ssid);
        }),
      );
    },

    confirmManualJoin(network: FacilityNetwork | null): void {
      runCommand({ phase: 'joining', step: 'contacting' }, (attempt) =>
        runWithKey(attempt, async (provisioning) => {
          await setupNetwork.contactSensor(attempt.signal);
          attempt.setState({ phase: 'joining', step: 'listing' });
          await offerNetworks(provisioning, network, attempt);
        }),
      );
    },

    refreshNetworks(shownNetworks: ReceivedNetwork[]): void {
      runCommand({ phase: 'choosing', networks: shownNetworks, isRefreshing: true }, (attempt) =>
        runWithKey(attempt, (provisioning) => offerNetworks(provisioning, null, attempt)),
      );
    },

    submitNetwork(network: FacilityNetwork): void {
      runCommand(getConnectingState('sending'), (attempt) =>
        runWithKey(attempt, async (provisioning) => {
          // The phone may have changed network while the user typed, and another device could
          // hold the sensor's address there.
          if (!(await setupNetwork.isSensorAnswering(attempt.signal))) {
            await setupNetwork.leaveNetwork();
            await joinSensor(provisioning, attempt);
          }
          await sendNetwork(provisioning, network, attempt);
        }),
      );
    },

    cancelSetup(): void {
      abortController.abort();
      onStateChange({ phase: 'idle' });
      previousCommands = Promise.all([previousCommands, setupNetwork.leaveNetwork()]);
    },
  };
}

function getConnectingState(step: ConnectStep): WifiSetupState {
  return { phase: 'connecting', step, secondsLeft: REPORT_TIMEOUT_SECONDS, isInternetLate: false };
}

function getFailure(error: unknown): SetupFailure {
  return error instanceof SetupError ? error.failure : { kind: 'join_failed' };
}
