export const SERIAL_MIN_LENGTH = 6;
export const SERIAL_MAX_LENGTH = 32;

const SERIAL_CHARACTERS = /^[A-Z0-9-]+$/;
/** A phone's letter keyboard has a space but no hyphen, and pasted text may hold a dash. */
const TYPED_SEPARATORS = /\s*[-–—]\s*|\s+/g;

export type SerialError = 'required' | 'invalidCharacters' | 'invalidLength';

export function normalizeSerial(typedText: string): string {
  return typedText.trim().toUpperCase().replace(TYPED_SEPARATORS, '-');
}

/** Returns null when the normalized `serial` is valid. */
export function getSerialError(serial: string): SerialError | null {
  if (serial === '') {
    return 'required';
  }
  if (!SERIAL_CHARACTERS.test(serial)) {
    return 'invalidCharacters';
  }
  if (serial.length < SERIAL_MIN_LENGTH || serial.length > SERIAL_MAX_LENGTH) {
    return 'invalidLength';
  }
  return null;
}

/**
 * Returns the serial in a sensor's QR code, or null for any other code.
 * `qrValue` is not upper-cased: a label holds the exact serial, so lower case marks a foreign code.
 */
export function parseSerialQrValue(qrValue: string): string | null {
  const serial = qrValue.trim();
  return getSerialError(serial) === null ? serial : null;
}
