import { useEffect } from 'react';

import { useServices } from '../../contexts/AppContext';

/** Blocks screen capture. iOS refuses until it has a window, so a refusal is tried again. */
export function useScreenGuard(): void {
  const { screenGuard } = useServices();

  useEffect(() => {
    let retry: ReturnType<typeof setTimeout>;
    function protect(): void {
      screenGuard.protect().catch(() => (retry = setTimeout(protect, 500)));
    }
    protect();
    return () => clearTimeout(retry);
  }, [screenGuard]);
}
