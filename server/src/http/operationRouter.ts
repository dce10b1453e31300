import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { Services } from '../services.js';
import { ApiError } from './apiError.js';
import type { Operation } from './operation.js';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;

export function createOperationRouter(operations: Operation[], services: Services) {
  const router = express.Router();
  for (const operation of operations) {
    const readBody = createBodyReader(operation.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES);
    const expressPath = operation.path.replace(/\{(\w+)\}/g, ':$1');
    router[operation.method](expressPath, async (request, response) => {
      const result = await operation.execute({ request, services }, () =>
        readBody(request, response),
      );
      sendResult(request, response, result);
    });
  }
  return router;
}

function createBodyReader(limitBytes: number) {
  const parseJson = promisify(express.json({ limit: limitBytes }));
  return async (request: Request, response: Response): Promise<unknown> => {
    // The parser would receive the whole body before it refuses.
    if (Number(request.get('Content-Length')) > limitBytes) {
      throw new ApiError('payload_too_large', `The body must be at most ${limitBytes} bytes`);
    }
    await parseJson(request, response);
    return request.body;
  };
}

function sendResult(request: Request, response: Response, result: unknown): void {
  if (result === undefined) {
    response.status(204).end();
    return;
  }
  const body = Buffer.from(JSON.stringify(result));
  if (request.method === 'GET') {
    // Express's own check ignores If-None-Match when the client also sends Cache-Control:
    // no-cache, as HTTP clients do when the application sets the condition itself.
    const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
    response.set('ETag', etag);
    if (request.get('If-None-Match') === etag) {
      response.status(304).end();
      return;
    }
  }
  response.type('json').send(body);
}
