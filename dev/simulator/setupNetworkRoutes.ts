import express, { Router } from 'express';
import { FACILITY_NETWORKS } from './facilityNetworks';
import { provisionRequestSchema } from './protocol';
import type { SensorDevice } from './SensorDevice';

const OTHER_SENSOR_SERIAL = 'RV-23C-00088';

/** The sensor's own HTTP server. `onClose` runs when its access point goes down. */
export function createSetupNetworkRoutes(device: SensorDevice, onClose: () => void): Router {
  const router = Router();
  const { state } = device;

  router.use((request, _response, next) => {
    if (device.isSetupNetworkOpen && state.failure !== 'not_answering') next();
    else request.socket.destroy();
  });

  router.get('/status', (_request, response) => {
    response.json({
      serial: state.failure === 'wrong_sensor' ? OTHER_SENSOR_SERIAL : state.serial,
      batteryPct: state.batteryPct,
      lastError: state.lastError,
    });
  });

  router.get('/networks', (_request, response) => {
    response.json(
      Object.values(FACILITY_NETWORKS)
        .filter(({ isHidden }) => !isHidden)
        .map(({ ssid, rssiDbm, password }) => ({ ssid, rssiDbm, secured: password !== '' })),
    );
  });

  router.post('/provision', express.json(), (request, response) => {
    const body = provisionRequestSchema.safeParse(request.body);
    if (!body.success) {
      response.status(400).end();
      return;
    }
    device.startConnecting(body.data);
    onClose();
    if (state.failure === 'drops_before_answer') request.socket.destroy();
    else response.status(202).end();
  });

  return router;
}
