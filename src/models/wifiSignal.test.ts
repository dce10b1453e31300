import { getSignalLevel } from './wifiSignal';

describe('getSignalLevel', () => {
  it.each([
    [-60, 'strong'],
    [-61, 'fair'],
    [-75, 'fair'],
    [-76, 'weak'],
  ])('rates %d dBm as %s', (rssiDbm, expectedLevel) => {
    expect(getSignalLevel(rssiDbm)).toBe(expectedLevel);
  });
});
