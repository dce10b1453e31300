import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a browser on PATH. With neither, Playwright looks for its own. */
export function findChromium(): string | undefined {
  const pathsOnPath = EXECUTABLE_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  return process.env.CHROMIUM_PATH ?? pathsOnPath[0];
}
