import { router } from 'expo-router';

/** For when a task ends. The vault may have locked meanwhile and closed the screens already. */
export function closeScreens(count: number): void {
  if (router.canDismiss()) router.dismiss(count);
}
