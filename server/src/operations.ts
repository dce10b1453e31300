import { accountOperations } from './features/account/accountOperations.js';
import { authOperations } from './features/auth/authOperations.js';
import { hierarchyOperations } from './features/hierarchy/hierarchyOperations.js';
import { monitoringOperations } from './features/monitoringOperations.js';
import { motorOperations } from './features/motors/motorOperations.js';
import { sensorOperations } from './features/sensors/sensorOperations.js';
import { statusOperations } from './features/status/statusOperations.js';
import type { Operation } from './http/operation.js';

/** Every API route. The router and the OpenAPI file are both built from this list. */
export const operations: Operation[] = [
  ...statusOperations,
  ...authOperations,
  ...accountOperations,
  ...hierarchyOperations,
  ...motorOperations,
  ...sensorOperations,
  ...monitoringOperations,
];
