import cors from 'cors';
import express, { Router } from 'express';
import { parseConfig } from '../../server/src/config';
import { createPool } from '../../server/src/database/database';
import { migrateDatabase } from '../../server/src/database/migrate';
import { deriveSetupNetwork } from '../../server/src/features/sensors/setupNetwork';
import { createApp } from '../../server/src/http/app';
import { startWorker } from '../../server/src/jobs/worker';
import { createLogger } from '../../server/src/logger';
import { createSmtpMailer } from '../../server/src/mail/mailer';
import { createServices, type Services } from '../../server/src/services';
import { createHttpClient } from '../control/controlClient';
import { createControlRoutes } from '../control/controlRoutes';
import type { BackendAddresses } from '../control/controlTypes';
import { discardPartialSeed, isSeeded, seedDevelopmentData } from '../seed/developmentSeed';
import { createPhoneRoutes } from '../simulator/phoneRoutes';
import type { RecordedCapture, SensorReportResult } from '../simulator/protocol';
import { openSensorStore } from '../simulator/sensorStore';
import { Simulator } from '../simulator/Simulator';
import type { BackendContext } from './backendContext';
import { listenOnLoopback } from './loopback';
import { startMailInbox } from './mailInbox';
import { createMountObserver } from './mountObserver';
import { applySimulatedTime, atServerTime, simulatedClock } from './simulatedClock';

const DEVELOPMENT_SETTINGS = {
  JWT_SECRET: 'development-only-secret-for-access-tokens',
  SETUP_NETWORK_SECRET: 'development-only-secret-for-setup-networks',
  MAIL_FROM: 'Rotorvia <no-reply@rotorvia.example>',
  DATABASE_POOL_SIZE: '6',
  LOG_LEVEL: 'error',
};

/** Only the preview needs CORS. Other sites must not reach the control API through a browser. */
const allowLocalPages = cors({
  origin: /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/,
  exposedHeaders: ['ETag', 'Retry-After'],
  maxAge: 600,
});

interface BackendOptions {
  /** The database must exist. It is migrated here. */
  databaseUrl: string;
  /** 0 takes an ephemeral port. */
  ports: { api: number; control: number; inbox: number };
  /** Loads the development seed, unless the database has it already. */
  shouldSeed?: boolean;
  recordedCapture?: RecordedCapture;
}

interface Backend {
  addresses: BackendAddresses;
  stop(): Promise<void>;
}

async function createSimulator(
  { pool, config }: Services,
  recordedCapture?: RecordedCapture,
): Promise<Simulator> {
  return new Simulator({
    ...(await openSensorStore(pool)),
    recordedCapture,
    getSetupNetwork: (serial) => deriveSetupNetwork(serial, config.setupNetworkSecret),
    async postReport(sensorKey, report, serverTimeMs) {
      const http = createHttpClient(config.publicUrl, sensorKey);
      const options = atServerTime(serverTimeMs);
      return (await http.post<SensorReportResult>('/sensor-reports', report, options)).data;
    },
  });
}

/** Runs the real server, the sensor simulator, the mail inbox and the control API on loopback. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, ports } = options;
  const api = await listenOnLoopback(ports.api);
  const control = await listenOnLoopback(ports.control);
  const inbox = await startMailInbox(ports.inbox);

  const config = parseConfig({
    ...DEVELOPMENT_SETTINGS,
    ...process.env,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: api.url,
    SMTP_URL: inbox.smtpUrl,
  });
  const logger = createLogger(config.logLevel, process.stderr);
  const pool = createPool(databaseUrl, config.databasePoolSize, logger);
  await migrateDatabase(pool);
  const isSeedDue = options.shouldSeed && !(await isSeeded(pool));
  if (isSeedDue) await discardPartialSeed(pool);

  const mailer = createSmtpMailer(config);
  const services = createServices({ config, pool, clock: simulatedClock, mailer, logger });
  const simulator = await createSimulator(services, options.recordedCapture);
  const context: BackendContext = { ...services, apiUrl: api.url, inbox, simulator };

  const apiRoutes = Router().use(
    applySimulatedTime,
    createMountObserver(context),
    createApp(services),
  );
  api.server.on('request', express().use(allowLocalPages, apiRoutes));
  control.server.on(
    'request',
    express()
      .use(allowLocalPages)
      .use('/phones', createPhoneRoutes(simulator, apiRoutes))
      .use(createControlRoutes(context)),
  );

  if (isSeedDue) {
    console.log('Seeding the development database…');
    await seedDevelopmentData(context);
  }
  // Sensors catch up before the worker starts, or its offline check would blame them for the pause.
  await simulator.runDueTasks();
  const stopSimulator = simulator.startLoop();
  const worker = startWorker(services);

  return {
    addresses: { apiUrl: api.url, controlUrl: control.url, inboxUrl: inbox.url, databaseUrl },
    async stop() {
      await stopSimulator();
      await Promise.all([services.pushListener.close(), worker.stop()]);
      await Promise.all([api.close(), control.close(), inbox.stop()]);
      await pool.end();
    },
  };
}
