import { DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { darkColors, lightColors } from "./colors";
import { fontFamilies } from "./typography";

// Each weight is its own font file; a numeric weight would make Android substitute the system font.
const fonts = configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: "normal" } });

function createTheme(paperTheme, colors, inverseColors) {
  return {
    ...paperTheme,
    fonts,
    colors: {
      ...paperTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: inverseColors.link,
      backdrop: colors.scrim,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors);

export function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.accent,
    },
  };
}
