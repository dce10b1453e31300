import { z } from 'zod';
import { idParamsSchema } from '../../http/commonSchemas.js';
import { defineUserOperation } from '../../http/userOperation.js';
import { getMotorDetail, listMotors } from './motorQueries.js';
import {
  motorCreateSchema,
  motorDetailSchema,
  motorSchema,
  motorUpdateSchema,
} from './motorSchemas.js';
import { createMotor, deleteMotor, updateMotor } from './motorWrites.js';

export const motorOperations = [
  defineUserOperation({
    operationId: 'listMotors',
    method: 'get',
    path: '/motors',
    summary: 'List the motors, each with its sensor and latest reading',
    response: z.array(motorSchema),
    handle: ({ db, user, now }) => listMotors(db, user.orgId, now),
  }),

  defineUserOperation({
    operationId: 'getMotor',
    method: 'get',
    path: '/motors/{id}',
    summary: 'Get a motor with its baselines, thresholds and recent alerts',
    params: idParamsSchema,
    response: motorDetailSchema,
    handle: ({ db, user, params, now }) => getMotorDetail(db, user.orgId, params.id, now),
  }),

  defineUserOperation({
    operationId: 'createMotor',
    method: 'post',
    path: '/motors',
    summary: 'Create a motor',
    body: motorCreateSchema,
    response: motorDetailSchema,
    errors: ['not_found', 'parent_mismatch'],
    async handle({ db, user, body, now }) {
      const id = await createMotor(db, user.orgId, body, now);
      return getMotorDetail(db, user.orgId, id, now);
    },
  }),

  defineUserOperation({
    operationId: 'updateMotor',
    method: 'patch',
    path: '/motors/{id}',
    summary: 'Change the given fields of a motor',
    params: idParamsSchema,
    body: motorUpdateSchema,
    response: motorDetailSchema,
    errors: ['parent_mismatch'],
    async handle({ db, user, params, body, now }) {
      await updateMotor(db, user.orgId, params.id, body, now);
      return getMotorDetail(db, user.orgId, params.id, now);
    },
  }),

  defineUserOperation({
    operationId: 'deleteMotor',
    method: 'delete',
    path: '/motors/{id}',
    summary: 'Delete a motor with its history, and unpair its sensor',
    params: idParamsSchema,
    handle: ({ db, user, params, now }) => deleteMotor(db, user.orgId, params.id, now),
  }),
];
