import type { ConnectionError } from '../simulator/protocol';

/** Each failure of the sensor's side of commissioning, with its description for the panel. */
export const SENSOR_FAILURES = {
  /** Has no setup network: joining gives `not_found`. */
  asleep: 'Asleep: no setup network',
  /** Joining succeeds, but every request is dropped. */
  not_answering: 'Joins, but does not answer',
  /** `GET /status` gives another serial. */
  wrong_sensor: 'Another sensor answers',
  wrong_password: 'Wrong password',
  network_not_found: 'Network not found',
  no_ip_address: 'No IP address',
  server_unreachable: 'Server blocked',
  /** Accepts `POST /provision` and connects, but sends no response. */
  drops_before_answer: 'Drops before it answers',
  /** Connects after 100 s, or as soon as the failure is cleared. */
  slow: 'Slow: connects after 100 s',
} as const;

export type SensorFailure = keyof typeof SENSOR_FAILURES;

/** What can happen to a motor with a mounted sensor, with its label for the panel. */
export const MOTOR_ACTIONS = {
  /** Normal to Warning, or Warning to Fault. */
  degrade: 'Degrade',
  /** Returns to the healthy level at the usual speed. A silent sensor reports again. */
  recover: 'Recover',
  change_mode: 'Change mode',
  go_silent: 'Go silent',
  advance_stage: 'Next stage',
} as const;

export type MotorAction = keyof typeof MOTOR_ACTIONS;

export interface BackendAddresses {
  apiUrl: string;
  controlUrl: string;
  inboxUrl: string;
  databaseUrl: string;
}

export interface Login {
  email: string;
  password: string;
}

/** A user with a sign-in session that the app under test does not share. */
export interface CreatedUser extends Login {
  id: string;
  accessToken: string;
}

export interface CreatedMotor {
  id: string;
  name: string;
  serial: string | null;
}

export interface CreatedOrganisation {
  id: string;
  apiUrl: string;
  user: CreatedUser;
  technician: CreatedUser;
  extraUsers: CreatedUser[];
  motors: CreatedMotor[];
  /** In the order of the fixture's `unpairedSensors`. */
  unpairedSerials: string[];
}

export interface SimulatedSensor {
  serial: string;
  setupSsid: string;
  setupPassword: string;
  failure: SensorFailure | null;
  lastError: ConnectionError | null;
  /** The facility network that the sensor has joined. */
  wifiSsid: string | null;
  /** The `serverUrl` of the last `POST /provision`. */
  serverUrl: string | null;
}

export type SetupJoinResult = 'joined' | 'not_found' | 'failed';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** What the preview's panel shows. */
export interface Overview {
  inboxUrl: string;
  logins: { description: string; email: string }[];
  /** The password of every login. */
  password: string;
  /** The newest sensors that have not joined a facility network. */
  sensors: SimulatedSensor[];
  /** Motors with a mounted sensor, in the organisations of `logins`. */
  motors: { id: string; name: string; sensor: SimulatedSensor }[];
}
