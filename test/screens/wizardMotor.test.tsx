import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressText,
  renderSignedInApp,
} from '../support/renderApp';
import {
  fakeBackButton,
  fetchSensor,
  findHeading,
  openMotorStep,
  openMountStep,
  saveNewMotor,
  scanCode,
  selectOption,
} from '../support/wizard';

const MOTORS: OrganisationFixture = {
  motors: [{ name: 'Tower fan 1' }, { name: 'Dépoussiéreur', state: 'no_sensor' }],
};

async function openExistingMotors() {
  const app = await openMotorStep(MOTORS);
  fireEvent.press(screen.getByRole('tab', { name: 'Existing motor' }));
  await screen.findByPlaceholderText('Search motors');
  return app;
}

function searchMotors(query: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Search motors'), query);
}

describe('a new motor', () => {
  it('is created and linked to the sensor', async () => {
    const { organisation, serial } = await openMotorStep();

    await saveNewMotor('Make-up pump');

    await findHeading('Attach it to Make-up pump');
    await waitFor(async () =>
      expect((await organisation.api.get('/motors')).data).toMatchObject([{ sensorId: serial }]),
    );
  });

  it('is not discarded without a prompt', async () => {
    const pressBack = fakeBackButton();
    await openMotorStep();
    await fillField('Name', 'Make-up pump');

    pressBack();

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('is discarded and the step skipped once the prompt is confirmed', async () => {
    await openMotorStep();
    await fillField('Name', 'Make-up pump');
    await pressButton('Skip for now');

    await pressDialogButton('Discard');

    expect(await screen.findByText('Progress saved')).toBeOnTheScreen();
  });

  it('can be created, linked and mounted offline', async () => {
    const { organisation, phone, serial } = await openMotorStep();
    await phone.connectivity.setOnline(false);

    await saveNewMotor('Make-up pump');
    await pressButton("I've attached it");
    await screen.findByText('Quick Learning starts as soon as your phone is back online.');
    await phone.connectivity.setOnline(true);

    await waitFor(async () =>
      expect(await fetchSensor(organisation, serial)).toMatchObject({ commissionStep: 'done' }),
    );
  });
});

describe('an existing motor', () => {
  it('is found without case or accents', async () => {
    await openExistingMotors();

    searchMotors('DEPOUSS');

    await waitFor(() => expect(screen.getAllByRole('radio')).toHaveLength(1));
    expect(screen.getByRole('radio', { name: /Dépoussiéreur/ })).toBeOnTheScreen();
  });

  it('gives its searched name to a new motor when nothing matches', async () => {
    await openExistingMotors();
    searchMotors('Crusher');

    await pressButton('Add a new motor');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Crusher');
  });

  it('is preselected when the wizard was opened from it', async () => {
    const { organisation, phone } = await renderSignedInApp(
      { ...MOTORS, unpairedSensors: [{ step: 'motor' }] },
      { permissions: { camera: 'granted' } },
    );
    await pressText('Dépoussiéreur');
    await pressButton('Commission a sensor');

    scanCode(phone, organisation.unpairedSerials[0]);

    expect(await screen.findByRole('radio', { name: /Dépoussiéreur/ })).toBeChecked();
  });

  it('is linked without a prompt when it has no sensor', async () => {
    await openExistingMotors();

    await selectOption('Dépoussiéreur');
    await pressButton('Link motor');

    expect(await findHeading('Attach it to Dépoussiéreur')).toBeOnTheScreen();
  });

  it('says what replacing its sensor does', async () => {
    await openExistingMotors();

    await selectOption('Tower fan 1');
    await pressButton('Link motor');

    expect(await screen.findByText(/keeps its history.*Quick Learning restarts/)).toBeOnTheScreen();
  });

  it('returns its old sensor to the Motor step once the replacement is confirmed', async () => {
    const { organisation } = await openExistingMotors();
    await selectOption('Tower fan 1');
    await pressButton('Link motor');

    await pressDialogButton('Replace sensor');

    await waitFor(async () =>
      expect(await fetchSensor(organisation, organisation.getSerial('Tower fan 1'))).toMatchObject({
        paired: false,
        commissionStep: 'motor',
      }),
    );
  });

  it('leads back to the choice when the server refuses the link', async () => {
    const { organisation, phone } = await openExistingMotors();
    await phone.connectivity.setOnline(false);
    await selectOption('Dépoussiéreur');
    await pressButton('Link motor');
    await organisation.technicianApi.delete(`/motors/${organisation.getMotorId('Dépoussiéreur')}`);

    await phone.connectivity.setOnline(true);
    await pressButton('Choose a motor');

    expect(await findHeading('Which motor is it for?')).toBeOnTheScreen();
  });
});

describe('the Mount step', () => {
  it('leaves the sensor at Mount with "Attach later"', async () => {
    const { organisation, serial } = await openMountStep();

    await pressButton('Attach later');

    await screen.findByText(`Finish ${serial} later from Sensors.`);
    expect(await fetchSensor(organisation, serial)).toMatchObject({ commissionStep: 'mount' });
  });

  it('moves on when a colleague has confirmed the mount', async () => {
    const { organisation, phone, serial } = await openMountStep();

    await organisation.technicianApi.post(`/sensors/${serial}/mount`);
    await phone.connectivity.setOnline(true);

    expect(await findHeading('Make-up pump is learning')).toBeOnTheScreen();
  });

  it('leads back to the choice when a colleague deletes the motor', async () => {
    const { organisation, phone } = await openMountStep();

    await organisation.technicianApi.delete(`/motors/${organisation.getMotorId('Make-up pump')}`);
    await phone.connectivity.setOnline(true);
    await pressButton('Choose a motor');

    expect(await findHeading('Which motor is it for?')).toBeOnTheScreen();
  });

  it('closes on Android back and says where to resume', async () => {
    const pressBack = fakeBackButton();
    await openMountStep();

    pressBack();

    expect(await screen.findByText('Progress saved')).toBeOnTheScreen();
  });

  it('shows the notification reminder after Android back', async () => {
    const pressBack = fakeBackButton();
    await openMountStep({ permissions: { notifications: 'denied' } });

    pressBack();

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('is followed by the three learning stages', async () => {
    await openMountStep();

    await pressButton("I've attached it");

    expect(await screen.findByTestId('learning-stage-list')).toHaveTextContent(
      /Quick Learning.*Predictive Learning.*Fully Predictive/,
    );
  });
});
