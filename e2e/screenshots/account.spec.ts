import { expect, test } from '../support/fixtures';

test('sign-in', async ({ app, t, captureScreen }) => {
  await app.open();
  const submitButton = app.getButton(t('auth:signIn.submit'));
  await expect(submitButton).toBeVisible();
  await captureScreen('sign-in');

  await submitButton.click();
  await expect(app.getText(t('auth:password.required'))).toBeVisible();
  await captureScreen('sign-in-required');

  const { user } = await app.createOrganisation();
  await app.getField(t('auth:email.label')).fill(user.email);
  await app.getField(t('auth:password.label')).fill('not-the-password');
  await submitButton.click();
  await expect(app.getText(t('errors:code.invalid_credentials'))).toBeVisible();
  await captureScreen('sign-in-wrong-password');

  await app.setOnline(false);
  await submitButton.click();
  await expect(app.getText(t('auth:unreachable.title'))).toBeVisible();
  await captureScreen('sign-in-unreachable');
});

test('expired sign-in', async ({ app, control, t, captureScreen }) => {
  const { user } = await app.openSignedIn();
  await control.expireSignIn(user.email);
  await app.setOnline(true);
  await expect(app.getText(t('auth:expired.title'))).toBeVisible();
  await captureScreen('sign-in-expired');
});

test('forgot password', async ({ app, t, captureScreen }) => {
  const { user } = await app.createOrganisation();
  await app.open();
  await app.getField(t('auth:email.label')).fill(user.email);
  await app.getButton(t('auth:signIn.forgotPassword')).click();
  await expect(app.getText(t('auth:forgot.heading'))).toBeVisible();
  await captureScreen('forgot-password');

  await app.getButton(t('auth:forgot.submit')).click();
  await expect(app.getText(t('auth:forgot.sentTitle'))).toBeVisible();
  await captureScreen('forgot-password-sent');
});
