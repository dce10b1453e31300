import type { Database } from '../../database/database.js';
import { selectAlerts } from '../alerts/alertQueries.js';
import { getLearningWaitReason } from '../learning/learningRules.js';
import { MIN_RUNNING_RPM, type OperatingPoint } from '../learning/operatingModes.js';
import { getMonitoredMotor } from '../monitoring/monitoredMotorQueries.js';
import type { MotorCondition } from './conditionSchemas.js';
import { findVibrationLimits } from './healthBands.js';
import { findOpenModeChange } from './modeChangeQueries.js';

const RECENT_ALERT_COUNT = 5;

interface MotorSummary {
  id: string;
  orgId: string;
  latestReading: (OperatingPoint & { running: boolean }) | null;
  sensor: { online: boolean } | null;
}

async function findLatestRunningPoint(db: Database, { id, latestReading }: MotorSummary) {
  if (!latestReading || latestReading.running) {
    return latestReading;
  }
  return db
    .selectFrom('readings')
    .select(['rpm', 'loadPct'])
    .where('motorId', '=', id)
    .where('rpm', '>=', MIN_RUNNING_RPM)
    .orderBy('takenAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function getMotorCondition(
  db: Database,
  motor: MotorSummary,
  now: Date,
): Promise<MotorCondition> {
  const { state } = await getMonitoredMotor(db, motor.orgId, motor.id);
  const runningPoint = await findLatestRunningPoint(db, motor);
  const limits = runningPoint && findVibrationLimits(state.modes, runningPoint);
  const activity = {
    isSensorOnline: motor.sensor?.online ?? false,
    isMotorStopped: motor.latestReading?.running === false,
  };
  return {
    baselineMmS: limits?.baselineMmS ?? null,
    thresholds: limits ? { warningMmS: limits.warningMmS, faultMmS: limits.faultMmS } : null,
    modes: state.modes.map(({ rpm, loadPct, baselineMmS }) => ({ rpm, loadPct, baselineMmS })),
    openModeChangeEvent: state.hasOpenModeChange ? await findOpenModeChange(db, motor.id) : null,
    learningWaitReason: getLearningWaitReason(state, activity, now),
    recentAlerts: await selectAlerts(db)
      .where('alerts.motorId', '=', motor.id)
      .limit(RECENT_ALERT_COUNT)
      .execute(),
  };
}
