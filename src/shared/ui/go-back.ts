import { router } from 'expo-router';

/** Leaves the current route, also when a link opened it as the first one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
