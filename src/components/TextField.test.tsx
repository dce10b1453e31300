import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../localization/i18n';
import { TextField } from './TextField';

describe('TextField', () => {
  it('masks a password', () => {
    render(<TextField label="Password" isPassword />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a password without turning autocorrect on', () => {
    render(<TextField label="Password" isPassword />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password').props).toMatchObject({
      secureTextEntry: false,
      autoCorrect: false,
      autoCapitalize: 'none',
    });
  });

  it('announces its error to a screen reader', () => {
    render(<TextField label="Voltage" error="Enter a number" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a number');
  });

  it('replaces its hint with the error', () => {
    render(<TextField label="Name" hint="As on the nameplate" error="Name is required" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Name is required');
    expect(screen.queryByText('As on the nameplate')).toBeNull();
  });
});
