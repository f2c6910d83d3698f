import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

import { withDeadline } from '../../lib/deadline';
import type { Printer } from '../files';
import { hasErrorCode } from './errorCode';

/** Android answers once a web view has drawn the page. iOS answers when its dialog closes. */
const ANDROID_DEADLINE_MS = 30_000;

export const printer: Printer = {
  async print(html) {
    try {
      const printing = printAsync({ html });
      await (Platform.OS === 'android' ? withDeadline(printing, ANDROID_DEADLINE_MS) : printing);
    } catch (error) {
      // This is how iOS reports a cancelled dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
