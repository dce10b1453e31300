import { runInTransaction } from '../../database/database.js';
import { defineBearerAuthentication, defineOperation } from '../../http/operation.js';
import { hashSecret } from '../../secrets.js';
import { ingestReport, type ReportingSensor } from './ingestReport.js';
import { MAX_REPORT_BYTES, sensorReportResultSchema, sensorReportSchema } from './reportSchemas.js';

const sensorAuthentication = defineBearerAuthentication<ReportingSensor>(
  'sensorKey',
  async (key, { db }) => {
    const presentedKeyHash = hashSecret(key);
    const sensor = await db
      .selectFrom('sensors')
      .select(['orgId', 'id'])
      .where((eb) => eb.or({ keyHash: presentedKeyHash, pendingKeyHash: presentedKeyHash }))
      .executeTakeFirst();
    return sensor && { ...sensor, presentedKeyHash };
  },
);

export const reportOperations = [
  defineOperation({
    operationId: 'submitSensorReport',
    method: 'post',
    path: '/sensor-reports',
    summary: "Store and evaluate a sensor's measurements",
    authentication: sensorAuthentication,
    body: sensorReportSchema,
    bodyLimitBytes: MAX_REPORT_BYTES,
    response: sensorReportResultSchema,
    errors: ['sensor_owned_elsewhere'],
    handle: ({ principal: sensor, body, services: { db, clock } }) =>
      runInTransaction(db, (transaction) => ingestReport(transaction, sensor, body, clock.now())),
  }),
];
