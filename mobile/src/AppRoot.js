import { ExpoRoot } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AppContext } from './hooks/use-app';
import { useAppFonts } from './theme/fonts';

/** Renders the routes once the stored session is known, so that a reloaded URL keeps its screen. */
export function AppRoot({ app, routeContext }) {
  const areFontsReady = useAppFonts();
  const isRestored = useStore(app.session, (state) => state.isRestored);
  const isReady = areFontsReady && isRestored;

  useEffect(() => {
    app.session.getState().restoreSession();
  }, [app]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={app}>
      <ExpoRoot context={routeContext} />
    </AppContext>
  );
}
