import { expect, test } from '../support/fixtures';
import { openMotorEditor, openNewMotorForm } from '../support/motorFormActions';

const PHONE_OPTIONS = { permissions: { notifications: 'granted' } } as const;

test('a motor added offline in a new plant survives a restart and reaches the server', async ({
  app,
  t,
}) => {
  const organisation = await app.openSignedIn({}, PHONE_OPTIONS);
  await expect(app.getText(t('motors:empty.title'))).toBeVisible();
  await app.setOnline(false);

  await openNewMotorForm(app, t);
  await app.getField(t('motorForm:fields.name')).fill('Mixer 3');
  await app.getRow(t('common:hierarchy.plant')).click();
  await app.getField(t('motorForm:picker.search')).fill('Mill');
  await app.getRow(t('motorForm:picker.create', { name: 'Mill' })).click();
  await app.getButton(t('common:actions.save')).click();
  await expect(app.getRow('Mixer 3, ')).toContainText(t('common:pending'));

  await app.restart();
  await expect(app.getRow('Mixer 3, ')).toContainText(t('common:pending'));
  await app.setOnline(true);

  await expect(app.getRow('Mixer 3, ')).not.toContainText(t('common:pending'));
  const { data: nodes } = await organisation.api.get('/hierarchy');
  const { data: motors } = await organisation.api.get('/motors');
  expect(motors).toMatchObject([{ name: 'Mixer 3', plantId: nodes[0].id }]);
});

test('a refused save brings the invalid field into view', async ({ app, t }) => {
  await app.openSignedIn({}, PHONE_OPTIONS);
  await openNewMotorForm(app, t);
  await app.getField(t('motorForm:fields.bearingModel')).fill('6308-2Z');

  await app.getButton(t('common:actions.save')).click();

  await expect(app.getField(t('motorForm:fields.name'))).toBeFocused();
  await expect(app.getText(t('motorForm:errors.nameRequired'))).toBeInViewport();
});

test('a refused save shows the error of a field at the bottom edge', async ({ app, t }) => {
  await app.openSignedIn({}, PHONE_OPTIONS);
  await openNewMotorForm(app, t);
  await app.getField(t('motorForm:fields.voltage')).fill('230/400');
  await app.getField(t('motorForm:fields.name')).fill('Mixer 3');

  await app.getButton(t('common:actions.save')).click();

  await expect(app.getText(t('motorForm:errors.multipleValues'))).toBeInViewport({ ratio: 1 });
});

test('deleting a motor moves its sensor to Unpaired', async ({ app, t }) => {
  const organisation = await app.openSignedIn({ motors: [{ name: 'Tower fan 1' }] }, PHONE_OPTIONS);
  await openMotorEditor(app, t, 'Tower fan 1');

  await app.getButton(t('motorForm:delete.action')).click();
  await app.getButton(t('common:actions.delete')).click();
  await app.openTab('sensors');
  await app.getText(`${t('sensors:tabs.unpaired')} (1)`).click();

  await expect(app.getText(organisation.getSerial('Tower fan 1'))).toBeVisible();
});
