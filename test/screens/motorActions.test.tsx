import { act, screen, waitFor } from '@testing-library/react-native';
import { findStatusChip, renderMotorDetail } from '../support/motors';
import { pressButton, pressDialogButton } from '../support/renderApp';

describe('repair mode', () => {
  it('changes nothing when the dialog is cancelled', async () => {
    const { fetchMotor } = await renderMotorDetail();
    await pressButton('Enter repair mode');

    await pressDialogButton('Cancel');

    await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
    expect((await fetchMotor()).status).toBe('normal');
  });

  it('shows a repair that starts offline at once, as pending', async () => {
    const { phone } = await renderMotorDetail();
    await act(() => phone.connectivity.setOnline(false));
    await pressButton('Enter repair mode');

    await pressDialogButton('Start repair');

    expect(await findStatusChip('Repair')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('restores the previous status on exit', async () => {
    const { fetchMotor } = await renderMotorDetail({ state: 'repair' });
    await pressButton('Exit repair mode');

    await pressDialogButton('End repair');

    expect(await findStatusChip('Normal')).toBeOnTheScreen();
    await waitFor(async () => expect((await fetchMotor()).status).toBe('normal'));
  });

  it('says after exit when hourly readings resume', async () => {
    await renderMotorDetail({ state: 'repair' });
    await pressButton('Exit repair mode');

    await pressDialogButton('End repair');

    expect(await screen.findByText(/^Hourly readings resume .+, \d\d:\d\d\.$/)).toBeOnTheScreen();
  });
});

describe('relearning', () => {
  it('is not offered before Fully Predictive', async () => {
    await renderMotorDetail({ state: 'predictive_learning' });

    expect(screen.queryByRole('button', { name: /Start relearning/ })).toBeNull();
  });

  it('is disabled during a repair', async () => {
    await renderMotorDetail({ state: 'repair' });

    expect(screen.getByRole('button', { name: /Start relearning/ })).toBeDisabled();
  });

  it('says in the dialog until when there are no alerts', async () => {
    await renderMotorDetail();

    await pressButton('Start relearning');

    expect(await screen.findByText(/No alerts are raised until about \d+ \w+/)).toBeOnTheScreen();
  });

  it('cautions in the dialog when the motor is in Fault', async () => {
    await renderMotorDetail({ state: 'fault' });

    await pressButton('Start relearning');

    expect(await screen.findByText(/^This motor is in Fault\./)).toBeOnTheScreen();
  });

  it('says on the screen until when there are no alerts', async () => {
    await renderMotorDetail({ state: 'relearning' });

    expect(screen.getByText(/^No alerts until about \d+ \w+/)).toBeOnTheScreen();
  });
});

describe('mode-change banner', () => {
  it('says what changed', async () => {
    await renderMotorDetail({ state: 'mode_change' });

    expect(
      await screen.findByText(/^Now [\d,]+\srpm at \d+% load, instead of [\d,]+\srpm at \d+%/),
    ).toBeOnTheScreen();
  });

  it('starts relearning on the server after Relearn is confirmed', async () => {
    const { fetchMotor } = await renderMotorDetail({ state: 'mode_change' });
    await pressButton('Relearn');

    await pressDialogButton('Relearn');

    await waitFor(async () =>
      expect(await fetchMotor()).toMatchObject({ relearning: true, openModeChangeEvent: null }),
    );
  });
});
