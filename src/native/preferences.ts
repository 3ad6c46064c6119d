import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../core/device/storage.types';

export const preferences: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
};
