import type { ReceivedNetwork } from '../../models/facilityNetwork';
import type { WifiCredentials } from '../../services/interfaces/wifi';
import type { SensorConnectionError } from '../../services/sensor/sensorClient';

/** Failures that end an attempt before the sensor has accepted the facility credentials. */
export type SetupFailure =
  | { kind: 'wrong_sensor'; answeringSerial: string }
  | {
      kind:
        | 'no_internet'
        | 'sensor_removed'
        | 'server_error'
        | 'location_permission_denied'
        | 'location_permission_blocked'
        | 'location_services_off'
        | 'wifi_off'
        | 'join_refused'
        | 'join_failed'
        | 'sensor_asleep'
        | 'local_network_blocked'
        | 'sensor_not_answering'
        | 'manual_join_unanswered'
        | 'credentials_rejected';
    };

export type SetupFailureKind = SetupFailure['kind'];

/** `checking` lasts while the phone rejoins the setup network to ask the sensor. */
export type TimeoutCause = SensorConnectionError | 'checking' | 'unknown';

export type JoinStep = 'preparing' | 'joining' | 'contacting' | 'listing';
export type ConnectStep = 'sending' | 'reconnecting' | 'waiting';

/** What the WiFi step shows. It never holds the facility password or the sensor key. */
export type WifiSetupState =
  | { phase: 'idle' }
  | { phase: 'joining'; step: JoinStep }
  | { phase: 'joining_manually'; setupNetwork: WifiCredentials }
  | { phase: 'choosing'; networks: ReceivedNetwork[]; isRefreshing: boolean }
  | { phase: 'connecting'; step: ConnectStep; secondsLeft: number; isInternetLate: boolean }
  | { phase: 'failed'; failure: SetupFailure }
  | { phase: 'timed_out'; cause: TimeoutCause }
  | { phase: 'connected' };

export class SetupError extends Error {
  constructor(readonly failure: SetupFailure) {
    super(`WiFi setup failed with failure.kind "${failure.kind}"`);
  }
}
