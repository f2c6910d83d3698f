import { usePreventRemove } from 'expo-router/react-navigation';

/** Ignores the back button, Android's back and iOS's swipe during work that cannot be cancelled. */
export function useStayWhile(isWorking: boolean): void {
  usePreventRemove(isWorking, () => undefined);
}
