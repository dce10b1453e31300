import { v4 as createUuid } from 'uuid';
import { api } from '../../src/stores/api/api';
import {
  setupNetworkJoined,
  setupNetworkLeft,
  syncRequested,
} from '../../src/stores/connectivity/connectivitySlice';
import { selectMotors } from '../../src/stores/motors/selectors';
import { selectFailedWrites, selectPendingWrites } from '../../src/stores/writeQueue/selectors';
import { submitMotorCreation, submitMotorUpdate, submitPlantCreation } from '../builders/writes';
import { startStoreBehindProxy, startSyncingStore } from '../support/syncingStore';

const PUMP_FIXTURE = { motors: [{ name: 'Pump', state: 'no_sensor' as const }] };

async function listServerMotorNames(organisation) {
  return (await organisation.api.get('/motors')).data.map((motor) => motor.name);
}

function listShownMotorNames(app) {
  return selectMotors(app.getState())?.map((motor) => motor.name);
}

describe('write queue', () => {
  it.each([
    ['a dropped request', 'drop_request'],
    ['a lost response', 'lose_response'],
    ['a 500', { status: 500, body: { code: 'internal_error' } }],
    ['a 503', { status: 503, body: { code: 'service_unavailable' } }],
    ['a 408', { status: 408, body: { code: 'malformed_request' } }],
    ['a 429', { status: 429, body: { code: 'rate_limited' } }],
    ['a 401', 'expire_token'],
    ["a captive portal's page", { status: 200, body: '<html>Accept the terms</html>' }],
    ["a proxy's 403", { status: 403, body: '<html>Blocked</html>' }],
  ])('applies a write once after %s', async (_description, fault) => {
    const { organisation, proxy, app } = await startStoreBehindProxy();
    proxy.injectFaults({ 'POST /motors': [fault] });

    await app.dispatch(submitMotorCreation('Pump'));
    await app.waitForEmptyQueue();

    expect(await listServerMotorNames(organisation)).toEqual(['Pump']);
  });

  it('drops a write that the server refuses, and keeps the reason', async () => {
    const { app } = await startStoreBehindProxy();

    await app.dispatch(submitMotorUpdate(createUuid(), { name: 'Fan' }));
    await app.waitForEmptyQueue();

    expect(selectFailedWrites(app.getState())).toMatchObject([{ error: { code: 'not_found' } }]);
  });

  it('sends the writes that follow a refused one', async () => {
    const { organisation, app } = await startStoreBehindProxy();

    await app.dispatch(submitMotorUpdate(createUuid(), { name: 'Fan' }));
    await app.dispatch(submitMotorCreation('Pump'));
    await app.waitForEmptyQueue();

    expect(await listServerMotorNames(organisation)).toEqual(['Pump']);
  });

  it('still shows a pending edit after a refetch', async () => {
    const { organisation, proxy, app } = await startStoreBehindProxy(PUMP_FIXTURE);
    proxy.setFaultChooser(({ idempotencyKey }) => (idempotencyKey ? 'drop_request' : undefined));
    await app.dispatch(submitMotorUpdate(organisation.getMotorId('Pump'), { name: 'Fan' }));

    await app.fetchMotors();

    expect(listShownMotorNames(app)).toEqual(['Fan']);
  });

  it('ignores a response that predates a confirmed write', async () => {
    const { organisation, proxy, app } = await startStoreBehindProxy(PUMP_FIXTURE);
    const heldResponse = proxy.holdNextResponse('GET /motors');
    const request = app.fetchMotors();
    const releaseResponse = await heldResponse;
    await app.dispatch(submitMotorUpdate(organisation.getMotorId('Pump'), { name: 'Fan' }));
    await app.waitForEmptyQueue();

    releaseResponse();
    await request;

    expect(listShownMotorNames(app)).toEqual(['Fan']);
  });

  it('ignores a 404 that predates the creation of its motor', async () => {
    const { proxy, app } = await startStoreBehindProxy();
    const id = createUuid();
    await app.fetchMotors();
    const heldResponse = proxy.holdNextResponse(`GET /motors/${id}`);
    const request = app.dispatch(api.endpoints.getMotor.initiate({ id }, { subscribe: false }));
    const releaseResponse = await heldResponse;
    await app.dispatch(submitMotorCreation('Pump', { id }));
    await app.waitForEmptyQueue();

    releaseResponse();
    await request;

    expect(listShownMotorNames(app)).toEqual(['Pump']);
  });

  it('reports a write that storage could not hold, and withdraws it', async () => {
    const { phone, app } = await startStoreBehindProxy();
    jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    jest.mocked(console.error).mockImplementation(() => undefined);

    const isPersisted = await app.dispatch(submitMotorCreation('Pump'));

    expect(isPersisted).toBe(false);
    expect(selectPendingWrites(app.getState())).toEqual([]);
  });

  it('sends nothing until the phone has left the setup network', async () => {
    const { proxy, app } = await startStoreBehindProxy();
    app.dispatch(setupNetworkJoined());
    await app.dispatch(submitMotorCreation('Pump'));
    await app.fetchMotors();
    const routesOnSetupNetwork = proxy.requests.map(({ route }) => route);

    app.dispatch(setupNetworkLeft());
    await app.waitForEmptyQueue();

    expect(routesOnSetupNetwork).toEqual(['POST /auth/login']);
  });

  it("merges offline work into a colleague's plant of the same name, across a restart", async () => {
    const { organisation, proxy, phone, app } = await startStoreBehindProxy();
    const [plantId, motorId] = [createUuid(), createUuid()];
    proxy.setFaultChooser(() => 'drop_request');
    await app.dispatch(submitPlantCreation(plantId, 'Plant A'));
    await app.dispatch(submitMotorCreation('Pump', { id: motorId, plantId }));
    await app.dispatch(submitMotorUpdate(motorId, { ratedRpm: 1480 }));
    app.kill();
    const restartedApp = await startSyncingStore(phone);
    const { data: plant } = await organisation.technicianApi.post('/hierarchy/plant', {
      name: 'plant  a',
      parentId: null,
    });

    proxy.setFaultChooser(() => undefined);
    restartedApp.dispatch(syncRequested());
    await restartedApp.waitForEmptyQueue();

    expect((await organisation.api.get('/hierarchy')).data).toEqual([plant]);
    expect((await organisation.api.get('/motors')).data).toMatchObject([
      { name: 'Pump', plantId: plant.id, ratedRpm: 1480 },
    ]);
  });

  it('replaces a de-duplicated id in a write that is submitted later', async () => {
    const { organisation, app } = await startStoreBehindProxy({
      hierarchy: [{ plant: 'Plant A' }],
    });
    const plantId = createUuid();
    await app.dispatch(submitPlantCreation(plantId, 'plant a'));
    await app.waitForEmptyQueue();

    await app.dispatch(submitMotorCreation('Pump', { plantId }));
    await app.waitForEmptyQueue();

    expect(await listServerMotorNames(organisation)).toEqual(['Pump']);
  });
});
