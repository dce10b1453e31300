import { getPasswordError, getSsidError, isNetworkInRange, rankNetworks } from './facilityNetwork';

function buildNetwork(ssid: string, rssiDbm = -60) {
  return { ssid, rssiDbm, secured: true };
}

describe('getSsidError', () => {
  it('requires an SSID', () => {
    expect(getSsidError('')).toBe('ssidRequired');
  });

  it('accepts a single space, because an SSID is never trimmed', () => {
    expect(getSsidError(' ')).toBeNull();
  });

  it('accepts 32 bytes', () => {
    expect(getSsidError('é'.repeat(16))).toBeNull();
  });

  it('counts UTF-8 bytes, not characters', () => {
    expect(getSsidError('é'.repeat(17))).toBe('ssidTooLong');
  });
});

describe('getPasswordError', () => {
  it('accepts an empty password when the network may be open', () => {
    expect(getPasswordError('', false)).toBeNull();
  });

  it('requires a password for a secured network', () => {
    expect(getPasswordError('', true)).toBe('passwordRequired');
  });

  it.each([7, 64])('rejects %i characters', (length) => {
    expect(getPasswordError('a'.repeat(length), true)).toBe('passwordLength');
  });

  it.each([8, 63])('accepts %i characters', (length) => {
    expect(getPasswordError('a'.repeat(length), true)).toBeNull();
  });

  it('counts leading and trailing spaces', () => {
    expect(getPasswordError('  pump  ', true)).toBeNull();
  });

  it.each(['plant’s-wifi', 'contraseña1'])('rejects non-ASCII characters in %s', (password) => {
    expect(getPasswordError(password, true)).toBe('passwordCharacters');
  });
});

describe('rankNetworks', () => {
  it('sorts the strongest network first', () => {
    const networks = rankNetworks([buildNetwork('Weak', -80), buildNetwork('Strong', -50)]);

    expect(networks.map(({ ssid }) => ssid)).toEqual(['Strong', 'Weak']);
  });

  it('keeps only the strongest access point of an SSID', () => {
    const networks = rankNetworks([buildNetwork('Plant', -80), buildNetwork('Plant', -50)]);

    expect(networks).toEqual([buildNetwork('Plant', -50)]);
  });

  it('omits networks that hide their SSID', () => {
    expect(rankNetworks([buildNetwork('')])).toEqual([]);
  });
});

describe('isNetworkInRange', () => {
  it('compares SSIDs case-sensitively', () => {
    const network = { ssid: 'plant', password: '', isHidden: false };

    expect(isNetworkInRange(network, [buildNetwork('Plant')])).toBe(false);
  });

  it('assumes that a hidden network is in range', () => {
    expect(isNetworkInRange({ ssid: 'Plant', password: '', isHidden: true }, [])).toBe(true);
  });
});
