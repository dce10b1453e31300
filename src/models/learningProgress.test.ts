import { buildMotor, getTimestamp, NOW_MS } from '../../test/builders/motors';
import { getLearningProgress } from './learningProgress';
import { MS_PER_DAY, MS_PER_HOUR } from './time';

const QUICK_MOTOR = buildMotor({
  status: 'learning',
  learningStage: 'quick',
  stageStartedAt: getTimestamp(-6 * MS_PER_HOUR),
  stageEtaAt: getTimestamp(18 * MS_PER_HOUR),
});

describe('getLearningProgress', () => {
  it('returns null for a motor without a mounted sensor', () => {
    expect(getLearningProgress(buildMotor({ learningStage: 'none' }), NOW_MS)).toBeNull();
  });

  it('counts down to stageEtaAt', () => {
    expect(getLearningProgress(QUICK_MOTOR, NOW_MS)?.timeLeftMs).toBe(18 * MS_PER_HOUR);
  });

  it('stops at zero after stageEtaAt', () => {
    expect(getLearningProgress(QUICK_MOTOR, NOW_MS + 2 * MS_PER_DAY)?.timeLeftMs).toBe(0);
  });

  it('fills the current step by the elapsed part of its duration', () => {
    expect(getLearningProgress(QUICK_MOTOR, NOW_MS)?.steps[0]?.completedFraction).toBe(0.25);
  });

  it('estimates the start of alerts 14 days after Quick Learning ends', () => {
    expect(getLearningProgress(QUICK_MOTOR, NOW_MS)?.alertsStartMs).toBe(
      NOW_MS + 18 * MS_PER_HOUR + 14 * MS_PER_DAY,
    );
  });

  it('orders the steps as done, current and upcoming during Predictive Learning', () => {
    const motor = buildMotor({ learningStage: 'predictive', stageEtaAt: getTimestamp(MS_PER_DAY) });

    const states = getLearningProgress(motor, NOW_MS)?.steps.map((step) => step.state);

    expect(states).toEqual(['done', 'current', 'upcoming']);
  });

  it('fills every step of a Fully Predictive motor', () => {
    const steps = getLearningProgress(buildMotor(), NOW_MS)?.steps;

    expect(steps?.map((step) => step.completedFraction)).toEqual([1, 1, 1]);
  });

  it('freezes the countdown during a repair', () => {
    const motor = { ...QUICK_MOTOR, repairStartedAt: getTimestamp(0) };

    expect(getLearningProgress(motor, NOW_MS + 3 * MS_PER_DAY)).toMatchObject({
      isPaused: true,
      timeLeftMs: 18 * MS_PER_HOUR,
    });
  });
});
