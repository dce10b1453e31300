import { act, render, screen } from '@testing-library/react-native';
import errorsText from '../../localization/en/errors.json';
import '../../localization/i18n';
import { ServicesContext } from '../../services/ServicesContext';
import { StartupScreen } from './StartupScreen';

function renderAndWait(durationMs: number) {
  const hideSplashScreen = jest.fn();
  render(
    <ServicesContext.Provider value={{ hideSplashScreen }}>
      <StartupScreen />
    </ServicesContext.Provider>,
  );
  act(() => jest.advanceTimersByTime(durationMs));
  return { hideSplashScreen };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('StartupScreen', () => {
  it('leaves the splash screen up for 5 s', () => {
    const { hideSplashScreen } = renderAndWait(4_999);

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('then replaces it with an explanation', () => {
    const { hideSplashScreen } = renderAndWait(5_000);

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText(errorsText.slowStorage.title)).toBeVisible();
  });
});
