import { screen, waitFor } from '@testing-library/react-native';
import { renderMotorDetail } from '../support/motors';
import { pressButton } from '../support/renderApp';

describe('Ignore on an open mode-change event', () => {
  it('acceptance check 9: the banner disappears', async () => {
    await renderMotorDetail({ state: 'mode_change' });
    await screen.findByTestId('mode-change-banner');

    await pressButton('Ignore');

    await waitFor(() => expect(screen.queryByTestId('mode-change-banner')).not.toBeOnTheScreen());
  });

  it('acceptance check 9: the event is ignored', async () => {
    const { fetchMotor } = await renderMotorDetail({ state: 'mode_change' });

    await pressButton('Ignore');

    // An event leaves the open state only by Ignore or by relearning.
    await waitFor(async () =>
      expect(await fetchMotor()).toMatchObject({ openModeChangeEvent: null, relearning: false }),
    );
  });
});
