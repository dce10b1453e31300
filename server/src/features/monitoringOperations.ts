import { alertOperations } from './alerts/alertOperations.js';
import { captureOperations } from './captures/captureOperations.js';
import { motorCommandOperations } from './monitoring/motorCommandOperations.js';
import { notificationOperations } from './notifications/notificationOperations.js';
import { readingOperations } from './readings/readingOperations.js';
import { reportOperations } from './reports/reportOperations.js';

export const monitoringOperations = [
  ...motorCommandOperations,
  ...readingOperations,
  ...captureOperations,
  ...alertOperations,
  ...notificationOperations,
  ...reportOperations,
];
