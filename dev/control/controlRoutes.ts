import express, { Router, type ErrorRequestHandler } from 'express';
import { z, ZodError } from 'zod';
import { revokeUserSessions } from '../../server/src/features/auth/sessions';
import type { BackendContext } from '../backend/backendContext';
import { createSeededOrganisation } from '../seed/developmentSeed';
import { createOrganisationFromFixture } from '../seed/organisationFixtures';
import type { SensorDevice } from '../simulator/SensorDevice';
import {
  MOTOR_ACTIONS,
  SENSOR_FAILURES,
  type MotorAction,
  type SensorFailure,
} from './controlTypes';
import { organisationFixtureSchema, reportOverridesSchema } from './fixtureSchema';
import { runMotorAction } from './motorActions';
import { getOverview } from './overview';

const MAX_BODY_SIZE = '20mb';

const failureSchema = z.enum(Object.keys(SENSOR_FAILURES) as SensorFailure[]);
const newSensorSchema = z.object({ serial: z.string(), failure: failureSchema }).partial();
const failureUpdateSchema = z.object({ failure: failureSchema.nullable() });
const actionSchema = z.object({ action: z.enum(Object.keys(MOTOR_ACTIONS) as MotorAction[]) });
const emailSchema = z.object({ email: z.string() });

const sendErrorMessage: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (!(error instanceof Error)) return next(error);
  const message = error instanceof ZodError ? z.prettifyError(error) : error.message;
  response.status(400).json(message);
};

/** The routes behind controlClient.ts. */
export function createControlRoutes(context: BackendContext): Router {
  const { db, inbox, simulator } = context;
  const router = Router().use(express.json({ limit: MAX_BODY_SIZE }));

  async function getMountedDevice(motorId: string): Promise<SensorDevice> {
    const sensor = await db
      .selectFrom('sensors')
      .select('id')
      .where('motorId', '=', motorId)
      .executeTakeFirstOrThrow(() => new Error(`Motor ${motorId} has no sensor`));
    return simulator.getDevice(sensor.id);
  }

  router.get('/overview', async (_request, response) => {
    response.json(await getOverview(context));
  });

  router.post('/organisations', async (request, response) => {
    const fixture = organisationFixtureSchema.parse(request.body);
    response.json(await createOrganisationFromFixture(context, fixture));
  });

  router.post('/seeded-organisations', async (request, response) => {
    const { user } = organisationFixtureSchema.parse(request.body);
    response.json(await createSeededOrganisation(context, { user }));
  });

  router.post('/expired-sign-ins', async (request, response) => {
    const { email } = emailSchema.parse(request.body);
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow(() => new Error(`No user has the email ${email}`));
    await revokeUserSessions(db, user.id);
    response.status(204).end();
  });

  router.post('/sensors', async (request, response) => {
    const { serial, failure } = newSensorSchema.parse(request.body);
    response.json(simulator.describeDevice(await simulator.createDevice(serial, failure)));
  });

  router.get('/sensors/:serial', (request, response) => {
    response.json(simulator.describeDevice(simulator.getDevice(request.params.serial)));
  });

  router.post('/sensors/:serial/failure', async (request, response) => {
    const { failure } = failureUpdateSchema.parse(request.body);
    const device = simulator.getDevice(request.params.serial);
    await device.update(() => {
      device.state.failure = failure;
    });
    response.status(204).end();
  });

  router.post('/motors/:motorId/actions', async (request, response) => {
    const { action } = actionSchema.parse(request.body);
    await runMotorAction(context, await getMountedDevice(request.params.motorId), action);
    response.status(204).end();
  });

  router.post('/motors/:motorId/reports', async (request, response) => {
    const { batteryPct, readings, capture } = reportOverridesSchema.parse(request.body);
    const device = await getMountedDevice(request.params.motorId);
    const result = await device.update(() => {
      device.state.batteryPct = batteryPct ?? device.state.batteryPct;
      const mergedReadings = device
        .takeCurrentReadings(readings.length)
        .map((reading, index) => ({ ...reading, ...readings[index] }));
      const takenAt = new Date().toISOString();
      return device.sendReport(mergedReadings, capture && { ...capture, takenAt });
    });
    response.json(result);
  });

  router.get('/mail', async (request, response) => {
    response.json(await inbox.listMail(emailSchema.parse(request.query).email));
  });

  return router.use(sendErrorMessage);
}
