import { idParamsSchema } from '../../http/commonSchemas.js';
import { defineUserOperation } from '../../http/userOperation.js';
import { acknowledgeAlert, getAlertPage } from './alertQueries.js';
import { alertPageQuerySchema, alertPageSchema, alertSchema } from './alertSchemas.js';

export const alertOperations = [
  defineUserOperation({
    operationId: 'listAlerts',
    method: 'get',
    path: '/alerts',
    summary: "List the organisation's alerts, newest first",
    query: alertPageQuerySchema,
    response: alertPageSchema,
    handle: ({ db, user, query }) => getAlertPage(db, user.orgId, query),
  }),
  defineUserOperation({
    operationId: 'acknowledgeAlert',
    method: 'post',
    path: '/alerts/{id}/ack',
    summary: 'Acknowledge an alert; the first acknowledgement wins',
    params: idParamsSchema,
    response: alertSchema,
    handle: ({ db, user, params, now }) => acknowledgeAlert(db, user, params.id, now),
  }),
];
