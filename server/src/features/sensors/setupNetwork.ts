import { createHmac } from 'node:crypto';

const SSID_PREFIX = 'Rotorvia-';
const MAX_SSID_LENGTH = 32;
const PASSPHRASE_LENGTH = 24;

/** The sensor's own WPA2 access point. The factory derives the same values from the same secret. */
export function deriveSetupNetwork(serial: string, setupNetworkSecret: string) {
  const digest = createHmac('sha256', setupNetworkSecret).update(serial).digest('hex');
  return {
    setupSsid: SSID_PREFIX + serial.slice(-(MAX_SSID_LENGTH - SSID_PREFIX.length)),
    setupPassword: digest.slice(0, PASSPHRASE_LENGTH),
  };
}
