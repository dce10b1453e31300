import type { Page } from '@playwright/test';

/** Messages that do not come from this project's code. */
const IGNORED_MESSAGES = [
  // Chromium logs each refused or dropped request, which the offline and error tests cause.
  /^Failed to load resource/,
  // React Navigation and react-native-modal use APIs that only react-native-web warns about.
  /^BackHandler is not supported on web/,
  /^props\.pointerEvents is deprecated/,
  /^TouchableWithoutFeedback is deprecated/,
  /^Accessing element\.ref was removed/,
  /^Animated: `useNativeDriver` is not supported/,
];

/** Returns a list to which the page's uncaught errors, console errors and warnings are added. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}
