import axios from 'axios';
import * as yup from 'yup';
import type { ReceivedNetwork } from '../../models/facilityNetwork';

const STATUS_TIMEOUT_MS = 3_000;
/** The sensor scans every channel before it answers. */
const NETWORKS_TIMEOUT_MS = 15_000;
const PROVISION_TIMEOUT_MS = 8_000;

const CONNECTION_ERRORS = [
  'wrong_password',
  'network_not_found',
  'no_ip_address',
  'server_unreachable',
] as const;

/** Why the sensor's last attempt to connect failed. */
export type SensorConnectionError = (typeof CONNECTION_ERRORS)[number];

export interface SensorStatus {
  serial: string;
  batteryPct: number;
  lastError: SensorConnectionError | null;
}

export interface ProvisionRequest {
  ssid: string;
  password: string;
  serverUrl: string;
  sensorKey: string;
}

/** `unanswered` is not a failure: the access point often closes before it responds. */
export type ProvisionResult = 'accepted' | 'unanswered' | 'rejected';

/**
 * No method rejects, because an axios error holds the request body and with it the facility
 * password. The getters resolve to null when no valid response arrives.
 */
export interface SensorClient {
  getStatus(signal: AbortSignal): Promise<SensorStatus | null>;
  getNetworks(signal: AbortSignal): Promise<ReceivedNetwork[] | null>;
  sendProvisioning(request: ProvisionRequest): Promise<ProvisionResult>;
}

const statusSchema = yup
  .object({
    serial: yup.string().required(),
    batteryPct: yup.number().required(),
    lastError: yup.string().nullable(),
  })
  .required();

const networksSchema = yup
  .array(
    yup.object({
      ssid: yup.string().defined(),
      rssiDbm: yup.number().required(),
      secured: yup.boolean().required(),
    }),
  )
  .required();

/** Uses its own axios instance, so that the user's bearer token never reaches a sensor. */
export function createSensorClient(sensorUrl: string): SensorClient {
  const http = axios.create({ baseURL: sensorUrl });

  async function getValidated<Body>(
    path: string,
    schema: yup.Schema<Body>,
    options: { timeout: number; signal: AbortSignal },
  ): Promise<Body | null> {
    try {
      const response = await http.get<unknown>(path, options);
      return schema.validateSync(response.data, { strict: true });
    } catch {
      return null;
    }
  }

  return {
    async getStatus(signal) {
      const body = await getValidated('/status', statusSchema, {
        timeout: STATUS_TIMEOUT_MS,
        signal,
      });
      if (body === null) {
        return null;
      }
      // Newer firmware may report a code that this version does not know.
      const lastError = CONNECTION_ERRORS.find((code) => code === body.lastError) ?? null;
      return { serial: body.serial, batteryPct: body.batteryPct, lastError };
    },

    getNetworks(signal) {
      return getValidated('/networks', networksSchema, { timeout: NETWORKS_TIMEOUT_MS, signal });
    },

    async sendProvisioning(request) {
      try {
        await http.post('/provision', request, { timeout: PROVISION_TIMEOUT_MS });
        return 'accepted';
      } catch (error) {
        return axios.isAxiosError(error) && error.response ? 'rejected' : 'unanswered';
      }
    },
  };
}
