import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useSelector } from "react-redux";
import { selectAppearance } from "../store/settings/settingsSlice";
import { darkTheme, lightTheme } from "../styles/theme";

/** Applies the appearance setting, or the system's, to Paper's `useTheme` and the status bar. */
export function ThemeProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = scheme === "dark" ? darkTheme : lightTheme;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
