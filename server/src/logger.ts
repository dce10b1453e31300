import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

// pg attaches row values and its client, with the connection password, to errors.
const REDACTED_PATHS = ['err.detail', 'err.where', 'err.client', 'err.body'];

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, redact: { paths: REDACTED_PATHS, remove: true } }, destination);
}
