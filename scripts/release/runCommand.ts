import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the standard output. The error of a failed command includes its standard error. */
export async function runCommand(file: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { maxBuffer: MAX_OUTPUT_BYTES });
  return stdout;
}

export function runReactNative(args: string[]): Promise<string> {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
