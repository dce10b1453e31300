export const SSID_MAX_BYTES = 32;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 63;

// Hermes provides it, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

/** A network as the sensor receives it. */
export interface ReceivedNetwork {
  ssid: string;
  rssiDbm: number;
  secured: boolean;
}

/** The network that the user chose. `password` is empty for an open network. */
export interface FacilityNetwork {
  ssid: string;
  password: string;
  /** True when the user typed `ssid`, so the sensor's list need not contain it. */
  isHidden: boolean;
}

export type SsidError = 'ssidRequired' | 'ssidTooLong';
export type PasswordError = 'passwordRequired' | 'passwordLength' | 'passwordCharacters';

export function getSsidError(ssid: string): SsidError | null {
  if (ssid === '') {
    return 'ssidRequired';
  }
  return new TextEncoder().encode(ssid).length > SSID_MAX_BYTES ? 'ssidTooLong' : null;
}

export function getPasswordError(password: string, isRequired: boolean): PasswordError | null {
  if (password === '') {
    return isRequired ? 'passwordRequired' : null;
  }
  if (!PRINTABLE_ASCII.test(password)) {
    return 'passwordCharacters';
  }
  if (password.length < PASSWORD_MIN_LENGTH || password.length > PASSWORD_MAX_LENGTH) {
    return 'passwordLength';
  }
  return null;
}

/** Returns each named SSID once, at its strongest access point, strongest first. */
export function rankNetworks(networks: ReceivedNetwork[]): ReceivedNetwork[] {
  const sortedNetworks = networks
    .filter((network) => network.ssid !== '')
    .sort((first, second) => second.rssiDbm - first.rssiDbm);
  return sortedNetworks.filter(
    (network, index) => sortedNetworks.findIndex(({ ssid }) => ssid === network.ssid) === index,
  );
}

export function isNetworkInRange(network: FacilityNetwork, received: ReceivedNetwork[]): boolean {
  return network.isHidden || received.some(({ ssid }) => ssid === network.ssid);
}
