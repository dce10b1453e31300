import { test as appTest } from './fixtures';
import { WizardDriver } from './WizardDriver';

export const test = appTest.extend<{ wizard: WizardDriver }>({
  async wizard({ page, app, control, t }, use) {
    // The clock keeps running; installing it lets a test move it forward.
    await page.clock.install();
    await use(new WizardDriver(page, app, control, t));
  },
});
