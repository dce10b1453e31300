import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { INTERNAL_ERROR_RESPONSE } from '../support/internalErrorResponse';
import type { Translate } from '../support/translate';

const HIERARCHY_URL = '**/api/hierarchy';
const COOLING = { location: 'Riverside', plant: 'Plant A', process: 'Cooling water' };

const FIXTURE: OrganisationFixture = {
  motors: [
    { name: 'Tower fan 1', state: 'no_sensor', ...COOLING },
    { name: 'Cooling pump 1', state: 'no_sensor', ...COOLING },
    { name: 'Conveyor drive 4', state: 'no_sensor', ...COOLING, process: 'Packaging' },
  ],
  hierarchy: [
    {
      location: 'Harbour Road',
      plant: 'Water treatment',
      process: 'Secondary clarification and return activated sludge pumping',
    },
    { plant: 'Workshop' },
  ],
};

async function navigateToLocations(app: AppDriver, t: Translate) {
  await app.openTab('settings');
  await app.getRow(t('settings:locations.subtitle')).click();
}

async function openLocations(app: AppDriver, t: Translate) {
  await navigateToLocations(app, t);
  await app.getButton(t('locations:add.location')).waitFor();
}

test('no locations', async ({ app, t, captureScreen }) => {
  await app.openSignedIn();
  await openLocations(app, t);
  await captureScreen('locations-empty');
});

test('the tree and its refusals', async ({ app, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await openLocations(app, t);
  await captureScreen('locations');

  await app.getText('Packaging').click();
  await app.getField(t('locations:name')).fill('cooling water');
  await app.getButton(t('common:actions.save')).click();
  await expect(
    app.getText(t('locations:errors.nameTaken', { name: 'Cooling water' })),
  ).toBeVisible();
  await captureScreen('locations-name-taken');

  await app.getField(t('locations:name')).fill('Packaging');
  await app.getButton(t('common:actions.delete')).click();
  await captureScreen('locations-in-use');
  await app.getButton(t('common:actions.close')).click();

  await app.getText('Harbour Road').click();
  await app.getButton(t('common:actions.delete')).click();
  await expect(app.getText(t('locations:delete.message'))).toBeVisible();
  await captureScreen('locations-delete');
});

test('a plant added offline', async ({ app, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await openLocations(app, t);
  await app.setOnline(false);
  await app.getButton(t('locations:addTo.plant', { name: 'Harbour Road' })).click();
  await app.getField(t('locations:name')).fill('Boiler house');
  await captureScreen('locations-add');

  await app.getButton(t('common:actions.save')).click();
  await expect(app.getField(t('locations:name'))).toBeHidden();
  await captureScreen('locations-pending');
});

test('locations loading', async ({ app, page, t, captureScreen }) => {
  await page.route(HIERARCHY_URL, () => undefined);
  await app.openSignedIn();
  await navigateToLocations(app, t);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('locations-loading');
});

test('locations that fail to load', async ({ app, page, t, captureScreen }) => {
  await page.route(HIERARCHY_URL, (route) => route.fulfill(INTERNAL_ERROR_RESPONSE));
  await app.openSignedIn();
  await navigateToLocations(app, t);
  await expect(app.getText(t('locations:loadFailed'))).toBeVisible();
  await captureScreen('locations-error');
});
