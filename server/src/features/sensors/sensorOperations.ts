import { z } from 'zod';
import { defineUserOperation } from '../../http/userOperation.js';
import { provisionSensor, registerSensor } from './provisioning.js';
import { linkSensor, mountSensor, removeSensor, unlinkSensor } from './sensorLinks.js';
import { getSensor, listSensors } from './sensorQueries.js';
import {
  sensorLinkSchema,
  sensorProvisioningSchema,
  sensorRegistrationSchema,
  sensorSchema,
  serialParamsSchema,
} from './sensorSchemas.js';

export const sensorOperations = [
  defineUserOperation({
    operationId: 'listSensors',
    method: 'get',
    path: '/sensors',
    summary: 'List the paired and unpaired sensors',
    response: z.array(sensorSchema),
    handle: ({ db, user, now }) => listSensors(db, user.orgId, now),
  }),

  defineUserOperation({
    operationId: 'getSensor',
    method: 'get',
    path: '/sensors/{id}',
    summary: 'Get a sensor by its serial',
    params: serialParamsSchema,
    response: sensorSchema,
    handle: ({ db, user, params, now }) => getSensor(db, { orgId: user.orgId, id: params.id }, now),
  }),

  defineUserOperation({
    operationId: 'registerSensor',
    method: 'post',
    path: '/sensors',
    summary: 'Register a serial, or return its existing registration',
    body: sensorRegistrationSchema,
    response: sensorSchema,
    errors: ['sensor_owned_elsewhere'],
    async handle({ db, user, body, now }) {
      const sensor = { orgId: user.orgId, id: body.serial };
      await registerSensor(db, sensor);
      return getSensor(db, sensor, now);
    },
  }),

  defineUserOperation({
    operationId: 'provisionSensor',
    method: 'post',
    path: '/sensors/{id}/provision',
    summary: "Issue a new sensor key, with the credentials of the sensor's setup network",
    params: serialParamsSchema,
    response: sensorProvisioningSchema,
    hasSecretResponse: true,
    errors: ['sensor_owned_elsewhere'],
    handle: ({ db, user, params, config }) =>
      provisionSensor(db, { orgId: user.orgId, id: params.id }, config),
  }),

  defineUserOperation({
    operationId: 'linkSensor',
    method: 'post',
    path: '/sensors/{id}/link',
    summary: 'Link a sensor to a motor',
    params: serialParamsSchema,
    body: sensorLinkSchema,
    response: sensorSchema,
    errors: ['motor_already_linked'],
    async handle({ db, user, params, body, now }) {
      const sensor = { orgId: user.orgId, id: params.id };
      await linkSensor(db, sensor, body, now);
      return getSensor(db, sensor, now);
    },
  }),

  defineUserOperation({
    operationId: 'unlinkSensor',
    method: 'post',
    path: '/sensors/{id}/unlink',
    summary: 'Unpair a sensor from its motor',
    params: serialParamsSchema,
    response: sensorSchema,
    async handle({ db, user, params, now }) {
      const sensor = { orgId: user.orgId, id: params.id };
      await unlinkSensor(db, sensor, now);
      return getSensor(db, sensor, now);
    },
  }),

  defineUserOperation({
    operationId: 'mountSensor',
    method: 'post',
    path: '/sensors/{id}/mount',
    summary: 'Confirm that a sensor is attached to its motor, and start learning',
    params: serialParamsSchema,
    response: sensorSchema,
    errors: ['sensor_not_linked'],
    async handle({ db, user, params, now }) {
      const sensor = { orgId: user.orgId, id: params.id };
      await mountSensor(db, sensor, user.id, now);
      return getSensor(db, sensor, now);
    },
  }),

  defineUserOperation({
    operationId: 'removeSensor',
    method: 'delete',
    path: '/sensors/{id}',
    summary: 'Remove a sensor and release its serial',
    params: serialParamsSchema,
    handle: ({ db, user, params, now }) =>
      removeSensor(db, { orgId: user.orgId, id: params.id }, now),
  }),
];
