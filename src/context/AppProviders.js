import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { i18n } from "../locales/i18n";
import { ServicesContext } from "./ServicesContext";
import { ThemeProvider } from "./ThemeProvider";

export function AppProviders({ services, store, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>{children}</ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
