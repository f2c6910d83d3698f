import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Preferences } from '../storage';

export const preferences: Preferences = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
};
