import { MS_PER_HOUR } from '../../src/models/time';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';

const MOTOR_NAME = 'Tower fan 1';
const MAX_MOUNTED_ROW_COUNT = 80;

test('an engineer finds a faulty motor among 2,000 and repairs it', async ({ app, page }) => {
  await app.openSignedIn({
    motors: [{ name: MOTOR_NAME, state: 'fault', location: 'Westgate' }],
    bulkMotorCount: 2000,
  });
  await expect(page.getByTestId('motor-row').first()).toContainText(MOTOR_NAME);

  await app.getRow(MOTOR_NAME).click();
  await expect(page.getByTestId('condition-card')).toContainText('× its usual level.');
  await app.getButton('Enter repair mode').click();
  await app.getButton('Start repair').click();
  await expect(page.getByTestId('motor-status')).toContainText('Repair');

  await app.getButton('Back').click();
  await expect(app.getButton('Fault: 0 motors')).toBeVisible();
  await expect(app.getButton('Repair: 1 motor')).toBeVisible();
});

test('the list keeps fewer than 80 rows mounted while 5,000 motors scroll', async ({
  app,
  page,
}) => {
  await app.openSignedIn({ bulkMotorCount: 5000 });
  const rows = page.getByTestId('motor-row');
  const firstRowLabel = await rows.first().getAttribute('aria-label');
  const mountedRowCounts: number[] = [];

  for (let pageIndex = 0; pageIndex < 8; pageIndex += 1) {
    const lastRowLabel = await rows.last().getAttribute('aria-label');
    await rows.last().evaluate((row) => row.scrollIntoView());
    await expect(rows.last()).not.toHaveAttribute('aria-label', String(lastRowLabel));
    mountedRowCounts.push(await rows.count());
  }

  await expect(app.getButton(String(firstRowLabel))).not.toBeInViewport();
  expect(Math.max(...mountedRowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a cached Normal motor turns to "No recent data" as the cache ages', async ({ app, page }) => {
  await page.clock.install();
  await app.openSignedIn({ motors: [{ name: MOTOR_NAME }] });
  await expect(app.getRow(`${MOTOR_NAME}, Normal`)).toBeVisible();
  await app.setOnline(false);

  await page.clock.fastForward(3 * MS_PER_HOUR);

  await expect(app.getRow(`${MOTOR_NAME}, No recent data`)).toBeVisible();
  await expect(app.getButton('Normal: 0 motors')).toBeVisible();
});

test('the web-app note opens the address that the server names', async ({ app, page, t }) => {
  const webAppUrl = `${getServerUrl('PREVIEW_URL')}/fonts.css`;
  await page.route('**/api/me', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), webAppUrl } });
  });
  await app.openSignedIn({ motors: [{ name: MOTOR_NAME, state: 'no_sensor' }] });
  await app.getRow(MOTOR_NAME).click();
  const openedPage = page.context().waitForEvent('page');

  await page.getByRole('link', { name: t('motorDetail:webApp.note') }).click();

  await expect(await openedPage).toHaveURL(webAppUrl);
});

test('the add button opens the motor form', async ({ app, t }) => {
  await app.openSignedIn();

  await app.getButton('Add').click();
  await app.getRow('Add a motor').click();

  await expect(app.getField(t('motorForm:fields.name'))).toBeVisible();
});
