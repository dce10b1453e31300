export type SignalLevel = 'strong' | 'fair' | 'weak';

const MIN_STRONG_RSSI_DBM = -60;
const MIN_FAIR_RSSI_DBM = -75;

export function getSignalLevel(rssiDbm: number): SignalLevel {
  if (rssiDbm >= MIN_STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssiDbm >= MIN_FAIR_RSSI_DBM ? 'fair' : 'weak';
}
