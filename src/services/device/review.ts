import { isAvailableAsync, requestReview } from 'expo-store-review';
import { Linking } from 'react-native';

import type { Review } from '../support';

export const review: Review = {
  async request(storePage) {
    // The page comes first because the system rations its prompt and may show nothing.
    if (storePage) {
      await Linking.openURL(storePage);
      return true;
    }
    if (!(await isAvailableAsync())) return false;
    await requestReview();
    return true;
  },
};
