import { useWindowDimensions } from 'react-native';

const USUAL_PHONE_WIDTH = 360;

/** True on the smallest phones. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < USUAL_PHONE_WIDTH;
}
