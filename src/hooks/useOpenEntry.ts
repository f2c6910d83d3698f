import { router } from 'expo-router';

import { useTheme } from '../contexts/ThemeContext';

/** For the Vault tab, where a wide screen opens an entry beside the list. */
export function useOpenEntry(): (id: string) => void {
  const { isWide } = useTheme();
  return (id) => (isWide ? router.setParams({ entryId: id }) : router.navigate(`/entry/${id}`));
}
