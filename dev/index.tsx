import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// A conditional `require` would bundle both variants, and Mapbox does not bundle for the browser.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./PhoneApp'),
);

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
