import { laserHostSchema } from '../../schemas/laserProfile';

export const MAX_SSID_LENGTH = 32;

/** The limits of a WPA passphrase. */
export const WIFI_PASSWORD_LENGTH_RANGE = { min: 8, max: 63 };

/** Accepts an address pasted from a browser. Returns null unless a host on the local network remains. */
export function parseHost(text: string): string | null {
  const host = text
    .trim()
    .replace(/^http:\/\//i, '')
    .replace(/\/$/, '');
  return laserHostSchema.safeParse(host).data ?? null;
}

/** Trims the space that a phone's keyboard appends to a suggested word. */
export function parseSsid(text: string): string | null {
  const ssid = text.trim();
  return ssid.length > 0 && ssid.length <= MAX_SSID_LENGTH ? ssid : null;
}

/** An empty password is an open network. */
export function parseWifiPassword(text: string): string | null {
  const { min, max } = WIFI_PASSWORD_LENGTH_RANGE;
  return text === '' || (text.length >= min && text.length <= max)
    ? text
    : null;
}
