import type { Socket } from 'node:net';
import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import type { SetupJoinResult } from '../control/controlTypes';
import { createSetupNetworkRoutes } from './setupNetworkRoutes';
import type { Simulator } from './Simulator';

interface Phone {
  isOnline: boolean;
  /** The routes of the sensor whose setup network the phone has joined. */
  sensorRoutes: Router | null;
  /** Sockets with an unanswered server request, which a loss of connectivity interrupts. */
  busySockets: Set<Socket>;
}

const credentialsSchema = z.object({ ssid: z.string(), password: z.string() });
const connectivitySchema = z.object({ isOnline: z.boolean() });

const dropRequest: RequestHandler = (request) => {
  request.socket.destroy();
};

/** The network around each fake phone: it reaches one sensor, the server, or neither. */
export function createPhoneRoutes(simulator: Simulator, handleApiRequest: RequestHandler): Router {
  const router = Router();
  const phonesById = new Map<string, Phone>();

  function getPhone(phoneId: string): Phone {
    const phone = phonesById.get(phoneId) ?? {
      isOnline: true,
      sensorRoutes: null,
      busySockets: new Set<Socket>(),
    };
    phonesById.set(phoneId, phone);
    return phone;
  }

  function interruptRequests(phone: Phone): void {
    for (const socket of phone.busySockets) socket.destroy();
  }

  function joinSetupNetwork(phone: Phone, ssid: string, password: string): SetupJoinResult {
    const device = simulator
      .listDevices()
      .find((candidate) => simulator.describeDevice(candidate).setupSsid === ssid);
    if (!device?.isSetupNetworkOpen) return 'not_found';
    if (simulator.describeDevice(device).setupPassword !== password) return 'failed';
    phone.sensorRoutes = createSetupNetworkRoutes(device, () => {
      phone.sensorRoutes = null;
    });
    interruptRequests(phone);
    return 'joined';
  }

  router.post('/:phoneId/join', express.json(), (request, response) => {
    const { ssid, password } = credentialsSchema.parse(request.body);
    response.json(joinSetupNetwork(getPhone(request.params.phoneId), ssid, password));
  });

  router.post('/:phoneId/leave', (request, response) => {
    getPhone(request.params.phoneId).sensorRoutes = null;
    response.status(204).end();
  });

  router.post('/:phoneId/connectivity', express.json(), (request, response) => {
    const phone = getPhone(request.params.phoneId);
    phone.isOnline = connectivitySchema.parse(request.body).isOnline;
    if (!phone.isOnline) interruptRequests(phone);
    response.status(204).end();
  });

  router.use('/:phoneId/sensor', (request, response, next) => {
    const handleRequest = getPhone(request.params.phoneId).sensorRoutes ?? dropRequest;
    return handleRequest(request, response, next);
  });

  router.use('/:phoneId/api', (request, response, next) => {
    const phone = getPhone(request.params.phoneId);
    if (!phone.isOnline || phone.sensorRoutes) return dropRequest(request, response, next);
    const { socket } = request;
    phone.busySockets.add(socket);
    response.once('close', () => phone.busySockets.delete(socket));
    return handleApiRequest(request, response, next);
  });

  return router;
}
