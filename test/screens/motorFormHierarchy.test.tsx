import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fetchMotors,
  fetchNodes,
  openMotorEditor,
  openNewMotorForm,
  submitNodeName,
} from '../support/motorForm';
import { fillField, pressButton, pressText } from '../support/renderApp';

const COOLING = { location: 'Riverside', plant: 'Plant A', process: 'Cooling water' };

describe('the pick-or-create fields', () => {
  it('fills in the plant and the location of a picked process', async () => {
    await openNewMotorForm({ hierarchy: [COOLING] });

    await pressButton(/^Process,/);
    await pressText('Cooling water');

    expect(await screen.findByRole('button', { name: 'Location, Riverside' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plant, Plant A' })).toBeOnTheScreen();
  });

  it('does not offer to create a name that exists', async () => {
    await openNewMotorForm({ hierarchy: [COOLING] });

    await pressButton(/^Plant,/);
    await fillField('Search or create', 'PLANT  a');

    expect(await screen.findByText(/“Plant A” already exists/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Create/)).toBeNull();
  });

  it('creates each new level under the one above it', async () => {
    const { organisation } = await openNewMotorForm();
    await fillField('Name', 'Mixer 3');
    await submitNodeName('Location', 'Hillside');
    await submitNodeName('Plant', 'Mill');

    await pressButton('Save');

    await waitFor(async () => expect(await fetchMotors(organisation)).toHaveLength(1));
    const [hillside, mill] = await fetchNodes(organisation);
    expect(mill).toMatchObject({ name: 'Mill', parentId: hillside?.id });
  });

  it('uses the plant that a colleague created while the phone was offline', async () => {
    const { organisation, phone } = await openNewMotorForm();
    await screen.findByText('No motors yet', { includeHiddenElements: true });
    await phone.connectivity.setOnline(false);
    await fillField('Name', 'Mixer 3');
    await submitNodeName('Plant', 'mill');
    await pressButton('Save');
    await screen.findByText('2 changes waiting');
    const { data: mill } = await organisation.technicianApi.post('/hierarchy/plant', {
      name: 'Mill',
      parentId: null,
    });

    await phone.connectivity.setOnline(true);

    await waitFor(async () =>
      expect(await fetchMotors(organisation)).toMatchObject([{ plantId: mill.id }]),
    );
    expect(await fetchNodes(organisation)).toEqual([mill]);
  });

  it('takes a motor out of its plant and process when the location is cleared', async () => {
    const { organisation } = await openMotorEditor({
      motors: [{ name: 'Tower fan 1', state: 'no_sensor', ...COOLING }],
    });
    await pressButton(/^Location,/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Not set' }));

    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchMotors(organisation)).toMatchObject([
        { locationId: null, plantId: null, processId: null },
      ]),
    );
  });
});
