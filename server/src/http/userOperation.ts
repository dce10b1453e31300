import type { Config } from '../config.js';
import { runInTransaction, type Database } from '../database/database.js';
import { userAuthentication, type SessionUser } from '../features/auth/userAuthentication.js';
import {
  idempotencyHeadersSchema,
  readIdempotentRequest,
  runOnce,
} from '../features/idempotency/idempotency.js';
import {
  defineOperation,
  type Operation,
  type OperationInput,
  type OperationSpec,
} from './operation.js';

interface UserContext {
  user: SessionUser;
  /** The request's transaction for a write, and the pool for a read. */
  db: Database;
  now: Date;
  config: Config;
}

interface UserOperationDefinition<Params, Query, Body, Result> extends OperationSpec<
  Params,
  Query,
  Body,
  Result
> {
  /** A secret response is never stored for replay, so a retry runs the handler again. */
  hasSecretResponse?: boolean;
  handle: (context: OperationInput<Params, Query, Body> & UserContext) => Promise<NoInfer<Result>>;
}

/**
 * Declares a route for signed-in users. A write runs in one transaction, which also commits its
 * `Idempotency-Key`.
 */
export function defineUserOperation<Params = void, Query = void, Body = void, Result = void>(
  definition: UserOperationDefinition<Params, Query, Body, Result>,
): Operation {
  const { handle, hasSecretResponse, ...spec } = definition;
  const isWrite = spec.method !== 'get';
  return defineOperation<SessionUser, Params, Query, Body, unknown>({
    ...spec,
    ...(isWrite && {
      headers: idempotencyHeadersSchema,
      errors: [...(spec.errors ?? []), 'idempotency_conflict'],
    }),
    authentication: userAuthentication,
    handle({ params, query, body, principal: user, request, services }) {
      const now = services.clock.now();
      const runHandler = (db: Database) =>
        handle({ params, query, body, user, db, now, config: services.config });
      if (!isWrite) {
        return runHandler(services.db);
      }
      const idempotentRequest = hasSecretResponse
        ? null
        : readIdempotentRequest(request, body, user.id);
      return runInTransaction(services.db, (db) =>
        idempotentRequest
          ? runOnce(db, idempotentRequest, now, () => runHandler(db))
          : runHandler(db),
      );
    },
  });
}
