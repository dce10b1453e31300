import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestOrganisation } from '../../dev/control/controlClient';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { HierarchyNode, Motor } from '../../src/stores/api/generatedApi';
import { fillField, pressButton, pressText, renderSignedInApp } from './renderApp';

/** With the permission granted, no reminder follows a save. */
const PHONE_OPTIONS = { permissions: { notifications: 'granted' } } as const;

export async function openNewMotorForm(fixture?: OrganisationFixture) {
  const app = await renderSignedInApp(fixture, PHONE_OPTIONS);
  await pressButton('Add');
  await pressText('Add a motor');
  await screen.findByLabelText('Name');
  return app;
}

/** Opens the form of the fixture's first motor. */
export async function openMotorEditor(fixture: OrganisationFixture) {
  const app = await renderSignedInApp(fixture, PHONE_OPTIONS);
  fireEvent.press(await screen.findByTestId('motor-row'));
  await pressButton(/^Edit/);
  await screen.findByLabelText('Name');
  return app;
}

/** Types `name` in the level's sheet and presses the keyboard's Done key. */
export async function submitNodeName(level: 'Location' | 'Plant' | 'Process', name: string) {
  await pressButton(new RegExp(`^${level},`));
  await fillField('Search or create', name);
  fireEvent(screen.getByLabelText('Search or create'), 'submitEditing');
  await waitFor(() => expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen());
}

export async function fetchMotors({ api }: TestOrganisation) {
  return (await api.get<Motor[]>('/motors')).data;
}

export async function fetchNodes({ api }: TestOrganisation) {
  return (await api.get<HierarchyNode[]>('/hierarchy')).data;
}
