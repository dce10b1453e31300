import { defineBearerAuthentication, defineOperation } from '../../http/operation.js';
import { hashSecret } from '../../secrets.js';
import { ingestReport } from './ingestReport.js';
import { findReportingSensor } from './reportQueries.js';
import { MAX_REPORT_BYTES, sensorReportResultSchema, sensorReportSchema } from './reportSchemas.js';

export const reportOperations = [
  defineOperation({
    operationId: 'submitSensorReport',
    method: 'post',
    path: '/sensor-reports',
    summary: "Store and evaluate a sensor's measurements",
    authentication: defineBearerAuthentication('sensorKey', (key, services) =>
      findReportingSensor(services, hashSecret(key)),
    ),
    body: sensorReportSchema,
    bodyLimitBytes: MAX_REPORT_BYTES,
    response: sensorReportResultSchema,
    errors: ['sensor_owned_elsewhere'],
    handle: ({ principal: sensor, body: report, services }) =>
      ingestReport(services, { sensor, report, now: services.clock.now() }),
  }),
];
