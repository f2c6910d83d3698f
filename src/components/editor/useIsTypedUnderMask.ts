import { useState } from 'react';

import { useOnLeave } from '../../hooks/useOnLeave';

/** True once a masked value changes, until it is revealed or the user leaves the screen or the app. */
export function useIsTypedUnderMask(value: string, isMasked: boolean): boolean {
  const [restingValue, setRestingValue] = useState(value);
  useOnLeave(() => setRestingValue(value));
  if (!isMasked && value !== restingValue) setRestingValue(value);
  return value !== restingValue;
}
