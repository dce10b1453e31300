export const KEYCHAIN_KEYS = ['tokens', 'facilityNetwork', 'pushToken'] as const;

export type KeychainKey = (typeof KEYCHAIN_KEYS)[number];

export interface KeychainService {
  /** Resolves to null when no item exists. Rejects when the keychain is locked or unreadable. */
  getSecret(key: KeychainKey): Promise<string | null>;
  setSecret(key: KeychainKey, value: string): Promise<void>;
  removeSecret(key: KeychainKey): Promise<void>;
}
