import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics');

it("ticks with the platform's own touch feedback", () => {
  const feedback = Platform.select({ ios: selectionAsync, android: performAndroidHapticsAsync });
  feedback.mockResolvedValue();
  haptics.tick();
  expect(feedback).toHaveBeenCalledTimes(1);
});
