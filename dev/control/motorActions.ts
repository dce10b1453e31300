import { raiseOfflineAlerts } from '../../server/src/features/health/offlineCheck';
import { STAGE_REQUIREMENTS } from '../../server/src/features/learning/learningRules';
import type { BackendContext } from '../backend/backendContext';
import { shiftHistoryBack } from '../backend/timeShift';
import { getOperatingMode, getWearFactor, type MotorProfile } from '../simulator/motorModel';
import { takeReadingsUntil } from '../simulator/sampling';
import type { SensorDevice } from '../simulator/SensorDevice';
import type { MotorAction } from './controlTypes';

/** The server needs this many consecutive readings to lower a status or detect a mode change. */
const CONFIRMING_READING_COUNT = 3;
const WARNING_THRESHOLD_FACTOR = 1.5;
const WARNING_WEAR_FACTOR = 1.75;
const FAULT_WEAR_FACTOR = 2.85;
/** The server allows two intervals and a few minutes. */
const SILENT_INTERVAL_COUNT = 3;

type ActionHandler = (device: SensorDevice, context: BackendContext) => Promise<void>;

function startIfStopped(profile: MotorProfile, atMs: number): void {
  if (getOperatingMode(profile, atMs) === 'stopped')
    profile.modeOverrides = [{ atMs, mode: 'usual' }];
}

const degradeMotor: ActionHandler = async (device) => {
  const { profile } = device.getAttachment();
  const atMs = Date.now();
  const isHealthy = getWearFactor(profile, atMs) < WARNING_THRESHOLD_FACTOR;
  profile.wearPoints = [{ atMs, factor: isHealthy ? WARNING_WEAR_FACTOR : FAULT_WEAR_FACTOR }];
  startIfStopped(profile, atMs);
  await device.reportCurrentReadings(1);
};

const recoverMotor: ActionHandler = async (device) => {
  const { profile } = device.getAttachment();
  profile.wearPoints = [];
  profile.modeOverrides = [{ atMs: Date.now(), mode: 'usual' }];
  await device.reportCurrentReadings(CONFIRMING_READING_COUNT);
  profile.modeOverrides = [];
};

const changeMode: ActionHandler = async (device) => {
  const { profile } = device.getAttachment();
  const atMs = Date.now();
  const mode = getOperatingMode(profile, atMs) === 'trimmed' ? 'overspeed' : 'trimmed';
  profile.modeOverrides = [{ atMs, mode }];
  await device.reportCurrentReadings(CONFIRMING_READING_COUNT);
};

const silenceSensor: ActionHandler = async (device, { db, pool }) => {
  await shiftHistoryBack(pool, device, SILENT_INTERVAL_COUNT * device.intervalMs);
  await raiseOfflineAlerts(db, new Date());
};

const advanceStage: ActionHandler = async (device, { db, pool }) => {
  const attachment = device.getAttachment();
  const { learningStage, stageEtaAt, stageReadingCount, repairStartedAt } = await db
    .selectFrom('motors')
    .select(['learningStage', 'stageEtaAt', 'stageReadingCount', 'repairStartedAt'])
    .where('id', '=', attachment.motorId)
    .executeTakeFirstOrThrow();
  if (learningStage === 'none' || learningStage === 'full' || !stageEtaAt || repairStartedAt) {
    throw new Error('Only a motor that is learning, and not in repair, has a next stage');
  }

  // The answer carries the current sample interval, which a repair may have changed.
  await device.sendReport([]);
  const missingReadingCount = STAGE_REQUIREMENTS[learningStage].readingCount - stageReadingCount;
  const remainingMs = stageEtaAt.getTime() - Date.now();
  const durationMs = Math.max(0, remainingMs, missingReadingCount * device.intervalMs);
  await shiftHistoryBack(pool, device, durationMs);
  startIfStopped(attachment.profile, attachment.lastReadingAtMs);
  await device.sendBacklog(takeReadingsUntil(attachment, Date.now(), device.intervalMs));
  await device.reportCurrentReadings(1);
};

const ACTION_HANDLERS: Record<MotorAction, ActionHandler> = {
  degrade: degradeMotor,
  recover: recoverMotor,
  change_mode: changeMode,
  go_silent: silenceSensor,
  advance_stage: advanceStage,
};

/** Changes the simulated motor, and lets the real server react to its sensor's reports. */
export function runMotorAction(context: BackendContext, device: SensorDevice, action: MotorAction) {
  return device.update(async () => {
    await ACTION_HANDLERS[action](device, context);
    device.state.isSilent = action === 'go_silent';
  });
}
