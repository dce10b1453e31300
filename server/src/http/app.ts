import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createResetPageRouter } from '../features/auth/resetPage/resetPageRouter.js';
import { operations } from '../operations.js';
import type { Services } from '../services.js';
import { ApiError } from './apiError.js';
import { handleApiError } from './errorHandler.js';
import { createOperationRouter } from './operationRouter.js';
import { createRequestLogger } from './requestLogger.js';

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.config.trustProxy);
  app.set('etag', false);

  app.use(createRequestLogger(services.logger));
  // TLS ends at the proxy, and the reset page must also submit over plain HTTP in development.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  // Repetitive JSON, such as the motor list, compresses nearly as well at the fastest level.
  app.use(compression({ level: constants.Z_BEST_SPEED }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use(createOperationRouter(operations, services));
  app.use(createResetPageRouter(services));
  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(handleApiError);
  return app;
}
