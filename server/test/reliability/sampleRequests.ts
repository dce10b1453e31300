import type { ApiClient } from '../support/apiClient.js';
import type { DocumentedOperation } from './documentedOperations.js';
import type { PopulatedOrganisation } from './populatedOrganisation.js';

interface SampleRequest {
  /** Path and query values are inserted as they are, without URL encoding. */
  params?: Record<string, string | undefined>;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
}

function listSampleRequests(organisation: PopulatedOrganisation): Record<string, SampleRequest> {
  const { member, serial, hierarchyPath } = organisation;
  const motor = { params: { id: organisation.motorId } };
  const sensor = { params: { id: serial } };
  const plant = { params: { kind: 'plant', id: organisation.emptyPlantId } };
  const motorFields = { name: 'Tower fan 2', ...hierarchyPath };
  return {
    getHealth: {},
    checkReachability: {},
    login: { body: { email: member.email, password: member.password } },
    refreshTokens: { body: { refreshToken: member.refreshToken } },
    logout: { body: { refreshToken: member.refreshToken } },
    requestPasswordReset: { body: { email: member.email } },
    getCurrentUser: {},
    updateCurrentUser: { body: { units: 'imperial' } },
    getNotificationPrefs: {},
    updateNotificationPrefs: { body: { alerts: false } },
    receivePushMessages: { body: { acknowledgedIds: [], waitSeconds: 0 } },
    listHierarchyNodes: {},
    createHierarchyNode: {
      params: { kind: 'plant' },
      body: { id: hierarchyPath.plantId, name: 'Plant A', parentId: hierarchyPath.locationId },
    },
    renameHierarchyNode: { ...plant, body: { name: 'Plant C' } },
    deleteHierarchyNode: plant,
    listMotors: {},
    createMotor: { body: { id: organisation.unlinkedMotorId, ...motorFields } },
    getMotor: motor,
    updateMotor: { ...motor, body: motorFields },
    deleteMotor: motor,
    setRepairMode: { ...motor, body: { enabled: true } },
    startRelearning: motor,
    ignoreModeChange: { params: { id: organisation.eventId } },
    listReadings: { ...motor, query: { days: '7' } },
    getMotorTimeline: { ...motor, query: { days: '7' } },
    getLatestCapture: motor,
    listSensors: {},
    registerSensor: { body: { serial } },
    getSensor: sensor,
    removeSensor: sensor,
    provisionSensor: sensor,
    linkSensor: { ...sensor, body: { motorId: organisation.unlinkedMotorId, replace: true } },
    unlinkSensor: sensor,
    mountSensor: sensor,
    listAlerts: {},
    acknowledgeAlert: { params: { id: organisation.alertId } },
    submitSensorReport: { body: organisation.report },
  };
}

/** Returns a valid request that names `organisation`'s own records in every id field. */
export function getSampleRequest(
  { operationId }: DocumentedOperation,
  organisation: PopulatedOrganisation,
): SampleRequest {
  const request = listSampleRequests(organisation)[operationId];
  if (!request) {
    throw new Error(`Add a request for operation ${operationId} to sampleRequests.ts`);
  }
  return request;
}

/** Returns a client with the kind of token that `operation` requires. */
export function getAuthorizedClient(
  { securityScheme }: DocumentedOperation,
  { member, sensorKey, pushToken }: PopulatedOrganisation,
): ApiClient {
  if (securityScheme === 'sensorKey') {
    return member.api.withToken(sensorKey);
  }
  return securityScheme === 'pushToken' ? member.api.withToken(pushToken) : member.api;
}

export function sendRequest(
  api: ApiClient,
  { method, path }: DocumentedOperation,
  { params = {}, query = {}, body }: Omit<SampleRequest, 'body'> & { body?: object | string },
) {
  const pathname = path.replace(/\{(\w+)\}/g, (_, name: string) => String(params[name]));
  const search = Object.entries(query).map((entry) => entry.join('='));
  return api.send(method, `${pathname}?${search.join('&')}`, body);
}
