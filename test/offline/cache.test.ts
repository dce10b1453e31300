import { waitFor } from '@testing-library/react-native';
import { api } from '../../src/stores/api/api';
import { selectMotorDetail, selectMotors } from '../../src/stores/motors/selectors';
import { receivePushMessagesUntilAborted } from '../../src/stores/notifications/pushThunks';
import { selectPendingWrites } from '../../src/stores/writeQueue/selectors';
import { submitWrite } from '../../src/stores/writeQueue/submitWrite';
import { submitMotorCreation } from '../builders/writes';
import { control } from '../support/phone';
import { waitForStoredText } from '../support/renderApp';
import { startStoreBehindProxy, startSyncingStore } from '../support/syncingStore';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const PUMP_FIXTURE = { motors: [{ name: 'Pump', state: 'no_sensor' as const }] };

/** Makes `storage` fail to read a row that Android could not read. */
function applyAndroidRowLimit(storage) {
  const { getItem } = storage;
  storage.getItem = async (key) => {
    const row = await getItem(key);
    if (Buffer.byteLength(row ?? '') > ANDROID_ROW_LIMIT_BYTES) throw new Error('Row too big');
    return row;
  };
}

describe('cache', () => {
  it('restores 5,000 motors within the row limit of Android', async () => {
    const { phone, app } = await startStoreBehindProxy({ bulkMotorCount: 5000 });
    await app.fetchMotors();
    await waitForStoredText(phone, 'chunks:');
    app.kill();
    applyAndroidRowLimit(phone.storage);

    const restartedApp = await startSyncingStore(phone);

    expect(selectMotors(restartedApp.getState())).toHaveLength(5000);
  });

  it('fetches a corrupt list again', async () => {
    const { phone, app } = await startStoreBehindProxy(PUMP_FIXTURE);
    app.kill();
    await phone.storage.setItem('rotorvia:motors', '{"items":[{"id');
    const restartedApp = await startSyncingStore(phone);

    await restartedApp.fetchMotors();

    expect(selectMotors(restartedApp.getState())).toMatchObject([{ name: 'Pump' }]);
  });

  it('keeps the queue when its first read fails', async () => {
    const { proxy, phone, app } = await startStoreBehindProxy();
    proxy.setFaultChooser(() => 'drop_request');
    await app.dispatch(submitMotorCreation('Pump'));
    app.kill();
    const { getItem } = phone.storage;
    const readQueue = jest.fn(getItem).mockRejectedValueOnce(new Error('Database is locked'));
    phone.storage.getItem = (key) =>
      key === 'rotorvia:writeQueue' ? readQueue(key) : getItem(key);

    const restartedApp = await startSyncingStore(phone);

    expect(selectPendingWrites(restartedApp.getState())).toMatchObject([{ subject: 'Pump' }]);
  });

  it("hides a two-speed motor's cached limits once the list has a newer reading", async () => {
    const fixture = { motors: [{ name: 'Fan', state: 'two_speed' as const }] };
    const { organisation, app } = await startStoreBehindProxy(fixture);
    const id = organisation.getMotorId('Fan');
    await app.dispatch(api.endpoints.getMotor.initiate({ id }));
    await control.sendReport(id);

    await app.fetchMotors();

    expect(selectMotorDetail(app.getState(), id)).toMatchObject({ thresholds: null });
  });

  it('does not refetch in a loop while one route keeps failing', async () => {
    const { proxy, app } = await startStoreBehindProxy();
    proxy.setFaultChooser(({ route }) => (route === 'GET /motors' ? 'drop_request' : undefined));
    await app.dispatch(api.endpoints.getCurrentUser.initiate());

    for (let attempt = 0; attempt < 5; attempt += 1) {
      await app.fetchMotors();
      await app.dispatch(api.endpoints.listSensors.initiate(undefined, { forceRefetch: true }));
    }

    expect(proxy.getRequests('GET /me').length).toBeLessThan(5);
  });

  it('revalidates an unchanged list without downloading it', async () => {
    const { proxy, app } = await startStoreBehindProxy(PUMP_FIXTURE);
    await app.fetchMotors();

    const { data } = await app.fetchMotors();

    expect(proxy.getRequests('GET /motors').map((request) => request.serverStatus)).toEqual([
      200, 304,
    ]);
    expect(data).toMatchObject([{ name: 'Pump' }]);
  });
});

describe('refetching', () => {
  async function startStoreWithSubscriptions() {
    const { proxy, app } = await startStoreBehindProxy();
    await app.dispatch(api.endpoints.listMotors.initiate());
    await app.dispatch(api.endpoints.getCurrentUser.initiate());
    return { proxy, app };
  }

  it('fetches the motors again after a change to a motor', async () => {
    const { proxy, app } = await startStoreWithSubscriptions();

    await app.dispatch(submitMotorCreation('Pump'));

    await waitFor(() => expect(proxy.getRequests('GET /motors')).toHaveLength(2));
  });

  it('does not fetch the motors again after a change of units', async () => {
    const { proxy, app } = await startStoreWithSubscriptions();

    await app.dispatch(
      submitWrite({ operation: 'updateCurrentUser', args: { userUpdate: { units: 'imperial' } } }),
    );
    await waitFor(() => expect(proxy.getRequests('GET /me')[1]?.serverStatus).toBe(200));

    expect(proxy.getRequests('GET /motors')).toHaveLength(1);
  });

  it('does not repeat a read that overlaps the registration of the push token', async () => {
    const { proxy, phone, app } = await startStoreBehindProxy();
    const subscribeSpy = jest.spyOn(phone.pushGateway, 'onMessage').mockReturnValue(jest.fn());
    const heldResponse = proxy.holdNextResponse('GET /motors');
    const request = app.fetchMotors();
    const releaseResponse = await heldResponse;
    await app.dispatch(receivePushMessagesUntilAborted(new AbortController().signal));

    releaseResponse();
    await request;

    expect(subscribeSpy).toHaveBeenCalled();
    expect(proxy.getRequests('GET /motors')).toHaveLength(1);
  });
});
