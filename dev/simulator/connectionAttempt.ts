import type { SensorFailure } from '../control/controlTypes';
import { FACILITY_NETWORKS } from './facilityNetworks';
import type { ConnectionError, ProvisionRequest } from './protocol';
import type { SensorConnection } from './sensorState';

type ConnectionResult =
  { connection: SensorConnection; error: null } | { connection: null; error: ConnectionError };

/** Decides an attempt to join a facility network, failing at the first step that goes wrong. */
export function resolveConnection(
  { ssid, password, sensorKey }: ProvisionRequest,
  failure: SensorFailure | null,
): ConnectionResult {
  const network = Object.values(FACILITY_NETWORKS).find((candidate) => candidate.ssid === ssid);
  if (!network || failure === 'network_not_found') {
    return { connection: null, error: 'network_not_found' };
  }
  if (password !== network.password || failure === 'wrong_password') {
    return { connection: null, error: 'wrong_password' };
  }
  if (failure === 'no_ip_address' || failure === 'server_unreachable') {
    return { connection: null, error: failure };
  }
  return { connection: { ssid, rssiDbm: network.rssiDbm, sensorKey }, error: null };
}
