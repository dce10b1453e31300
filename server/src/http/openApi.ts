import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { apiErrorBodySchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './apiError.js';
import type { Operation } from './operation.js';

export function createOpenApiDocument(operations: Operation[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const operation of operations) {
    paths[operation.path] = {
      ...paths[operation.path],
      [operation.method]: describeOperation(operation),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Rotorvia API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        sensorKey: { type: 'http', scheme: 'bearer' },
        pushToken: { type: 'http', scheme: 'bearer' },
      },
    },
  });
}

function describeOperation(operation: Operation): ZodOpenApiOperationObject {
  const { operationId, summary, securityScheme, params, query, headers, body } = operation;
  return {
    operationId,
    summary,
    security: securityScheme ? [{ [securityScheme]: [] }] : [],
    requestParams: {
      ...(params && { path: params }),
      ...(query && { query }),
      ...(headers && { header: headers }),
    },
    ...(body && {
      requestBody: { required: true, content: { 'application/json': { schema: body } } },
    }),
    responses: { ...describeSuccess(operation), ...describeErrors(operation) },
  };
}

function describeSuccess({ method, response }: Operation): ZodOpenApiResponsesObject {
  if (!response) {
    return { 204: { description: 'No content' } };
  }
  return {
    200: { description: 'Success', content: { 'application/json': { schema: response } } },
    ...(method === 'get' && { 304: { description: 'If-None-Match matches the ETag' } }),
  };
}

function describeErrors(operation: Operation): ZodOpenApiResponsesObject {
  const codes = listErrorCodes(operation);
  const responses: ZodOpenApiResponsesObject = {};
  for (const status of new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]))) {
    responses[`${status}`] = {
      description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', '),
      content: { 'application/json': { schema: apiErrorBodySchema } },
    };
  }
  return responses;
}

function listErrorCodes({ securityScheme, params, query, body, errors }: Operation): ErrorCode[] {
  const codes = new Set(errors);
  if (securityScheme) {
    codes.add('unauthorized');
  }
  if (params ?? query ?? body) {
    codes.add('validation_failed');
  }
  if (params) {
    codes.add('not_found');
  }
  if (body) {
    codes.add('malformed_request').add('payload_too_large');
  }
  return [...codes];
}
