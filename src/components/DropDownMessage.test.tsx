import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../localization/i18n';
import { Button } from './Button';
import { DropDownMessageProvider, useDropDownMessage } from './DropDownMessage';

const SUCCESS_DURATION_MS = 3000;

function MessageButtons() {
  const showMessage = useDropDownMessage();
  return (
    <>
      <Button label="Succeed" onPress={() => showMessage({ kind: 'success', title: 'Saved' })} />
      <Button
        label="Fail"
        onPress={() => showMessage({ kind: 'error', title: 'Not saved', message: 'Try again' })}
      />
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<MessageButtons />, { wrapper: DropDownMessageProvider });
});

afterEach(() => jest.useRealTimers());

describe('the drop-down message', () => {
  it('goes away after its duration', () => {
    pressButton('Succeed');

    act(() => jest.advanceTimersByTime(SUCCESS_DURATION_MS));

    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('is not dismissed by the timer of the message that it replaced', () => {
    pressButton('Succeed');
    pressButton('Fail');

    act(() => jest.advanceTimersByTime(SUCCESS_DURATION_MS));

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  });

  it('goes away on a tap', () => {
    pressButton('Fail');

    fireEvent.press(screen.getByRole('alert'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is announced to a screen reader', () => {
    pressButton('Fail');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not saved. Try again',
    );
  });
});
