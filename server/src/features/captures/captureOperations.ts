import { idParamsSchema } from '../../http/commonSchemas.js';
import { defineUserOperation } from '../../http/userOperation.js';
import { getMonitoredMotor } from '../monitoring/monitoredMotorQueries.js';
import { getLatestCapture } from './captureQueries.js';
import { captureSchema } from './captureSchemas.js';

export const captureOperations = [
  defineUserOperation({
    operationId: 'getLatestCapture',
    method: 'get',
    path: '/motors/{id}/captures/latest',
    summary: "Get a motor's latest waveform, with its spectrum",
    params: idParamsSchema,
    response: captureSchema,
    errors: ['no_capture'],
    async handle({ db, user, params }) {
      const motor = await getMonitoredMotor(db, user.orgId, params.id);
      return getLatestCapture(db, motor.id);
    },
  }),
];
