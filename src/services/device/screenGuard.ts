import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { leftToRightGuard } from '../../../modules/left-to-right-guard';
import type { ScreenGuard } from '../system';

const STRONGEST_BLUR = 1;

let windowCount = 0;
let workCount = 0;

export const screenGuard: ScreenGuard = {
  async protect() {
    // On Android, blocking captures also blanks the app in Recents.
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(STRONGEST_BLUR);
    // Android can mount the running app in a new, unprotected window, as after a change of text
    // size. The library ignores a key that it has seen, so each window gets its own.
    windowCount += 1;
    await preventScreenCaptureAsync(`window-${windowCount}`);
    if (Platform.OS === 'ios') await leftToRightGuard().apply();
  },

  keepAwakeDuring(work) {
    workCount += 1;
    const tag = `work-${workCount}`;
    // Android refuses both while the app has no window. The work goes on regardless.
    Promise.allSettled([activateKeepAwakeAsync(tag), work])
      .then(() => deactivateKeepAwake(tag))
      .catch(() => undefined);
    return work;
  },
};
