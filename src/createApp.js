import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary } from "./components/common/ErrorBoundary";
import { AppProviders } from "./context/AppProviders";
import { useNavigationMode } from "./navigation/useNavigationMode";
import { RootNavigator } from "./navigation/RootNavigator";
import { createStore } from "./store/createStore";
import { fontAssets } from "./styles/typography";

const FONTS = { ...fontAssets, ...MaterialCommunityIcons.font };

/** Keeps the splash screen until the fonts and the stored session are loaded. */
function SplashGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useNavigationMode() !== null;
  const isReady = (areFontsLoaded || fontError !== null) && isRestored;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hideAsync();
    }
  }, [isReady]);

  return isReady ? children : null;
}

/**
 * Builds the store and the root component. Entry points differ only in the `services` they pass.
 * The children of `App` render above the screens.
 */
export function createApp(services) {
  SplashScreen.preventAutoHideAsync();
  const store = createStore(services);

  function App({ children }) {
    return (
      <AppProviders services={services} store={store}>
        <SplashGate>
          <ErrorBoundary>
            {({ isReopened }) => (
              <RootNavigator opensLaunchUrl={!isReopened}>{children}</RootNavigator>
            )}
          </ErrorBoundary>
        </SplashGate>
      </AppProviders>
    );
  }

  return { App, store };
}
