import { printAsync } from 'expo-print';

import type { Printer } from '../files';
import { hasErrorCode } from './errorCode';

export const printer: Printer = {
  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // This is how iOS reports a cancelled dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
