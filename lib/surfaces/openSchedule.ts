import { router } from 'expo-router';

/** Opens Schedule directly above Home, whichever screens are open. */
export function openSchedule(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/schedule');
}
