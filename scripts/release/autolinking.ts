import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { PLATFORMS, type Platform } from './platforms';
import { runReactNative } from './runCommand';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

export type LinkedPackages = Record<Platform, string[]>;

/** react-native.config.js excludes these from iOS. */
const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];

/** Returns the packages with native code, except React Native, which needs no linking. */
export function filterNativePackages(packageNames: string[]): string[] {
  return packageNames.filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some((fileName) => fileName.endsWith('.podspec')),
  );
}

export async function listLinkedPackages(): Promise<LinkedPackages> {
  const config = JSON.parse(await runReactNative(['config'])) as ReactNativeConfig;
  const listForPlatform = (platform: Platform) =>
    Object.keys(config.dependencies).filter(
      (name) => config.dependencies[name]?.platforms[platform],
    );
  return { android: listForPlatform('android'), ios: listForPlatform('ios') };
}

export function findAutolinkingProblems(linkedPackages: LinkedPackages): string[] {
  const nativePackages = filterNativePackages(Object.keys(dependencies));
  return PLATFORMS.flatMap((platform) =>
    nativePackages
      .filter((name) => platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(name))
      .filter((name) => !linkedPackages[platform].includes(name))
      .map((name) => `${name} is not linked on ${platform}`),
  );
}
