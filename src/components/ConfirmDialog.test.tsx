import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import '../localization/i18n';
import { ConfirmDialog } from './ConfirmDialog';

function renderOpenDialog() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const props = { ...handlers, title: 'Delete the motor?', confirmLabel: 'Delete' };
  render(<ConfirmDialog {...props} isVisible />);
  const startClosing = () => screen.rerender(<ConfirmDialog {...props} isVisible={false} />);
  return { ...handlers, startClosing };
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ConfirmDialog', () => {
  it('cancels on Android back', () => {
    const { onCancel } = renderOpenDialog();

    pressAndroidBack();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('allows only the orientation of the screen under it', () => {
    renderOpenDialog();

    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(['portrait']);
  });
});

describe('a closing ConfirmDialog', () => {
  it('ignores a second confirmation', () => {
    const { onConfirm, startClosing } = renderOpenDialog();
    startClosing();

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('ignores Cancel', () => {
    const { onCancel, startClosing } = renderOpenDialog();
    startClosing();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).not.toHaveBeenCalled();
  });

  it('ignores Android back', () => {
    const { onCancel, startClosing } = renderOpenDialog();
    startClosing();

    pressAndroidBack();

    expect(onCancel).not.toHaveBeenCalled();
  });
});
