import { milliseconds, subMilliseconds } from 'date-fns';
import { z } from 'zod';
import { idParamsSchema } from '../../http/commonSchemas.js';
import { defineUserOperation } from '../../http/userOperation.js';
import { selectAlerts } from '../alerts/alertQueries.js';
import { getMonitoredMotor } from '../monitoring/monitoredMotorQueries.js';
import { listRepairPeriods } from '../repair/repairQueries.js';
import { listReadings } from './readingQueries.js';
import { motorTimelineSchema, rangeQuerySchema, readingSchema } from './readingSchemas.js';

/** A day is 24 hours here, whatever the server's time zone. */
function getRangeStart(now: Date, days: number): Date {
  return subMilliseconds(now, milliseconds({ days }));
}

export const readingOperations = [
  defineUserOperation({
    operationId: 'listReadings',
    method: 'get',
    path: '/motors/{id}/readings',
    summary: "List a motor's readings of the last days, oldest first",
    params: idParamsSchema,
    query: rangeQuerySchema,
    response: z.array(readingSchema),
    async handle({ db, user, params, query, now }) {
      const motor = await getMonitoredMotor(db, user.orgId, params.id);
      return listReadings(db, motor, getRangeStart(now, query.days));
    },
  }),
  defineUserOperation({
    operationId: 'getMotorTimeline',
    method: 'get',
    path: '/motors/{id}/timeline',
    summary: "Get a motor's alerts and repair periods of the last days",
    params: idParamsSchema,
    query: rangeQuerySchema,
    response: motorTimelineSchema,
    async handle({ db, user, params, query, now }) {
      const motor = await getMonitoredMotor(db, user.orgId, params.id);
      const from = getRangeStart(now, query.days);
      const alerts = await selectAlerts(db)
        .where('alerts.motorId', '=', motor.id)
        .where('alerts.createdAt', '>=', from)
        .execute();
      return { from, to: now, alerts, repairPeriods: await listRepairPeriods(db, motor.id, from) };
    },
  }),
];
