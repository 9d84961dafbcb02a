import { Platform } from 'react-native';

export function setPlatform(os: 'ios' | 'android') {
  Object.assign(Platform, { OS: os });
}

/** Returns what a native module's `reject(code, message)` gives JavaScript. */
export function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}
