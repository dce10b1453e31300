import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { MotorFixture } from '../../dev/control/fixtureSchema';
import { fetchMotors, openMotorEditor, openNewMotorForm } from '../support/motorForm';
import { fillField, pressButton, pressDialogButton, pressText } from '../support/renderApp';

const FAN: MotorFixture = { name: 'Tower fan 1', state: 'no_sensor', ratedPowerKw: 7.5 };

describe('creating a motor', () => {
  it('saves every field', async () => {
    const { organisation } = await openNewMotorForm();
    await fillField('Name', ' Mixer 3 ');
    await fillField('Rated power', '7,5');
    await fillField('Rated speed', '1 480');
    await fillField('Voltage', '400');
    await pressButton('Manufacturer');
    await pressText('Timken');
    await fillField('Model', '6308-2Z');

    await pressButton('Save');

    const expectedMotor = {
      name: 'Mixer 3',
      ratedPowerKw: 7.5,
      ratedRpm: 1480,
      voltage: 400,
      bearingMaker: 'Timken',
      bearingModel: '6308-2Z',
    };
    await waitFor(async () =>
      expect(await fetchMotors(organisation)).toMatchObject([expectedMotor]),
    );
  });

  it('returns to Motors, which lists the motor', async () => {
    await openNewMotorForm();
    await fillField('Name', 'Mixer 3');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Mixer 3, No sensor/ })).toBeOnTheScreen();
  });

  it('creates one motor when Save is tapped twice', async () => {
    const { organisation } = await openNewMotorForm();
    await fillField('Name', 'Mixer 3');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByRole('button', { name: /^Mixer 3, No sensor, Not monitored$/ });
    expect(await fetchMotors(organisation)).toHaveLength(1);
  });

  it('stores a power that was entered in hp in kW', async () => {
    const { organisation } = await openNewMotorForm({ user: { units: 'imperial' } });
    await fillField('Name', 'Mixer 3');
    await fillField('Rated power', '13.41');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchMotors(organisation)).toMatchObject([{ ratedPowerKw: 10 }]),
    );
  });

  it.each([
    ['Name', '   ', 'Name is required'],
    ['Rated speed', '12000', 'Enter a value from 100 to 10,000 rpm'],
    ['Voltage', '400.5', 'Enter a whole number'],
    ['Rated power', '7.5 kW', 'Enter only the number, without letters or a unit'],
  ])('refuses %s "%s" with the cause', async (label, text, expectedMessage) => {
    await openNewMotorForm();
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the form open when the phone cannot store the change', async () => {
    const { phone } = await openNewMotorForm();
    await fillField('Name', 'Mixer 3');
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await pressButton('Save');

    expect(await screen.findByText('Change not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mixer 3');
  });
});

describe('editing a motor', () => {
  it('leaves an untouched power exactly as stored, although it is shown in hp', async () => {
    const { organisation } = await openMotorEditor({ user: { units: 'imperial' }, motors: [FAN] });
    await fillField('Name', 'Tower fan 2');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchMotors(organisation)).toMatchObject([
        { name: 'Tower fan 2', ratedPowerKw: 7.5 },
      ]),
    );
  });

  it("keeps a colleague's change to another field", async () => {
    const { organisation } = await openMotorEditor({ motors: [FAN] });
    const motorId = organisation.getMotorId(FAN.name);
    await organisation.technicianApi.patch(`/motors/${motorId}`, { voltage: 690 });
    await fillField('Rated speed', '2950');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await fetchMotors(organisation)).toMatchObject([{ voltage: 690, ratedRpm: 2950 }]),
    );
  });

  it('deletes the motor after a confirmation and returns to Motors', async () => {
    const { organisation } = await openMotorEditor({ motors: [FAN] });

    await pressButton('Delete motor');
    await pressDialogButton('Delete');

    expect(await screen.findByRole('heading', { name: 'No motors yet' })).toBeOnTheScreen();
    await waitFor(async () => expect(await fetchMotors(organisation)).toEqual([]));
  });
});

describe('leaving the form', () => {
  it('leads back to Motors after a colleague has deleted the motor', async () => {
    const { organisation, phone } = await openMotorEditor({ motors: [FAN] });
    await organisation.technicianApi.delete(`/motors/${organisation.getMotorId(FAN.name)}`);
    // Reconnecting refreshes the screen.
    await act(() => phone.connectivity.setOnline(false));
    await act(() => phone.connectivity.setOnline(true));

    await pressButton('Back to Motors');

    expect(await screen.findByRole('heading', { name: 'No motors yet' })).toBeOnTheScreen();
  });

  it('asks nothing when no field has changed', async () => {
    await openNewMotorForm();

    await pressButton('Back');

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
  });

  it('keeps the typed text when the user keeps editing', async () => {
    await openNewMotorForm();
    await fillField('Name', 'Mixer 3');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mixer 3');
  });

  it('saves nothing when the user discards', async () => {
    const { organisation } = await openNewMotorForm();
    await fillField('Name', 'Mixer 3');

    await pressButton('Back');
    await pressDialogButton('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    expect(await fetchMotors(organisation)).toEqual([]);
  });
});
