import { router } from 'expo-router';
import { Linking } from 'react-native';

import { showRefusal } from '@/utils/feedback';

/** Goes back, or to the first tab when a link opened the screen directly. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a web, mail or telephone link in the phone's own app. */
export function openLink(url: string) {
  Linking.openURL(url).catch(() => showRefusal('No app on this phone can open that link.'));
}
