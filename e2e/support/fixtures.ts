import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createControlClient, type ControlClient } from '../../dev/control/controlClient';
import type { Language } from '../../src/localization/languages';
import { AppDriver } from './AppDriver';
import { captureStableScreen } from './captureScreen';
import { collectConsoleProblems } from './consoleProblems';
import { getServerUrl } from './environment';
import { createTranslate, type Translate } from './translate';

export interface ProjectOptions {
  language: Language;
}

interface Fixtures {
  app: AppDriver;
  control: ControlClient;
  /** Looks up `namespace:key` in the project's language. */
  t: Translate;
  /** Writes screenshots/<project>/<name>.png. */
  captureScreen(name: string): Promise<void>;
  /** The test fails unless this is empty at its end. */
  consoleProblems: string[];
}

export const test = baseTest.extend<ProjectOptions & Fixtures>({
  language: ['en', { option: true }],
  control: createControlClient(getServerUrl('CONTROL_URL')),
  t: ({ language }, use) => use(createTranslate(language)),
  app: ({ page, control, language, t }, use) => use(new AppDriver(page, control, language, t)),
  captureScreen: ({ page }, use, { project }) =>
    use((name) => captureStableScreen(page, path.join('screenshots', project.name, `${name}.png`))),
  consoleProblems: [
    async ({ page }, use) => {
      const problems = collectConsoleProblems(page);
      await use(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
