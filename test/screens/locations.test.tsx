import { screen, waitFor } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { fetchNodes } from '../support/motorForm';
import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  pressText,
  renderSignedInApp,
} from '../support/renderApp';

const PLANT_A = { location: 'Riverside', plant: 'Plant A' };
const PLANT_B = { location: 'Riverside', plant: 'Plant B' };

async function openLocations(fixture?: OrganisationFixture) {
  const app = await renderSignedInApp(fixture);
  await openTab('Settings');
  await pressText('Locations');
  await screen.findByRole('button', { name: 'Add a location' });
  return app;
}

async function saveName(name: string) {
  await fillField('Name', name);
  await pressButton('Save');
}

describe('Locations', () => {
  it('adds a location', async () => {
    const { organisation } = await openLocations();

    await pressButton('Add a location');
    await saveName(' Harbour  Road ');

    await waitFor(async () =>
      expect(await fetchNodes(organisation)).toMatchObject([
        { kind: 'location', name: 'Harbour Road' },
      ]),
    );
  });

  it('adds a process under its plant', async () => {
    const { organisation } = await openLocations({ hierarchy: [{ plant: 'Mill' }] });
    const [mill] = await fetchNodes(organisation);

    await pressButton('Add a process to Mill');
    await saveName('Sieving');

    await waitFor(async () =>
      expect(await fetchNodes(organisation)).toMatchObject([
        { name: 'Mill' },
        { kind: 'process', name: 'Sieving', parentId: mill?.id },
      ]),
    );
  });

  it('shows a location that was added offline as pending', async () => {
    const { phone } = await openLocations();
    await phone.connectivity.setOnline(false);

    await pressButton('Add a location');
    await saveName('Harbour Road');

    expect(await screen.findByText('Harbour Road')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('renames a plant to its own name in another case', async () => {
    const { organisation } = await openLocations({ hierarchy: [{ plant: 'mill' }] });

    await pressText('mill');
    await saveName('Mill');

    await waitFor(async () =>
      expect(await fetchNodes(organisation)).toMatchObject([{ name: 'Mill' }]),
    );
  });

  it("refuses to rename a plant onto its sibling's name", async () => {
    await openLocations({ hierarchy: [PLANT_A, PLANT_B] });

    await pressText('Plant B');
    await saveName('plant a');

    expect(await screen.findByText(/“Plant A” already exists/)).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    await openLocations();

    await pressButton('Add a location');
    await saveName(' ');

    expect(await screen.findByText('Name is required')).toBeOnTheScreen();
  });

  it('deletes a location with its plants after a confirmation', async () => {
    const { organisation } = await openLocations({ hierarchy: [PLANT_A] });

    await pressText('Riverside');
    await pressButton('Delete');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No locations yet')).toBeOnTheScreen();
    await waitFor(async () => expect(await fetchNodes(organisation)).toEqual([]));
  });

  it('refuses to delete a location whose plant has a motor', async () => {
    await openLocations({ motors: [{ name: 'Tower fan 1', state: 'no_sensor', ...PLANT_A }] });

    await pressText('Riverside');
    await pressButton('Delete');

    expect(await screen.findByText(/^Riverside has 1 motor\./)).toBeOnTheScreen();
  });
});
