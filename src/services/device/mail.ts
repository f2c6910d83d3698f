import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { Mail } from '../support';

export const mail: Mail = {
  async compose({ to, subject, body }) {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ recipients: [to], subject, body });
    return true;
  },
};
