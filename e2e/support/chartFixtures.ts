import { ChartDriver } from './ChartDriver';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend<{ charts: ChartDriver }>({
  charts: ({ page, app, t }, use) => use(new ChartDriver(page, app, t)),
});

export { expect } from './fixtures';
