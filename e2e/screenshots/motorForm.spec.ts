import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { INTERNAL_ERROR_RESPONSE } from '../support/internalErrorResponse';
import { openMotorEditor, openNewMotorForm } from '../support/motorFormActions';
import type { Translate } from '../support/translate';

const HIERARCHY_URL = '**/api/hierarchy';

const FIXTURE: OrganisationFixture = {
  motors: [
    {
      name: 'Tower fan 1',
      location: 'Riverside',
      plant: 'Plant A',
      process: 'Cooling water',
      ratedPowerKw: 7.5,
      ratedRpm: 1480,
      voltage: 400,
      bearingMaker: 'SKF',
      bearingModel: '6308-2Z',
    },
  ],
  hierarchy: [
    { location: 'Riverside', plant: 'Plant B' },
    { location: 'Harbour Road', plant: 'Water treatment' },
  ],
};

test('new motor and its errors', async ({ app, t, captureScreen }) => {
  await app.openSignedIn();
  await openNewMotorForm(app, t);
  await captureScreen('motor-form-new');

  await app.getRow(t('common:hierarchy.location')).click();
  await expect(app.getText(t('motorForm:picker.emptyMessage'))).toBeVisible();
  await captureScreen('motor-form-picker-empty');
  await app.getButton(t('common:actions.close')).click();
  await expect(app.getText(t('motorForm:picker.emptyMessage'))).toBeHidden();

  await app.getField(t('motorForm:fields.ratedPowerKw')).fill('7.5.1');
  await app.getField(t('motorForm:fields.ratedRpm')).fill('12 000');
  await app.getButton(t('common:actions.save')).click();
  await expect(app.getText(t('motorForm:errors.nameRequired'))).toBeInViewport();
  await captureScreen('motor-form-errors');

  await app.getButton(t('common:actions.back')).click();
  await expect(app.getText(t('motorForm:discard.title'))).toBeVisible();
  await captureScreen('motor-form-discard');
});

test('pick or create', async ({ app, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await openNewMotorForm(app, t);
  await app.getRow(t('common:hierarchy.plant')).click();
  await expect(app.getText('Water treatment')).toBeVisible();
  await captureScreen('motor-form-picker');

  const searchField = app.getField(t('motorForm:picker.search'));
  await searchField.fill('plant a');
  await captureScreen('motor-form-picker-existing');

  await searchField.fill('Plant');
  await captureScreen('motor-form-picker-create');

  await searchField.fill('Secondary crushing and screening plant, north-east extension');
  await searchField.press('Enter');
  await expect(searchField).toBeHidden();
  await captureScreen('motor-form-long-name');
});

test('existing motor', async ({ app, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await openMotorEditor(app, t, 'Tower fan 1');
  await captureScreen('motor-form-edit');

  await app.getButton(t('motorForm:delete.action')).scrollIntoViewIfNeeded();
  await captureScreen('motor-form-edit-end');

  await app.getButton(t('motorForm:fields.bearingMaker')).click();
  await expect(app.getText('Timken')).toBeVisible();
  await captureScreen('motor-form-bearing-makers');
  await app.getText('Timken').click();

  await app.getButton(t('motorForm:delete.action')).click();
  await expect(app.getText(t('motorForm:delete.message'))).toBeVisible();
  await captureScreen('motor-form-delete');
});

test('saved offline', async ({ app, page, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await openMotorEditor(app, t, 'Tower fan 1');
  await app.setOnline(false);
  await app.getField(t('motorForm:fields.name')).fill('Tower fan 2');
  await captureScreen('motor-form-offline');

  await app.getButton(t('common:actions.save')).click();
  await expect(page.getByTestId('dialog')).toBeVisible();
  await captureScreen('motor-form-saved-reminder');
});

test('deleted by a colleague', async ({ app, t, captureScreen }) => {
  const organisation = await app.openSignedIn(FIXTURE);
  await openMotorEditor(app, t, 'Tower fan 1');
  await organisation.technicianApi.delete(`/motors/${organisation.getMotorId('Tower fan 1')}`);
  // Reconnecting refreshes the screen.
  await app.setOnline(false);
  await app.setOnline(true);
  await expect(app.getText(t('motorDetail:deleted.message'))).toBeVisible();
  await captureScreen('motor-form-deleted');
});

test('optional fields in the wizard', async ({ app, t, captureScreen }) => {
  await app.openSignedIn({ unpairedSensors: [{ step: 'motor' }] });
  await app.openTab('sensors');
  await app.getText(`${t('sensors:tabs.unpaired')} (1)`).click();
  await app.getText(t('sensors:nextStep.motor')).click();
  await app.getRow(t('motorForm:sections.details')).click();
  await app.getField(t('motorForm:fields.ratedRpm')).fill('50');
  await app.getField(t('motorForm:fields.voltage')).click();
  await captureScreen('motor-form-in-wizard');
});

/** Opens the motor from its alert, because Motors lists nothing without the hierarchy. */
async function openEditorFromAlert(app: AppDriver, t: Translate) {
  await app.openSignedIn({ motors: [{ name: 'Tower fan 1', state: 'warning' }] });
  await app.openTab('alerts');
  await app.getRow('Tower fan 1').click();
  await app.getButton(t('motorDetail:edit')).click();
}

test('form loading', async ({ app, page, t, captureScreen }) => {
  await page.route(HIERARCHY_URL, () => undefined);
  await openEditorFromAlert(app, t);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('motor-form-loading');
});

test('form that fails to load', async ({ app, page, t, captureScreen }) => {
  await page.route(HIERARCHY_URL, (route) => route.fulfill(INTERNAL_ERROR_RESPONSE));
  await openEditorFromAlert(app, t);
  await expect(app.getText(t('motorDetail:loadFailed'))).toBeVisible();
  await captureScreen('motor-form-error');
});
