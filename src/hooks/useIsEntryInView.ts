import { useGlobalSearchParams, usePathname } from 'expo-router';

import { useTheme } from '../contexts/ThemeContext';

/** True while the entry is open on its own screen, or beside the list on a wide one. */
export function useIsEntryInView(id: string): boolean {
  const { isWide } = useTheme();
  const path = usePathname();
  const { entryId } = useGlobalSearchParams<{ entryId?: string }>();
  return path === '/' ? isWide && entryId === id : path === `/entry/${id}`;
}
