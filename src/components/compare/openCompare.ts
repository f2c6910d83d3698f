import { router } from 'expo-router';

export function openCompare(entryId: string): void {
  router.navigate({ pathname: '/compare', params: { entryId } });
}
