import { useState } from 'react';

import { useOnLeave } from './useOnLeave';

/** Whether a hidden value is showing. It is masked again on leaving the screen or the app. */
export function useReveal(): [isRevealed: boolean, setRevealed: (isRevealed: boolean) => void] {
  const [isRevealed, setRevealed] = useState(false);
  useOnLeave(() => setRevealed(false));
  return [isRevealed, setRevealed];
}
