import type { KeychainService } from '../interfaces/keychain';

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Rejects while the keychain is locked. */
  getTokens(): Promise<SessionTokens | null>;
  saveTokens(tokens: SessionTokens): Promise<void>;
  removeTokens(): Promise<void>;
}

/** Keeps the tokens in the keychain, and in memory after the first read. */
export function createTokenStore(keychain: KeychainService): TokenStore {
  let loadedTokens: SessionTokens | null | undefined;

  return {
    async getTokens() {
      if (loadedTokens === undefined) {
        const secret = await keychain.getSecret('tokens');
        // A save or removal during the read is newer than the value that was read.
        if (loadedTokens === undefined) {
          loadedTokens = secret === null ? null : (JSON.parse(secret) as SessionTokens);
        }
      }
      return loadedTokens;
    },
    async saveTokens(tokens) {
      loadedTokens = tokens;
      await keychain.setSecret('tokens', JSON.stringify(tokens));
    },
    async removeTokens() {
      loadedTokens = null;
      await keychain.removeSecret('tokens');
    },
  };
}
