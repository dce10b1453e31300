import { waitFor } from '@testing-library/react-native';
import { api } from '../../src/stores/api/api';
import { selectIsServerReachable } from '../../src/stores/connectivity/connectivitySlice';
import { selectMotors } from '../../src/stores/motors/selectors';
import { selectSessionStatus } from '../../src/stores/session/sessionSlice';
import { signIn, signOut } from '../../src/stores/session/sessionThunks';
import { selectPendingWrites } from '../../src/stores/writeQueue/selectors';
import { submitMotorCreation } from '../builders/writes';
import { control, createPhone } from '../support/phone';
import { readStorage } from '../support/renderApp';
import { startStoreBehindProxy, startSyncingStore } from '../support/syncingStore';

const PUMP_FIXTURE = { motors: [{ name: 'Secret pump', state: 'no_sensor' as const }] };

function signInAs(app, { email, password }) {
  return app.dispatch(signIn({ email, password }));
}

async function queueWriteAndExpire({ organisation, app }) {
  await control.expireSignIn(organisation.user.email);
  await app.dispatch(submitMotorCreation('Pump'));
  await waitFor(() => expect(selectSessionStatus(app.getState())).toBe('expired'));
}

describe('sign-in', () => {
  it('survives a kill right after it', async () => {
    const { user } = await control.createOrganisation();
    const phone = createPhone();
    const app = await startSyncingStore(phone);
    await signInAs(app, user);
    app.kill();

    const restartedApp = await startSyncingStore(phone);

    expect(selectSessionStatus(restartedApp.getState())).toBe('signedIn');
  });
});

describe('token refresh', () => {
  it('shares one refresh between concurrent 401s', async () => {
    const { proxy, app } = await startStoreBehindProxy();
    proxy.injectFaults({ 'GET /motors': ['expire_token'], 'GET /sensors': ['expire_token'] });

    await Promise.all([app.fetchMotors(), app.dispatch(api.endpoints.listSensors.initiate())]);

    expect(proxy.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('treats a refresh that cannot reach the server as offline', async () => {
    const { proxy, app } = await startStoreBehindProxy();
    proxy.injectFaults({ 'GET /motors': ['expire_token'], 'POST /auth/refresh': ['drop_request'] });

    await app.fetchMotors();

    expect(selectSessionStatus(app.getState())).toBe('signedIn');
    expect(selectIsServerReachable(app.getState())).toBe(false);
  });

  it('stays signed in after a lost refresh response', async () => {
    const { proxy, app } = await startStoreBehindProxy();
    proxy.injectFaults({
      'GET /motors': ['expire_token', 'expire_token'],
      'POST /auth/refresh': ['lose_response'],
    });
    await app.fetchMotors();

    const { isSuccess } = await app.fetchMotors();

    expect(isSuccess).toBe(true);
  });

  it('stays signed in while the keychain is locked', async () => {
    const { phone, app } = await startStoreBehindProxy();
    app.kill();
    phone.keychain.setLocked(true);
    const restartedApp = await startSyncingStore(phone);

    await restartedApp.fetchMotors();

    expect(selectSessionStatus(restartedApp.getState())).toBe('signedIn');
  });
});

describe('expired sign-in', () => {
  it('sends the queued writes when their author signs in again', async () => {
    const { organisation, app } = await startStoreBehindProxy();
    await queueWriteAndExpire({ organisation, app });

    await signInAs(app, organisation.user);
    await app.waitForEmptyQueue();

    expect((await organisation.technicianApi.get('/motors')).data).toMatchObject([
      { name: 'Pump' },
    ]);
  });

  it("does not send the queued writes under another user's token", async () => {
    const { organisation, app } = await startStoreBehindProxy();
    const otherOrganisation = await control.createOrganisation();
    await queueWriteAndExpire({ organisation, app });

    await signInAs(app, otherOrganisation.user);
    await app.dispatch(submitMotorCreation('Fan'));
    await app.waitForEmptyQueue();

    expect((await otherOrganisation.api.get('/motors')).data).toMatchObject([{ name: 'Fan' }]);
  });

  it("keeps the queued writes through another user's sign-in and sign-out", async () => {
    const { organisation, proxy, app } = await startStoreBehindProxy();
    await queueWriteAndExpire({ organisation, app });
    await signInAs(app, organisation.technician);
    await app.dispatch(signOut());
    proxy.injectFaults({ 'POST /motors': ['drop_request'] });

    await signInAs(app, organisation.user);

    expect(selectPendingWrites(app.getState())).toMatchObject([{ subject: 'Pump' }]);
  });
});

describe('sign-out', () => {
  it("removes the organisation's data and the unsent writes from storage", async () => {
    const { proxy, phone, app } = await startStoreBehindProxy(PUMP_FIXTURE);
    await app.fetchMotors();
    proxy.setFaultChooser(() => 'drop_request');
    await app.dispatch(submitMotorCreation('Secret fan'));

    await app.dispatch(signOut());

    expect(await readStorage(phone)).not.toMatch(/Secret|@/);
  });

  it.each(['tokens', 'facilityNetwork', 'pushToken'])(
    'removes %s from the keychain',
    async (key) => {
      const { phone, app } = await startStoreBehindProxy();
      await phone.keychain.setSecret('facilityNetwork', '{}');
      await phone.pushGateway.register();

      await app.dispatch(signOut());

      expect(await phone.keychain.getSecret(key)).toBeNull();
    },
  );

  it('revokes the refresh token on the server', async () => {
    const { organisation, phone, app } = await startStoreBehindProxy();
    const { refreshToken } = JSON.parse(await phone.keychain.getSecret('tokens'));

    await app.dispatch(signOut());

    await expect(organisation.api.post('/auth/refresh', { refreshToken })).rejects.toThrow('401');
  });

  it('shows the next user nothing from a request that was still in flight', async () => {
    const { proxy, app } = await startStoreBehindProxy(PUMP_FIXTURE);
    const otherOrganisation = await control.createOrganisation();
    const heldResponse = proxy.holdNextResponse('GET /motors');
    const request = app.fetchMotors();
    const releaseResponse = await heldResponse;
    await app.dispatch(signOut());
    await signInAs(app, otherOrganisation.user);

    releaseResponse();
    await request;

    expect(selectMotors(app.getState())).toBeUndefined();
  });
});
