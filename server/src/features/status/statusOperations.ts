import { sql } from 'kysely';
import { z } from 'zod';
import { defineOperation, noAuthentication } from '../../http/operation.js';

export const statusOperations = [
  defineOperation({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    authentication: noAuthentication,
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    errors: ['service_unavailable'],
    async handle({ services }) {
      await sql`select 1`.execute(services.db);
      return { status: 'ok' as const };
    },
  }),

  defineOperation({
    operationId: 'checkReachability',
    method: 'head',
    path: '/reachability',
    summary: 'Check that the server answers, without a database query',
    authentication: noAuthentication,
    handle: () => Promise.resolve(),
  }),
];
