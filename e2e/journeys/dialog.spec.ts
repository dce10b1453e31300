import { expect, test } from '../support/fixtures';

test('a tap outside a dialog cancels it', async ({ app, page }) => {
  await app.openSignedIn();
  await app.openTab('settings');
  await app.setOnline(false);
  await app.getText('Imperial').click();
  await app.getButton('Sign out').click();
  await expect(page.getByTestId('dialog')).toBeVisible();

  await page.touchscreen.tap(4, 4);

  await expect(page.getByTestId('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
