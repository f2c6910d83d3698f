import { useWindowDimensions } from 'react-native';

/** No phone is wider than this, and no tablet narrower. */
const MAX_PHONE_WIDTH = 500;

/** True for a phone on its side, where height is scarce. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_PHONE_WIDTH && width > MAX_PHONE_WIDTH;
}
