interface FacilityNetwork {
  ssid: string;
  /** Empty for an open network. */
  password: string;
  rssiDbm: number;
  /** A hidden network can be joined, but `GET /networks` does not list it. */
  isHidden: boolean;
}

/** The WiFi networks within range of every simulated sensor. */
export const FACILITY_NETWORKS = {
  plant: { ssid: 'Plant-IoT', password: 'turbine-hall-24', rssiDbm: -52, isHidden: false },
  office: { ssid: 'Riverside-Office', password: 'front-desk-2024', rssiDbm: -66, isHidden: false },
  open: { ssid: 'Riverside-Guest', password: '', rssiDbm: -73, isHidden: false },
  weak: { ssid: 'Warehouse-North', password: 'loading-dock-7', rssiDbm: -85, isHidden: false },
  hidden: { ssid: 'OT-Secure', password: 'control-room-9', rssiDbm: -61, isHidden: true },
} satisfies Record<string, FacilityNetwork>;
