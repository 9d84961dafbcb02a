import type { AppServices } from '../../src/services/AppServices';
import type { JoinOutcome } from '../../src/services/deviceServices';

/** What a test can set and observe of the phone. */
export interface FakePhoneState {
  joinOutcome: JoinOutcome;
  isLocalNetworkDenied: boolean;
  isLowMemoryDevice: boolean;
  joinedSsid: string | null;
  isBoundToWifi: boolean;
  isKeptAwake: boolean;
  reminder: { title: string; body: string } | null;
  openedSettings: 'wifi' | 'app' | null;
}

export interface FakePhone
  extends Pick<AppServices, 'wifi' | 'notifications' | 'device'> {
  state: FakePhoneState;
  setInForeground(isInForeground: boolean): void;
}

/** Stands in for the Wi-Fi, the notifications and the device. */
export function createFakePhone(
  initialState: Partial<FakePhoneState> = {},
): FakePhone {
  const state: FakePhoneState = {
    joinOutcome: 'joined',
    isLocalNetworkDenied: false,
    isLowMemoryDevice: false,
    joinedSsid: null,
    isBoundToWifi: false,
    isKeptAwake: false,
    reminder: null,
    openedSettings: null,
    ...initialState,
  };
  const foregroundListeners = new Set<(isInForeground: boolean) => void>();

  async function updateState(changes: Partial<FakePhoneState>): Promise<void> {
    Object.assign(state, changes);
  }

  return {
    state,
    setInForeground: isInForeground =>
      foregroundListeners.forEach(listener => listener(isInForeground)),
    wifi: {
      async joinNetwork(ssid) {
        state.joinedSsid = state.joinOutcome === 'joined' ? ssid : null;
        return state.joinOutcome;
      },
      bindToWifi: () => updateState({ isBoundToWifi: true }),
      unbindFromWifi: () => updateState({ isBoundToWifi: false }),
      leaveNetwork: () =>
        updateState({ isBoundToWifi: false, joinedSsid: null }),
      isLocalNetworkDenied: async () => state.isLocalNetworkDenied,
      openWifiSettings: () => updateState({ openedSettings: 'wifi' }),
    },
    notifications: {
      requestPermission: async () => {},
      showBurnReminder: ({ title, body }) =>
        updateState({ reminder: { title, body } }),
      cancelBurnReminder: () => updateState({ reminder: null }),
    },
    device: {
      appVersion: '1.0.0',
      modelName: 'Preview',
      isLowMemoryDevice: async () => state.isLowMemoryDevice,
      openAppSettings: () => updateState({ openedSettings: 'app' }),
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      setKeepAwake(isEnabled) {
        state.isKeptAwake = isEnabled;
      },
    },
  };
}
