import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { syncRequested } from '../../src/stores/connectivity/connectivitySlice';
import { selectFailedWrites, selectPendingWrites } from '../../src/stores/writeQueue/selectors';
import { submitWrite } from '../../src/stores/writeQueue/submitWrite';
import { submitMotorCreation, submitMotorUpdate, submitPlantCreation } from '../builders/writes';
import { startStoreBehindProxy, startSyncingStore } from '../support/syncingStore';

const WRITE_COUNT = 200;
const TEST_TIMEOUT_MS = 300_000;

const stepArbitrary = fc.record({
  kind: fc.constantFrom('createMotor', 'updateMotor', 'deleteMotor', 'createPlant'),
  targetIndex: fc.nat(),
  isFollowedByRestart: fc.oneof({ arbitrary: fc.constant(false), weight: 19 }, fc.constant(true)),
});

const faultArbitrary = fc.oneof(
  { arbitrary: fc.constant(undefined), weight: 2 },
  fc.constantFrom('drop_request', 'lose_response', 'expire_token', {
    status: 503,
    body: { code: 'service_unavailable' },
  }),
);

/** Returns the write for `step`, and applies it to `model`, the expected server state. */
function buildWrite(step, stepIndex, model) {
  const motorIds = [...model.motors.keys()];
  const motorId = motorIds[step.targetIndex % motorIds.length];
  if (step.kind === 'createPlant') {
    model.plantNames.push(`Plant ${stepIndex}`);
    return submitPlantCreation(createUuid(), `Plant ${stepIndex}`);
  }
  if (step.kind === 'createMotor' || motorId === undefined) {
    const id = createUuid();
    model.motors.set(id, `Motor ${stepIndex}`);
    return submitMotorCreation(`Motor ${stepIndex}`, { id });
  }
  if (step.kind === 'updateMotor') {
    model.motors.set(motorId, `Renamed ${stepIndex}`);
    return submitMotorUpdate(motorId, { name: `Renamed ${stepIndex}` });
  }
  model.motors.delete(motorId);
  return submitWrite({ operation: 'deleteMotor', args: { id: motorId } });
}

async function runScenario(steps, faults) {
  const { organisation, proxy, phone, app: firstApp } = await startStoreBehindProxy();
  const model = { motors: new Map(), plantNames: [] };
  const submittedKeys = [];
  let app = firstApp;
  let previousRoute;
  proxy.setFaultChooser(({ route }) => {
    const fault = faults.next().value;
    // A token that has just been refreshed has not expired.
    const isImpossible =
      fault === 'expire_token' &&
      (previousRoute === 'POST /auth/refresh' || route === 'POST /auth/refresh');
    previousRoute = route;
    return isImpossible ? undefined : fault;
  });

  for (const [stepIndex, step] of steps.entries()) {
    await app.dispatch(buildWrite(step, stepIndex, model));
    submittedKeys.push(selectPendingWrites(app.getState()).at(-1).id);
    if (step.isFollowedByRestart) {
      app.kill();
      app = await startSyncingStore(phone);
    }
  }
  await waitFor(
    () => {
      // Each request skips the backoff, as a reconnection does.
      app.dispatch(syncRequested());
      expect(selectPendingWrites(app.getState())).toHaveLength(0);
    },
    { interval: 10, timeout: TEST_TIMEOUT_MS },
  );

  const acceptedKeys = proxy.requests
    .filter(({ idempotencyKey, serverStatus }) => idempotencyKey && serverStatus < 300)
    .map(({ idempotencyKey }) => idempotencyKey);
  const { data: motors } = await organisation.api.get('/motors');
  const { data: plants } = await organisation.api.get('/hierarchy');
  return {
    expected: {
      ...model,
      plantNames: model.plantNames.sort(),
      keys: submittedKeys,
      failedWrites: [],
    },
    actual: {
      motors: new Map(motors.map((motor) => [motor.id, motor.name])),
      plantNames: plants.map((plant) => plant.name).sort(),
      keys: [...new Set(acceptedKeys)],
      // A repeated creation or deletion that was applied again would be refused.
      failedWrites: selectFailedWrites(app.getState()),
    },
  };
}

it(
  'applies 200 mixed writes exactly once and in order, through faults and restarts',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: WRITE_COUNT, maxLength: WRITE_COUNT }),
        fc.infiniteStream(faultArbitrary),
        async (steps, faults) => {
          const { actual, expected } = await runScenario(steps, faults);
          expect(actual).toEqual(expected);
        },
      ),
      { seed: 20_270_111, numRuns: 2, endOnFailure: true, unbiased: true },
    ),
  TEST_TIMEOUT_MS,
);
