import closeWithGrace from 'close-with-grace';
import { systemClock } from '../clock.js';
import { parseConfig } from '../config.js';
import { createPool } from '../database/database.js';
import { assertDatabaseMigrated } from '../database/migrate.js';
import { createLogger } from '../logger.js';
import { createSmtpMailer } from '../mail/mailer.js';
import { startServer } from '../server.js';
import { createServices } from '../services.js';
import { runCommand } from './runCommand.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  await assertDatabaseMigrated(pool);

  const mailer = createSmtpMailer(config);
  const server = await startServer(
    createServices({ config, pool, clock: systemClock, mailer, logger }),
  );

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'fatal' : 'info']({ signal, err }, 'Server stopping');
    await server.stop();
    await pool.end();
  });
  logger.info({ host: config.host, port: server.port }, 'Server listening');
});
