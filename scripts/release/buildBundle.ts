import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bundle } from './bundleContents';
import type { Platform } from './platforms';
import { runCommand, runReactNative } from './runCommand';

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles index.js with the options that Gradle and Xcode pass for a release. */
export async function buildBundle(platform: Platform, bundlePath: string): Promise<Bundle> {
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  return {
    code: await readFile(bundlePath, 'utf8'),
    modulePaths: sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/')),
  };
}

/** Fails on syntax that Hermes does not support. */
export async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<void> {
  const binary = HERMESC_BINARIES[process.platform];
  if (binary === undefined) throw new Error(`hermesc has no binary for ${process.platform}`);
  const hermescPath = `node_modules/hermes-compiler/hermesc/${binary}`;
  await runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}
