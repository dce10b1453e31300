import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs no header, query string or body, because each can hold a secret. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path, ip }: Request) => ({ id, method, path, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}
