import { useWindowDimensions } from 'react-native';

const MIN_ROOMY_HEIGHT = 600;

/** True where few rows fit: on the smallest phones, on a phone held sideways, and at large text. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_ROOMY_HEIGHT;
}
