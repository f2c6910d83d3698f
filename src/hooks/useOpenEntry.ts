import { router, useRoute } from 'expo-router';

import { useTheme } from '../contexts/ThemeContext';

/** From a wide Vault List an entry opens beside the list, and from anywhere else on top. */
export function useOpenEntry(): (id: string) => void {
  const { isWide } = useTheme();
  const opensBeside = useRoute().name === 'index' && isWide;
  return (id) =>
    opensBeside ? router.setParams({ entryId: id }) : router.navigate(`/entry/${id}`);
}
