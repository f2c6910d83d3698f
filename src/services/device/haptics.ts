import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../system';

export const haptics: Haptics = {
  tick() {
    // On Android `selectionAsync` drives the motor itself, not the system's touch feedback.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : selectionAsync();
    feedback.catch(() => {
      // Nothing depends on a tick.
    });
  },
};
