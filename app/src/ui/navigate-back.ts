import { router } from 'expo-router';

/** A screen opened by a link or a notification has no history, so it returns to the map. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
