import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    checkReachability: build.mutation<CheckReachabilityApiResponse, CheckReachabilityApiArg>({
      query: () => ({ url: `/reachability`, method: 'HEAD' }),
    }),
    login: build.mutation<LoginApiResponse, LoginApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.credentials }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenBody,
      }),
    }),
    logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
      query: (queryArg) => ({
        url: `/auth/logout`,
        method: 'POST',
        body: queryArg.refreshTokenBody,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateCurrentUser: build.mutation<UpdateCurrentUserApiResponse, UpdateCurrentUserApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.userUpdate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listHierarchyNodes: build.query<ListHierarchyNodesApiResponse, ListHierarchyNodesApiArg>({
      query: () => ({ url: `/hierarchy` }),
    }),
    createHierarchyNode: build.mutation<CreateHierarchyNodeApiResponse, CreateHierarchyNodeApiArg>({
      query: (queryArg) => ({
        url: `/hierarchy/${encodeURIComponent(String(queryArg.kind))}`,
        method: 'POST',
        body: queryArg.hierarchyNodeCreate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    renameHierarchyNode: build.mutation<RenameHierarchyNodeApiResponse, RenameHierarchyNodeApiArg>({
      query: (queryArg) => ({
        url: `/hierarchy/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.hierarchyNodeRename,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteHierarchyNode: build.mutation<DeleteHierarchyNodeApiResponse, DeleteHierarchyNodeApiArg>({
      query: (queryArg) => ({
        url: `/hierarchy/${encodeURIComponent(String(queryArg.kind))}/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listMotors: build.query<ListMotorsApiResponse, ListMotorsApiArg>({
      query: () => ({ url: `/motors` }),
    }),
    createMotor: build.mutation<CreateMotorApiResponse, CreateMotorApiArg>({
      query: (queryArg) => ({
        url: `/motors`,
        method: 'POST',
        body: queryArg.motorCreate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getMotor: build.query<GetMotorApiResponse, GetMotorApiArg>({
      query: (queryArg) => ({ url: `/motors/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    updateMotor: build.mutation<UpdateMotorApiResponse, UpdateMotorApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.motorUpdate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    deleteMotor: build.mutation<DeleteMotorApiResponse, DeleteMotorApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listSensors: build.query<ListSensorsApiResponse, ListSensorsApiArg>({
      query: () => ({ url: `/sensors` }),
    }),
    registerSensor: build.mutation<RegisterSensorApiResponse, RegisterSensorApiArg>({
      query: (queryArg) => ({
        url: `/sensors`,
        method: 'POST',
        body: queryArg.sensorRegistration,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getSensor: build.query<GetSensorApiResponse, GetSensorApiArg>({
      query: (queryArg) => ({ url: `/sensors/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    removeSensor: build.mutation<RemoveSensorApiResponse, RemoveSensorApiArg>({
      query: (queryArg) => ({
        url: `/sensors/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    provisionSensor: build.mutation<ProvisionSensorApiResponse, ProvisionSensorApiArg>({
      query: (queryArg) => ({
        url: `/sensors/${encodeURIComponent(String(queryArg.id))}/provision`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    linkSensor: build.mutation<LinkSensorApiResponse, LinkSensorApiArg>({
      query: (queryArg) => ({
        url: `/sensors/${encodeURIComponent(String(queryArg.id))}/link`,
        method: 'POST',
        body: queryArg.sensorLink,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    unlinkSensor: build.mutation<UnlinkSensorApiResponse, UnlinkSensorApiArg>({
      query: (queryArg) => ({
        url: `/sensors/${encodeURIComponent(String(queryArg.id))}/unlink`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    mountSensor: build.mutation<MountSensorApiResponse, MountSensorApiArg>({
      query: (queryArg) => ({
        url: `/sensors/${encodeURIComponent(String(queryArg.id))}/mount`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    setRepairMode: build.mutation<SetRepairModeApiResponse, SetRepairModeApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}/repair`,
        method: 'POST',
        body: queryArg.repairModeUpdate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    startRelearning: build.mutation<StartRelearningApiResponse, StartRelearningApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}/relearn`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    ignoreModeChange: build.mutation<IgnoreModeChangeApiResponse, IgnoreModeChangeApiArg>({
      query: (queryArg) => ({
        url: `/events/${encodeURIComponent(String(queryArg.id))}/ignore`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listReadings: build.query<ListReadingsApiResponse, ListReadingsApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}/readings`,
        params: {
          days: queryArg.days,
        },
      }),
    }),
    getMotorTimeline: build.query<GetMotorTimelineApiResponse, GetMotorTimelineApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}/timeline`,
        params: {
          days: queryArg.days,
        },
      }),
    }),
    getLatestCapture: build.query<GetLatestCaptureApiResponse, GetLatestCaptureApiArg>({
      query: (queryArg) => ({
        url: `/motors/${encodeURIComponent(String(queryArg.id))}/captures/latest`,
      }),
    }),
    listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
      query: (queryArg) => ({
        url: `/alerts`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    acknowledgeAlert: build.mutation<AcknowledgeAlertApiResponse, AcknowledgeAlertApiArg>({
      query: (queryArg) => ({
        url: `/alerts/${encodeURIComponent(String(queryArg.id))}/ack`,
        method: 'POST',
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getNotificationPrefs: build.query<GetNotificationPrefsApiResponse, GetNotificationPrefsApiArg>({
      query: () => ({ url: `/me/notification-prefs` }),
    }),
    updateNotificationPrefs: build.mutation<
      UpdateNotificationPrefsApiResponse,
      UpdateNotificationPrefsApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-prefs`,
        method: 'PATCH',
        body: queryArg.notificationPrefsUpdate,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    receivePushMessages: build.mutation<ReceivePushMessagesApiResponse, ReceivePushMessagesApiArg>({
      query: (queryArg) => ({
        url: `/push-messages/receive`,
        method: 'POST',
        body: queryArg.pushReceiveRequest,
      }),
    }),
    submitSensorReport: build.mutation<SubmitSensorReportApiResponse, SubmitSensorReportApiArg>({
      query: (queryArg) => ({
        url: `/sensor-reports`,
        method: 'POST',
        body: queryArg.sensorReport,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Success */ Health;
export type GetHealthApiArg = void;
export type CheckReachabilityApiResponse = unknown;
export type CheckReachabilityApiArg = void;
export type LoginApiResponse = /** status 200 Success */ LoginResult;
export type LoginApiArg = {
  credentials: Credentials;
};
export type RefreshTokensApiResponse = /** status 200 Success */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type LogoutApiResponse = unknown;
export type LogoutApiArg = {
  refreshTokenBody: RefreshTokenBody;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type GetCurrentUserApiResponse = /** status 200 Success */ User;
export type GetCurrentUserApiArg = void;
export type UpdateCurrentUserApiResponse = /** status 200 Success */ User;
export type UpdateCurrentUserApiArg = {
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  userUpdate: UserUpdate;
};
export type ListHierarchyNodesApiResponse = /** status 200 Success */ HierarchyNode[];
export type ListHierarchyNodesApiArg = void;
export type CreateHierarchyNodeApiResponse = /** status 200 Success */ HierarchyNode;
export type CreateHierarchyNodeApiArg = {
  kind: HierarchyKind;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  hierarchyNodeCreate: HierarchyNodeCreate;
};
export type RenameHierarchyNodeApiResponse = /** status 200 Success */ HierarchyNode;
export type RenameHierarchyNodeApiArg = {
  kind: HierarchyKind;
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  hierarchyNodeRename: HierarchyNodeRename;
};
export type DeleteHierarchyNodeApiResponse = unknown;
export type DeleteHierarchyNodeApiArg = {
  kind: HierarchyKind;
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type ListMotorsApiResponse = /** status 200 Success */ Motor[];
export type ListMotorsApiArg = void;
export type CreateMotorApiResponse = /** status 200 Success */ MotorDetail;
export type CreateMotorApiArg = {
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  motorCreate: MotorCreate;
};
export type GetMotorApiResponse = /** status 200 Success */ MotorDetail;
export type GetMotorApiArg = {
  id: string;
};
export type UpdateMotorApiResponse = /** status 200 Success */ MotorDetail;
export type UpdateMotorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  motorUpdate: MotorUpdate;
};
export type DeleteMotorApiResponse = unknown;
export type DeleteMotorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type ListSensorsApiResponse = /** status 200 Success */ Sensor[];
export type ListSensorsApiArg = void;
export type RegisterSensorApiResponse = /** status 200 Success */ Sensor;
export type RegisterSensorApiArg = {
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  sensorRegistration: SensorRegistration;
};
export type GetSensorApiResponse = /** status 200 Success */ Sensor;
export type GetSensorApiArg = {
  id: string;
};
export type RemoveSensorApiResponse = unknown;
export type RemoveSensorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type ProvisionSensorApiResponse = /** status 200 Success */ SensorProvisioning;
export type ProvisionSensorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type LinkSensorApiResponse = /** status 200 Success */ Sensor;
export type LinkSensorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  sensorLink: SensorLink;
};
export type UnlinkSensorApiResponse = /** status 200 Success */ Sensor;
export type UnlinkSensorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type MountSensorApiResponse = /** status 200 Success */ Sensor;
export type MountSensorApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type SetRepairModeApiResponse = /** status 200 Success */ MotorDetail;
export type SetRepairModeApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  repairModeUpdate: RepairModeUpdate;
};
export type StartRelearningApiResponse = /** status 200 Success */ MotorDetail;
export type StartRelearningApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type IgnoreModeChangeApiResponse = /** status 200 Success */ ModeChangeEvent;
export type IgnoreModeChangeApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type ListReadingsApiResponse = /** status 200 Success */ Reading[];
export type ListReadingsApiArg = {
  id: string;
  days?: number;
};
export type GetMotorTimelineApiResponse = /** status 200 Success */ MotorTimeline;
export type GetMotorTimelineApiArg = {
  id: string;
  days?: number;
};
export type GetLatestCaptureApiResponse = /** status 200 Success */ Capture;
export type GetLatestCaptureApiArg = {
  id: string;
};
export type ListAlertsApiResponse = /** status 200 Success */ AlertPage;
export type ListAlertsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type AcknowledgeAlertApiResponse = /** status 200 Success */ Alert;
export type AcknowledgeAlertApiArg = {
  id: string;
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
};
export type GetNotificationPrefsApiResponse = /** status 200 Success */ NotificationPrefs;
export type GetNotificationPrefsApiArg = void;
export type UpdateNotificationPrefsApiResponse = /** status 200 Success */ NotificationPrefs;
export type UpdateNotificationPrefsApiArg = {
  /** A repeated request with this key returns the first result and changes nothing. */
  'Idempotency-Key'?: string;
  notificationPrefsUpdate: NotificationPrefsUpdate;
};
export type ReceivePushMessagesApiResponse = /** status 200 Success */ PushMessageBatch;
export type ReceivePushMessagesApiArg = {
  pushReceiveRequest: PushReceiveRequest;
};
export type SubmitSensorReportApiResponse = /** status 200 Success */ SensorReportResult;
export type SubmitSensorReportApiArg = {
  sensorReport: SensorReport;
};
export type Health = {
  status: 'ok';
};
export type ErrorCode =
  | 'validation_failed'
  | 'malformed_request'
  | 'invalid_credentials'
  | 'parent_mismatch'
  | 'unauthorized'
  | 'not_found'
  | 'no_capture'
  | 'name_taken'
  | 'node_in_use'
  | 'sensor_owned_elsewhere'
  | 'motor_already_linked'
  | 'sensor_not_linked'
  | 'sensor_not_mounted'
  | 'motor_in_repair'
  | 'not_fully_predictive'
  | 'id_conflict'
  | 'idempotency_conflict'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';
export type ErrorDetail = {
  field: string;
  code: string;
  message: string;
};
export type ApiErrorBody = {
  code: ErrorCode;
  message: string;
  details?: ErrorDetail[];
};
export type Units = 'metric' | 'imperial';
export type Language = 'en' | 'es' | 'fr';
export type User = {
  id: string;
  email: string;
  orgId: string;
  organisationName: string;
  units: Units;
  language: Language;
  firstCommissionEmailSent: boolean;
  webAppUrl: string | null;
};
export type LoginResult = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type Credentials = {
  email: string;
  password: string;
  /** The phone's language. It is saved if the user has none yet. */
  language?: Language;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshTokenBody = {
  refreshToken: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type UserUpdate = {
  units?: Units;
  language?: Language;
};
export type HierarchyKind = 'location' | 'plant' | 'process';
export type HierarchyNode = {
  id: string;
  orgId: string;
  kind: HierarchyKind;
  parentId: string | null;
  name: string;
};
export type HierarchyNodeCreate = {
  id?: string;
  name: string;
  parentId?: string | null;
};
export type HierarchyNodeRename = {
  name: string;
};
export type BearingMaker =
  'SKF' | 'FAG' | 'INA' | 'NSK' | 'NTN' | 'Timken' | 'Koyo' | 'Nachi' | 'Other';
export type MotorStatus = 'learning' | 'normal' | 'warning' | 'fault' | 'repair';
export type LearningStage = 'none' | 'quick' | 'predictive' | 'full';
export type MotorSensor = {
  batteryPct: number | null;
  batteryLow: boolean;
  online: boolean;
  onlineUntil: string | null;
  lastReportAt: string | null;
  mountedAt: string | null;
};
export type LatestReading = {
  takenAt: string;
  vibRmsMmS: number;
  tempC: number;
  rpm: number;
  loadPct: number;
  runHoursH: number;
  running: boolean;
};
export type Motor = {
  id: string;
  orgId: string;
  name: string;
  locationId: string | null;
  plantId: string | null;
  processId: string | null;
  ratedPowerKw: number | null;
  ratedRpm: number | null;
  voltage: number | null;
  bearingMaker: BearingMaker | null;
  bearingModel: string | null;
  status: MotorStatus;
  statusAfterRepair: MotorStatus | null;
  learningStage: LearningStage;
  stageStartedAt: string | null;
  stageEtaAt: string | null;
  relearning: boolean;
  repairStartedAt: string | null;
  hasOpenModeChange: boolean;
  updatedAt: string;
  sensorId: string | null;
  sensor: MotorSensor | null;
  latestReading: LatestReading | null;
};
export type OperatingMode = {
  rpm: number;
  loadPct: number;
  baselineMmS: number;
};
export type ModeChangeEvent = {
  id: string;
  motorId: string;
  detectedAt: string;
  state: 'open' | 'relearn' | 'ignored';
  rpm: number;
  loadPct: number;
  nearestModeRpm: number;
  nearestModeLoadPct: number;
};
export type Alert = {
  id: string;
  motorId: string;
  motorName: string;
  severity: 'warning' | 'fault';
  /** value and threshold are in mm/s, minutes of silence or percent, respectively. */
  metric: 'vibRmsMmS' | 'sensorOffline' | 'batteryPct';
  value: number;
  threshold: number;
  createdAt: string;
  acknowledgedBy: string | null;
  acknowledgedByEmail: string | null;
  acknowledgedAt: string | null;
};
export type MotorDetail = {
  id: string;
  orgId: string;
  name: string;
  locationId: string | null;
  plantId: string | null;
  processId: string | null;
  ratedPowerKw: number | null;
  ratedRpm: number | null;
  voltage: number | null;
  bearingMaker: BearingMaker | null;
  bearingModel: string | null;
  status: MotorStatus;
  statusAfterRepair: MotorStatus | null;
  learningStage: LearningStage;
  stageStartedAt: string | null;
  stageEtaAt: string | null;
  relearning: boolean;
  repairStartedAt: string | null;
  hasOpenModeChange: boolean;
  updatedAt: string;
  sensorId: string | null;
  sensor: MotorSensor | null;
  latestReading: LatestReading | null;
  baselineMmS: number | null;
  thresholds: {
    warningMmS: number;
    faultMmS: number;
  } | null;
  modes: OperatingMode[];
  openModeChangeEvent: ModeChangeEvent | null;
  /** Why the stage has not ended although stageEtaAt has passed. */
  learningWaitReason: ('motor_stopped' | 'sensor_silent' | 'more_readings') | null;
  recentAlerts: Alert[];
};
export type MotorCreate = {
  name: string;
  locationId?: string | null;
  plantId?: string | null;
  processId?: string | null;
  ratedPowerKw?: number | null;
  ratedRpm?: number | null;
  voltage?: number | null;
  bearingMaker?: BearingMaker | null;
  bearingModel?: string | null;
  id?: string;
};
export type MotorUpdate = {
  name?: string;
  locationId?: string | null;
  plantId?: string | null;
  processId?: string | null;
  ratedPowerKw?: number | null;
  ratedRpm?: number | null;
  voltage?: number | null;
  bearingMaker?: BearingMaker | null;
  bearingModel?: string | null;
};
export type CommissionStep = 'scan' | 'wifi' | 'motor' | 'mount' | 'done';
export type Sensor = {
  id: string;
  orgId: string;
  motorId: string | null;
  paired: boolean;
  commissionStep: CommissionStep;
  provisioningPending: boolean;
  wifiSsid: string | null;
  rssiDbm: number | null;
  sampleIntervalMin: number;
  nextReportAt: string | null;
  batteryPct: number | null;
  batteryLow: boolean;
  online: boolean;
  onlineUntil: string | null;
  lastReportAt: string | null;
  mountedAt: string | null;
};
export type SensorRegistration = {
  serial: string;
};
export type SensorProvisioning = {
  sensorKey: string;
  setupSsid: string;
  setupPassword: string;
};
export type SensorLink = {
  motorId: string;
  replace?: boolean;
};
export type RepairModeUpdate = {
  enabled: boolean;
};
export type Reading = {
  id: string;
  motorId: string;
  takenAt: string;
  vibRmsMmS: number;
  tempC: number;
  rpm: number;
  loadPct: number;
  runHoursH: number;
  running: boolean;
  baselineMmS: number | null;
  warningMmS: number | null;
  faultMmS: number | null;
};
export type RepairPeriod = {
  startedAt: string;
  endedAt: string | null;
};
export type MotorTimeline = {
  from: string;
  to: string;
  alerts: Alert[];
  repairPeriods: RepairPeriod[];
};
export type Capture = {
  id: string;
  motorId: string;
  takenAt: string;
  sampleRateHz: number;
  rpm: number;
  /** Acceleration in g. */
  waveform: number[];
  /** From 0 to sampleRateHz / 2. */
  fftHz: number[];
  /** Single-sided peak amplitude in g. */
  fftAmp: number[];
};
export type AlertPage = {
  items: Alert[];
  nextCursor: string | null;
  unacknowledgedCount: number;
};
export type NotificationPrefs = {
  quickLearning: boolean;
  predictiveLearning: boolean;
  fullyPredictive: boolean;
  alerts: boolean;
  repairRelearn: boolean;
  userId: string;
  pushToken: string | null;
};
export type NotificationPrefsUpdate = {
  quickLearning?: boolean;
  predictiveLearning?: boolean;
  fullyPredictive?: boolean;
  alerts?: boolean;
  repairRelearn?: boolean;
  pushToken?: string | null;
};
export type PushMessage = {
  id: string;
  kind: 'learning' | 'warning' | 'fault' | 'repair' | 'relearning';
  motorId: string;
  alertId: string | null;
  title: string;
  body: string;
  createdAt: string;
};
export type PushMessageBatch = {
  messages: PushMessage[];
};
export type PushReceiveRequest = {
  acknowledgedIds: string[];
  waitSeconds: number;
};
export type SensorReportResult = {
  /** Readings that are stored, now or previously. */
  acceptedCount: number;
  rejectedCount: number;
  sampleIntervalMin: number;
  serverTime: string;
};
export type ReportedReading = {
  takenAt: string;
  vibRmsMmS: number;
  tempC: number;
  rpm: number;
  loadPct: number;
  runHoursH: number;
};
export type ReportedCapture = {
  takenAt: string;
  sampleRateHz: number;
  rpm: number;
  waveform: number[];
};
export type SensorReport = {
  wifiSsid: string;
  rssiDbm: number;
  batteryPct: number;
  /** A malformed reading is counted in rejectedCount. */
  readings: (ReportedReading | null)[];
  capture?: ReportedCapture | null;
};
