import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { FONT_ASSETS } from '../configs/fontAssets';
import { AppContext } from '../context/AppContext';
import { useLaunch } from '../hooks/useLaunch';
import { LaunchScreen } from '../screens/launchScreen/LaunchScreen';
import type { Services } from '../services/types';
import { AppNavigator } from './AppNavigator';

/** Shows the navigator once the fonts and the stored data have loaded. */
export function AppLoader({ services }: { services: Services }) {
  // After a font error the app continues with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const { context, failure, reloadApp, recoverPhotos } = useLaunch(services);

  useEffect(() => {
    if (areFontsSettled) services.system.hideSplashScreen();
  }, [areFontsSettled, services]);

  if (!areFontsSettled || !context) {
    const visibleFailure = areFontsSettled ? failure : undefined;
    return (
      <LaunchScreen failure={visibleFailure} onRetry={reloadApp} onRecoverPhotos={recoverPhotos} />
    );
  }
  return (
    <AppContext value={context}>
      <ErrorBoundary>
        <OverlayHost>
          <AppNavigator />
        </OverlayHost>
      </ErrorBoundary>
    </AppContext>
  );
}
