import { secondsInYear } from 'date-fns/constants';

export function createTestEnvironment(databaseUrl: string, smtpUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    JWT_SECRET: 'test-jwt-secret-0123456789abcdefghij',
    SETUP_NETWORK_SECRET: 'test-setup-secret-0123456789abcdefgh',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Rotorvia <no-reply@rotorvia.example>',
    // Tests advance the clock by months without signing in again.
    ACCESS_TOKEN_TTL_SECONDS: String(Math.round(2 * secondsInYear)),
  };
}
