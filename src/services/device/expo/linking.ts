import * as Linking from 'expo-linking';

import type { IncomingLinks, UrlOpener } from '../types';

export const expoUrlOpener: UrlOpener = {
  // `canOpenURL` would need each scheme declared in the native manifests; `openURL` does not.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};

export const expoIncomingLinks: IncomingLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  watchUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
