import * as Linking from 'expo-linking';

import type { IncomingLinks, UrlOpener } from '../types';

export const expoUrlOpener: UrlOpener = {
  // `canOpenURL` is not called first, because it is false for a scheme that the manifests omit.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      // iOS also rejects when the user cancels its prompt for a `tel:` URL.
      () => Linking.canOpenURL(url).catch(() => false),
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
