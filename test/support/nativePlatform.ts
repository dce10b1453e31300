import { Platform } from 'react-native';

/** Jest runs as iOS. `jest.restoreAllMocks` undoes this. */
export function emulateAndroid(apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Builds the error with which a native module rejects. */
export function buildNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
