import { usePreventRemove } from 'expo-router/react-navigation';

/**
 * For a step whose work cannot be called off. The back button, Android's back and iOS's swipe all
 * go one step back, but not during that work. Returns the handler for the back button.
 */
export function useStepBack(onBack: () => void, isWorking: boolean): () => void {
  function goBack(): void {
    if (!isWorking) onBack();
  }

  usePreventRemove(true, goBack);
  return goBack;
}
