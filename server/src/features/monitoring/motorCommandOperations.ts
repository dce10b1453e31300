import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { idParamsSchema } from '../../http/commonSchemas.js';
import { defineUserOperation } from '../../http/userOperation.js';
import { modeChangeEventSchema } from '../health/conditionSchemas.js';
import { getModeChange } from '../health/modeChangeQueries.js';
import { closeModeChange } from '../health/modeChangeRules.js';
import { beginRelearning } from '../learning/learningRules.js';
import { getMotorDetail } from '../motors/motorQueries.js';
import { motorDetailSchema } from '../motors/motorSchemas.js';
import { beginRepair, endRepair } from '../repair/repairRules.js';
import { applyTransition } from './applyTransition.js';
import { lockMotor } from './monitoredMotorQueries.js';

export const motorCommandOperations = [
  defineUserOperation({
    operationId: 'setRepairMode',
    method: 'post',
    path: '/motors/{id}/repair',
    summary: 'Enter or exit repair mode; repeating the request changes nothing',
    params: idParamsSchema,
    body: z.object({ enabled: z.boolean() }).meta({ id: 'RepairModeUpdate' }),
    response: motorDetailSchema,
    errors: ['sensor_not_mounted'],
    async handle({ db, user, params, body, now }) {
      const motor = await lockMotor(db, user.orgId, params.id);
      if (body.enabled && motor.state.learningStage === 'none') {
        throw new ApiError('sensor_not_mounted', `Motor ${motor.id} has no mounted sensor`);
      }
      const transition = body.enabled ? beginRepair(motor.state, now) : endRepair(motor.state, now);
      await applyTransition(db, motor, transition, now);
      return getMotorDetail(db, user.orgId, motor.id, now);
    },
  }),
  defineUserOperation({
    operationId: 'startRelearning',
    method: 'post',
    path: '/motors/{id}/relearn',
    summary: "Extend a Fully Predictive motor's model with new operating modes",
    params: idParamsSchema,
    response: motorDetailSchema,
    errors: ['motor_in_repair', 'not_fully_predictive'],
    async handle({ db, user, params, now }) {
      const motor = await lockMotor(db, user.orgId, params.id);
      const { repairStartedAt, learningStage } = motor.state;
      if (repairStartedAt) {
        throw new ApiError('motor_in_repair', `Motor ${motor.id} is in repair mode`);
      }
      if (learningStage !== 'full') {
        throw new ApiError(
          'not_fully_predictive',
          `learningStage of motor ${motor.id} must be full, is ${learningStage}`,
        );
      }
      await applyTransition(db, motor, beginRelearning(motor.state, now), now);
      return getMotorDetail(db, user.orgId, motor.id, now);
    },
  }),
  defineUserOperation({
    operationId: 'ignoreModeChange',
    method: 'post',
    path: '/events/{id}/ignore',
    summary: 'Ignore a mode-change event; a closed event is returned unchanged',
    params: idParamsSchema,
    response: modeChangeEventSchema,
    async handle({ db, user, params, now }) {
      const { motorId } = await getModeChange(db, user.orgId, params.id);
      const motor = await lockMotor(db, user.orgId, motorId);
      // Read again under the lock: a colleague may have closed the event in the meantime.
      const event = await getModeChange(db, user.orgId, params.id);
      if (event.state !== 'open') {
        return event;
      }
      await applyTransition(db, motor, closeModeChange(motor.state, 'ignored'), now);
      return { ...event, state: 'ignored' as const };
    },
  }),
];
