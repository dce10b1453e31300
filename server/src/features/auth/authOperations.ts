import { runInTransaction } from '../../database/database.js';
import { ApiError } from '../../http/apiError.js';
import { defineOperation, noAuthentication } from '../../http/operation.js';
import {
  credentialsSchema,
  loginResultSchema,
  passwordResetRequestSchema,
  refreshTokenBodySchema,
  tokenPairSchema,
} from './authSchemas.js';
import { logIn } from './login.js';
import { requestPasswordReset } from './passwordReset.js';
import { refreshSession, revokeSession } from './sessions.js';

export const authOperations = [
  defineOperation({
    operationId: 'login',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    authentication: noAuthentication,
    body: credentialsSchema,
    response: loginResultSchema,
    errors: ['invalid_credentials', 'rate_limited'],
    handle: ({ services, body, request }) => logIn(services, body, request.ip ?? ''),
  }),

  defineOperation({
    operationId: 'refreshTokens',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair of tokens',
    authentication: noAuthentication,
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
    errors: ['unauthorized'],
    async handle({ services: { db, clock, config }, body }) {
      const tokens = await runInTransaction(db, (transaction) =>
        refreshSession(transaction, body.refreshToken, clock.now(), config),
      );
      // Thrown after the commit, because a refusal can include a revocation.
      if (!tokens) {
        throw new ApiError('unauthorized', 'refreshToken is invalid, expired or revoked');
      }
      return tokens;
    },
  }),

  defineOperation({
    operationId: 'logout',
    method: 'post',
    path: '/auth/logout',
    summary: "Revoke a refresh token's session, with its access tokens and push token",
    authentication: noAuthentication,
    body: refreshTokenBodySchema,
    handle: ({ services, body }) => revokeSession(services.db, body.refreshToken),
  }),

  defineOperation({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/auth/forgot',
    summary: 'E-mail a password reset link, if the address has an account',
    authentication: noAuthentication,
    body: passwordResetRequestSchema,
    errors: ['rate_limited'],
    handle: ({ services, body, request }) =>
      requestPasswordReset(services, body.email, request.ip ?? ''),
  }),
];
