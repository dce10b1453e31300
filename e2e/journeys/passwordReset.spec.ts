import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'correct horse battery';

test('resets a password through the e-mailed link', async ({ app, context, control, t }) => {
  const { user } = await app.createOrganisation();
  await app.open();
  await app.getField(t('auth:email.label')).fill(user.email);
  await app.getButton(t('auth:signIn.forgotPassword')).click();
  await app.getButton(t('auth:forgot.submit')).click();
  await expect.poll(() => control.listMail(user.email)).toHaveLength(1);

  const [mail] = await control.listMail(user.email);
  const browserTab = await context.newPage();
  await browserTab.setContent(mail.html);
  await browserTab.getByRole('link').first().click();
  await browserTab.locator('#password').fill(NEW_PASSWORD);
  await browserTab.locator('#confirmation').fill(NEW_PASSWORD);
  await browserTab.getByRole('button').click();
  await expect(browserTab.getByRole('heading')).toHaveText('Password changed');
  await browserTab.close();

  await app.getButton(t('auth:forgot.backToSignIn')).click();
  await app.signIn({ email: user.email, password: NEW_PASSWORD });
  await expect(app.getText('No motors yet')).toBeVisible();
});
