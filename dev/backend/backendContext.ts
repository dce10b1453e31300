import type { Pool } from 'pg';
import type { Config } from '../../server/src/config';
import type { Database } from '../../server/src/database/database';
import type { Simulator } from '../simulator/Simulator';
import type { MailInbox } from './mailInbox';

/** The running parts that the seed and the control API work with. */
export interface BackendContext {
  apiUrl: string;
  config: Config;
  db: Database;
  pool: Pool;
  inbox: MailInbox;
  simulator: Simulator;
}
