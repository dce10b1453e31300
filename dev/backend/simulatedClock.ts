import { AsyncLocalStorage } from 'node:async_hooks';
import type { AxiosRequestConfig } from 'axios';
import type { Request, RequestHandler } from 'express';
import type { Clock } from '../../server/src/clock';

// The server takes its time from an injected clock. This one lets a single request happen in the
// past, so that history goes through the real logic while other requests see the present.

const SIMULATED_TIME_HEADER = 'X-Simulated-Time';

const requestTimeMs = new AsyncLocalStorage<number | undefined>();

export const simulatedClock: Clock = {
  now: () => new Date(requestTimeMs.getStore() ?? Date.now()),
};

export function readSimulatedTimeMs(request: Request): number | undefined {
  const value = request.get(SIMULATED_TIME_HEADER);
  return value === undefined ? undefined : Number(value);
}

export const applySimulatedTime: RequestHandler = (request, _response, next) => {
  requestTimeMs.run(readSimulatedTimeMs(request), next);
};

/** Request options that set the server's clock for that request. */
export function atServerTime(timeMs: number | undefined): AxiosRequestConfig {
  return { headers: { [SIMULATED_TIME_HEADER]: timeMs } };
}
