import { mkdir, rm, stat } from 'node:fs/promises';
import {
  filterNativePackages,
  findAutolinkingProblems,
  listLinkedPackages,
} from './release/autolinking';
import { buildBundle, compileBytecode } from './release/buildBundle';
import { findDevelopmentContent, listBundledPackages } from './release/bundleContents';
import { PLATFORMS, type Platform } from './release/platforms';
import { runReactNative } from './release/runCommand';

const OUTPUT_DIRECTORY = 'build/release';
/** Only inlined, never requested. The `.invalid` domain is reserved and resolves nowhere. */
const DEFAULT_API_URL = 'https://api.rotorvia.invalid';
const BYTES_PER_MEGABYTE = 1_000_000;

function assertNoProblems(problems: string[]): void {
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

async function checkBundle(platform: Platform, linkedPackages: string[]): Promise<void> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const bundle = await buildBundle(platform, bundlePath);
  // Such a package would crash the app when it looks up its native module.
  const unlinkedPackages = filterNativePackages(listBundledPackages(bundle)).filter(
    (name) => !linkedPackages.includes(name),
  );
  assertNoProblems([
    ...findDevelopmentContent(bundle).map((item) => `${bundlePath} contains ${item}`),
    ...unlinkedPackages.map((name) => `${bundlePath} imports ${name}, which is not linked`),
  ]);

  await compileBytecode(bundlePath, bytecodePath);
  const megabytes = ((await stat(bytecodePath)).size / BYTES_PER_MEGABYTE).toFixed(1);
  console.log(`${platform}: ${bundle.modulePaths.length} modules, ${megabytes} MB of bytecode`);
}

async function checkRelease(): Promise<void> {
  process.env.ROTORVIA_API_URL ??= DEFAULT_API_URL;
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  const linkedPackages = await listLinkedPackages();
  assertNoProblems(findAutolinkingProblems(linkedPackages));
  const { android, ios } = linkedPackages;
  console.log(`autolinking: ${android.length} packages on android, ${ios.length} on ios`);

  await runReactNative(['codegen', '--platform=all', `--outputPath=${OUTPUT_DIRECTORY}/codegen`]);
  console.log('codegen: generated for both platforms');

  for (const platform of PLATFORMS) {
    await checkBundle(platform, linkedPackages[platform]);
  }
}

checkRelease().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
