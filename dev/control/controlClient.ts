import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { SensorReportResult } from '../simulator/protocol';
import type {
  CreatedMotor,
  CreatedOrganisation,
  CreatedUser,
  MailMessage,
  MotorAction,
  Overview,
  SensorFailure,
  SetupJoinResult,
  SimulatedSensor,
} from './controlTypes';
import type { OrganisationFixture, ReportOverrides } from './fixtureSchema';

export interface TestOrganisation extends CreatedOrganisation {
  /** Calls the real server as `user`, to arrange or assert outside the app. */
  api: AxiosInstance;
  /** Calls the real server as `technician`, for what a colleague does. */
  technicianApi: AxiosInstance;
  getMotorId(motorName: string): string;
  getSerial(motorName: string): string;
}

export type ControlClient = ReturnType<typeof createControlClient>;

/** Creates an HTTP client whose errors include the request and the response body. */
export function createHttpClient(baseURL: string, bearerToken?: string): AxiosInstance {
  const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
  const http = axios.create({ baseURL, headers, proxy: false });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status } = error.response;
      const body = JSON.stringify(error.response.data);
      error.message = `${config.method?.toUpperCase()} ${config.url} answered ${status}: ${body}`;
    }
    throw error;
  });
  return http;
}

function addLookups(organisation: CreatedOrganisation): TestOrganisation {
  const createApi = (user: CreatedUser) => createHttpClient(organisation.apiUrl, user.accessToken);

  function getMotor(motorName: string): CreatedMotor {
    const motor = organisation.motors.find(({ name }) => name === motorName);
    if (!motor) throw new Error(`The fixture has no motor named "${motorName}"`);
    return motor;
  }

  return {
    ...organisation,
    api: createApi(organisation.user),
    technicianApi: createApi(organisation.technician),
    getMotorId: (motorName) => getMotor(motorName).id,
    getSerial(motorName) {
      const { serial } = getMotor(motorName);
      if (!serial) throw new Error(`Motor "${motorName}" has no sensor`);
      return serial;
    },
  };
}

/** Client of the development backend's control API. It runs in Node, a browser and on a phone. */
export function createControlClient(controlUrl: string) {
  const http = createHttpClient(controlUrl);
  const get = async <Result>(path: string, params?: object) =>
    (await http.get<Result>(path, { params })).data;
  const post = async <Result = void>(path: string, body: object = {}) =>
    (await http.post<Result>(path, body)).data;

  return {
    /** Creates an isolated organisation. With no fixture, it has two users and no data. */
    createOrganisation: (fixture: OrganisationFixture = {}) =>
      post<CreatedOrganisation>('/organisations', fixture).then(addLookups),

    /** Creates an isolated copy of the development seed, which takes several seconds. */
    createSeededOrganisation: (user: OrganisationFixture['user'] = {}) =>
      post<CreatedOrganisation>('/seeded-organisations', { user }).then(addLookups),

    /** Ends every session of the user, so that requests and the refresh both answer 401. */
    expireSignIn: (email: string) => post('/expired-sign-ins', { email }),

    /** Unpacks a new sensor that no organisation has registered. */
    createSensor: (options: { serial?: string; failure?: SensorFailure } = {}) =>
      post<SimulatedSensor>('/sensors', options),

    getSensor: (serial: string) => get<SimulatedSensor>(`/sensors/${serial}`),

    /** The failure applies to every attempt until it is cleared with null. */
    setSensorFailure: (serial: string, failure: SensorFailure | null) =>
      post(`/sensors/${serial}/failure`, { failure }),

    /** Resolves once the server has evaluated the resulting reports. */
    runMotorAction: (motorId: string, action: MotorAction) =>
      post(`/motors/${motorId}/actions`, { action }),

    /** Makes the motor's sensor send a report now. */
    sendReport: (motorId: string, overrides: ReportOverrides = {}) =>
      post<SensorReportResult>(`/motors/${motorId}/reports`, overrides),

    /** The `sensorUrl` of a fake phone. It answers for the sensor whose network the phone joined. */
    getSensorUrl: (phoneId: string) => `${controlUrl}/phones/${phoneId}/sensor`,

    /** An `apiUrl` that drops every request while the phone is offline or on a setup network. */
    getApiUrl: (phoneId: string) => `${controlUrl}/phones/${phoneId}/api`,

    setPhoneOnline: (phoneId: string, isOnline: boolean) =>
      post(`/phones/${phoneId}/connectivity`, { isOnline }),

    joinSetupNetwork: (phoneId: string, credentials: { ssid: string; password: string }) =>
      post<SetupJoinResult>(`/phones/${phoneId}/join`, credentials),

    leaveSetupNetwork: (phoneId: string) => post(`/phones/${phoneId}/leave`),

    /** Returns the messages sent to `email`, oldest first. Mail arrives asynchronously: poll. */
    listMail: (email: string) => get<MailMessage[]>('/mail', { email }),

    getOverview: () => get<Overview>('/overview'),
  };
}
