import { combineReducers } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/interfaces/keyValueStorage';
import { accountSlice } from './account/accountSlice';
import { alertsSlice } from './alerts/alertsSlice';
import { api } from './api/api';
import { capturesSlice, readingsSlice, timelinesSlice } from './charts/chartsSlices';
import { connectivitySlice } from './connectivity/connectivitySlice';
import { hierarchySlice } from './hierarchy/hierarchySlice';
import { motorDetailsSlice } from './motors/motorDetailsSlice';
import { motorsSlice } from './motors/motorsSlice';
import { persistSlice } from './persistence/persistSlice';
import { sensorsSlice } from './sensors/sensorsSlice';
import { sessionSlice } from './session/sessionSlice';
import { writeQueueSlice } from './writeQueue/writeQueueSlice';

/** Each slice has its own storage key, so a change to one does not rewrite the others. */
export function createRootReducer(storage: KeyValueStorage, onQueueWriteFailure: () => void) {
  return combineReducers({
    api: api.reducer,
    session: persistSlice(sessionSlice, storage, { isDurable: true }),
    writeQueue: persistSlice(writeQueueSlice, storage, {
      isDurable: true,
      onWriteFailure: onQueueWriteFailure,
    }),
    connectivity: persistSlice(connectivitySlice, storage, { fields: ['lastSyncedAtMs'] }),
    account: persistSlice(accountSlice, storage),
    hierarchy: persistSlice(hierarchySlice, storage),
    motors: persistSlice(motorsSlice, storage),
    motorDetails: persistSlice(motorDetailsSlice, storage),
    sensors: persistSlice(sensorsSlice, storage),
    alerts: persistSlice(alertsSlice, storage),
    readings: persistSlice(readingsSlice, storage),
    timelines: persistSlice(timelinesSlice, storage),
    captures: persistSlice(capturesSlice, storage),
  });
}
