export interface WifiCredentials {
  ssid: string;
  password: string;
}

/** `unconfirmed`: the OS could not confirm the SSID, but the phone may have joined it. */
export type WifiJoinResult =
  | 'joined'
  | 'unconfirmed'
  | 'location_permission_missing'
  | 'location_services_off'
  | 'wifi_off'
  | 'refused'
  | 'not_found'
  | 'failed';

export interface WifiService {
  /** Android requires precise location to join; iOS prompts for local-network access instead. */
  requiredPermission: 'location' | 'localNetwork';
  /** Joins a sensor's setup network. Never rejects. */
  joinNetwork(credentials: WifiCredentials): Promise<WifiJoinResult>;
  /** Returns the phone to its usual network, also after a failed join. Never rejects. */
  leaveNetwork(ssid: string): Promise<void>;
}
