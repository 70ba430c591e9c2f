import { type Href, router } from 'expo-router';
import { Linking } from 'react-native';

import { useSessionStore } from '@/stores/session-store';
import { showRefusal } from '@/utils/feedback';

/** Goes back, or to the user's first screen when a link opened the screen directly. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace(getStartRoute());
}

/** A navigation to a route that the user's role cannot open is ignored, so "/" is not enough. */
function getStartRoute(): Href {
  const user = useSessionStore.getState().session?.user;
  if (!user) return '/sign-in';
  if (!user.hasProfile) return '/welcome';
  return user.role === 'staff' ? '/staff/queue' : '/';
}

/** Opens a web, mail or telephone link in the phone's own app. */
export function openLink(url: string) {
  Linking.openURL(url).catch(() => showRefusal('No app on this phone can open that link.'));
}
