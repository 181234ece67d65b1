import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from '../types';

export const secureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
};
