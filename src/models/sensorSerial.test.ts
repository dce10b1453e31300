import { getSerialError, normalizeSerial, parseSerialQrValue } from './sensorSerial';

describe('normalizeSerial', () => {
  it('trims and upper-cases typed text', () => {
    expect(normalizeSerial('  rv-24a-00417 ')).toBe('RV-24A-00417');
  });

  it.each(['RV 24A  00417', 'RV - 24A - 00417', 'RV–24A—00417'])(
    'reads the separators of "%s" as hyphens',
    (typedText) => {
      expect(normalizeSerial(typedText)).toBe('RV-24A-00417');
    },
  );
});

describe('getSerialError', () => {
  it.each([
    ['', 'required'],
    ['RV 24A 00417', 'invalidCharacters'],
    ['RV_24A', 'invalidCharacters'],
    ['A'.repeat(5), 'invalidLength'],
    ['A'.repeat(33), 'invalidLength'],
  ])('rejects "%s" with %s', (serial, expectedError) => {
    expect(getSerialError(serial)).toBe(expectedError);
  });

  it.each(['A'.repeat(6), 'A'.repeat(32), 'RV-24A-00417'])('accepts %s', (serial) => {
    expect(getSerialError(serial)).toBeNull();
  });
});

describe('parseSerialQrValue', () => {
  it('returns the serial without a trailing line break', () => {
    expect(parseSerialQrValue('RV-24A-00417\n')).toBe('RV-24A-00417');
  });

  it.each(['https://manuals.example/pump', 'WIFI:S:Plant;T:WPA;;', 'pallet-0042', ''])(
    'returns null for the foreign code "%s"',
    (qrValue) => {
      expect(parseSerialQrValue(qrValue)).toBeNull();
    },
  );
});
