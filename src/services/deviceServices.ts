import type { LaserAddress } from '../laser/transport';

export interface LaserEndpoint {
  host: string;
  /** HTTP port. */
  port: number;
  tcpPort: number;
}

export interface AppConfig {
  apiBaseUrl: string;
  /** The endpoint of a new laser profile. */
  defaultLaserEndpoint: LaserEndpoint;
  /** Tried in Laser setup when the profile's endpoint does not answer. */
  candidateLaserEndpoints: LaserEndpoint[];
}

export type JoinOutcome =
  | 'joined'
  | 'permissionDenied'
  | 'locationServicesOff'
  | 'cancelled'
  | 'failed';

export interface WifiService {
  /** Asks for the permissions that joining needs, then joins. An empty `password` is an open network. */
  joinNetwork(ssid: string, password: string): Promise<JoinOutcome>;
  /** Sends new connections over the current Wi-Fi even though it has no internet. Never rejects. */
  bindToWifi(): Promise<void>;
  /** Undoes `bindToWifi` and stays on the network. Never rejects. */
  unbindFromWifi(): Promise<void>;
  /** Unbinds and leaves the network, which gives the phone its internet back. */
  leaveNetwork(ssid: string): Promise<void>;
  isLocalNetworkDenied(address: LaserAddress): Promise<boolean>;
  openWifiSettings(): Promise<void>;
}

export interface Notifications {
  /** Shows the system prompt at most once. A refusal does not block a burn. */
  requestPermission(): Promise<void>;
  showBurnReminder(content: {
    title: string;
    body: string;
    channelName: string;
  }): Promise<void>;
  cancelBurnReminder(): Promise<void>;
}

export interface DeviceService {
  appVersion: string;
  modelName: string;
  isLowMemoryDevice(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  /** Reports each move to the background and back. Returns the function that unsubscribes. */
  subscribeToForeground(
    listener: (isInForeground: boolean) => void,
  ): () => void;
  /** Stops the screen from locking, which would close the laser's socket. */
  setKeepAwake(isEnabled: boolean): void;
}
