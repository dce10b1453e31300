import type { ApiErrorBody } from '../../src/stores/api/generatedApi';

const body: ApiErrorBody = { code: 'internal_error', message: 'Injected by the test' };

/** The argument of `route.fulfill` that fails one route while the server stays reachable. */
export const INTERNAL_ERROR_RESPONSE = { status: 500, json: body };
