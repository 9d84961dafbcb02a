import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../services/storageServices';

export function createNativeStorage(): KeyValueStorage {
  return createAsyncStorage('emberfly');
}
