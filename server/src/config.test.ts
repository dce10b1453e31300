import { describe, expect, it } from 'vitest';
import { createTestEnvironment } from '../test/support/testEnvironment.js';
import { parseConfig } from './config.js';

const environment = createTestEnvironment('postgres://127.0.0.1/rotorvia', 'smtp://127.0.0.1:25');

describe('parseConfig', () => {
  it.each([
    'DATABASE_URL',
    'PUBLIC_URL',
    'JWT_SECRET',
    'SETUP_NETWORK_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
  ])('names %s when it is missing', (name) => {
    expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
  });

  it('refuses a short secret without printing it', () => {
    expect(() => parseConfig({ ...environment, JWT_SECRET: 'hunter2' })).toThrow(
      /^(?!.*hunter2).*JWT_SECRET/s,
    );
  });

  it.each(['true', 'loopback, proxy.example'])('names TRUST_PROXY when it is %s', (value) => {
    expect(() => parseConfig({ ...environment, TRUST_PROXY: value })).toThrow('TRUST_PROXY');
  });

  it('treats an empty variable as unset', () => {
    expect(parseConfig({ ...environment, WEB_APP_URL: '' }).webAppUrl).toBeNull();
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const config = parseConfig({ ...environment, PUBLIC_URL: 'http://127.0.0.1/api/' });

    expect(config.publicUrl).toBe('http://127.0.0.1/api');
  });

  it.each([
    ['2', 2],
    ['loopback, 127.0.0.0/8', 'loopback, 127.0.0.0/8'],
  ])('reads TRUST_PROXY=%s', (value, expectedSetting) => {
    expect(parseConfig({ ...environment, TRUST_PROXY: value }).trustProxy).toBe(expectedSetting);
  });
});
