import type { Request } from 'express';
import type { z } from 'zod';
import type { Services } from '../services.js';
import { ApiError, type ErrorCode } from './apiError.js';
import { parseInput } from './parseInput.js';

/** The documented part of a route. Its schemas give validation, handler types and OpenAPI. */
export interface OperationSpec<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  method: 'get' | 'head' | 'post' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/motors/{id}`. */
  path: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** Documents optional request headers, which the handler reads itself. */
  headers?: z.ZodObject;
  body?: z.ZodType<Body>;
  bodyLimitBytes?: number;
  /** Omit for 204 No Content. */
  response?: z.ZodType<Result>;
  /** The codes that the handler throws, apart from authentication, validation and `not_found`. */
  errors?: ErrorCode[];
}

export type SecurityScheme = 'accessToken' | 'sensorKey' | 'pushToken';

interface Authentication<Principal> {
  scheme: SecurityScheme | null;
  authenticate(request: Request, services: Services): Promise<Principal>;
}

export interface OperationInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

interface OperationContext {
  request: Request;
  services: Services;
}

interface OperationDefinition<Principal, Params, Query, Body, Result> extends OperationSpec<
  Params,
  Query,
  Body,
  Result
> {
  authentication: Authentication<Principal>;
  handle: (
    context: OperationInput<Params, Query, Body> & OperationContext & { principal: Principal },
  ) => Promise<NoInfer<Result>>;
}

export interface Operation extends OperationSpec {
  securityScheme: SecurityScheme | null;
  /** Calls `readBody` only after authentication, so an anonymous upload is never parsed. */
  execute(context: OperationContext, readBody: () => Promise<unknown>): Promise<unknown>;
}

export const noAuthentication: Authentication<null> = {
  scheme: null,
  authenticate: () => Promise.resolve(null),
};

/** `findPrincipal` resolves to undefined for an invalid token, which is answered with 401. */
export function defineBearerAuthentication<Principal>(
  scheme: SecurityScheme,
  findPrincipal: (token: string, services: Services) => Promise<Principal | undefined>,
): Authentication<Principal> {
  return {
    scheme,
    async authenticate(request, services) {
      const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
      const principal = token === undefined ? undefined : await findPrincipal(token, services);
      if (principal === undefined) {
        throw new ApiError('unauthorized', `The ${scheme} is missing, invalid or expired`);
      }
      return principal;
    },
  };
}

/** Declares a route. For routes of signed-in users, see `defineUserOperation`. */
export function defineOperation<Principal, Params = void, Query = void, Body = void, Result = void>(
  definition: OperationDefinition<Principal, Params, Query, Body, Result>,
): Operation {
  const { authentication, handle, ...spec } = definition;
  return {
    ...spec,
    securityScheme: authentication.scheme,
    async execute({ request, services }, readBody) {
      const principal = await authentication.authenticate(request, services);
      const params = parseDeclaredInput<Params>(spec.params, request.params);
      const query = parseDeclaredInput<Query>(spec.query, request.query);
      const body = parseDeclaredInput<Body>(spec.body, spec.body && (await readBody()));
      return handle({ params, query, body, principal, request, services });
    },
  };
}

function parseDeclaredInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  // Without a schema, the type parameter has its default, void.
  return schema ? parseInput(schema, input) : (undefined as Output);
}
