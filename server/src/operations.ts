import { accountOperations } from './features/account/accountOperations.js';
import { alertOperations } from './features/alerts/alertOperations.js';
import { authOperations } from './features/auth/authOperations.js';
import { captureOperations } from './features/captures/captureOperations.js';
import { hierarchyOperations } from './features/hierarchy/hierarchyOperations.js';
import { motorCommandOperations } from './features/monitoring/motorCommandOperations.js';
import { motorOperations } from './features/motors/motorOperations.js';
import { notificationOperations } from './features/notifications/notificationOperations.js';
import { readingOperations } from './features/readings/readingOperations.js';
import { reportOperations } from './features/reports/reportOperations.js';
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
  ...motorCommandOperations,
  ...readingOperations,
  ...captureOperations,
  ...alertOperations,
  ...notificationOperations,
  ...reportOperations,
];
