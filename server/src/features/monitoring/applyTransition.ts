import type { Database } from '../../database/database.js';
import { insertAlert } from '../alerts/alertQueries.js';
import { insertModeChange, resolveOpenModeChange } from '../health/modeChangeQueries.js';
import { enqueuePushMessages } from '../notifications/pushQueue.js';
import { closeRepairPeriod, openRepairPeriod } from '../repair/repairQueries.js';
import { buildStateUpdate, type MonitoredMotor } from './monitoredMotorQueries.js';
import type { MonitoringEvent, Transition } from './monitoringState.js';

async function recordEvent(db: Database, motor: MonitoredMotor, event: MonitoringEvent, now: Date) {
  switch (event.type) {
    case 'alertRaised': {
      const alertId = await insertAlert(db, motor, event, now);
      return enqueuePushMessages(db, { motor, event, alertId }, now);
    }
    case 'repairStarted':
      await openRepairPeriod(db, motor.id, event.occurredAt);
      return enqueuePushMessages(db, { motor, event }, now);
    case 'repairEnded':
      await closeRepairPeriod(db, motor.id, event.occurredAt);
      return enqueuePushMessages(db, { motor, event }, now);
    case 'stageStarted':
    case 'relearningStarted':
      return enqueuePushMessages(db, { motor, event }, now);
    case 'modeChangeOpened':
      return insertModeChange(db, motor.id, event);
    case 'modeChangeClosed':
      return resolveOpenModeChange(db, motor.id, event.resolution);
  }
}

export async function recordEvents(
  db: Database,
  motor: MonitoredMotor,
  events: MonitoringEvent[],
  now: Date,
): Promise<void> {
  for (const event of events) {
    await recordEvent(db, motor, event, now);
  }
}

/** Stores the result of a rule. `db` must be the transaction that locked `motor`. */
export async function applyTransition(
  db: Database,
  motor: MonitoredMotor,
  transition: Transition,
  now: Date,
): Promise<void> {
  // A rule that changes nothing returns the same object. A write would still change `updatedAt`.
  if (transition.state === motor.state) {
    return;
  }
  await buildStateUpdate(db, motor, transition.state, now).execute();
  await recordEvents(db, motor, transition.events, now);
}
