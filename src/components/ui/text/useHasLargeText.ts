import { useWindowDimensions } from 'react-native';

/** True at the system's largest text sizes, where words need all the room there is. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.5;
}
