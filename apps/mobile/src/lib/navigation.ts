import { router } from 'expo-router';

/** A screen opened from a link has nothing behind it, so it closes to the radar. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
