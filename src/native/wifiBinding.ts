import WifiManager from 'react-native-wifi-reborn';

const BIND_TIMEOUT_MS = 1000;

export interface WifiBinding {
  bind(): Promise<void>;
  unbind(): Promise<void>;
}

/**
 * Android only: routes the whole process over Wi-Fi, which the system otherwise avoids when it has
 * no internet. Neither method rejects.
 */
export function createWifiBinding(): WifiBinding {
  let isBindingExpected = false;
  /** Without Wi-Fi, the library's request stays open and binds whichever network appears next. */
  let pendingBind: Promise<void> | null = null;

  async function setBound(isBound: boolean): Promise<void> {
    try {
      await WifiManager.forceWifiUsageWithOptions(isBound, {
        noInternet: isBound,
      });
    } catch {
      // The connection that follows reports whether the laser can be reached.
    }
  }

  async function requestBinding(): Promise<void> {
    await setBound(true);
    pendingBind = null;
    if (!isBindingExpected) {
      await setBound(false);
    }
  }

  return {
    bind() {
      isBindingExpected = true;
      const binding = (pendingBind ??= requestBinding());
      return new Promise(resolve => {
        const timer = setTimeout(resolve, BIND_TIMEOUT_MS);
        binding.then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    },
    unbind() {
      isBindingExpected = false;
      return setBound(false);
    },
  };
}
