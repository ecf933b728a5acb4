import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import { PlusJakartaSans_800ExtraBold } from "@expo-google-fonts/plus-jakarta-sans/800ExtraBold";

export const fontAssets = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

export const fontFamilies = {
  medium: "PlusJakartaSans_500Medium",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
};

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: extraBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  headline: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: extraBold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 19 },
  notice: { fontFamily: semiBold, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 17 },
  overline: { fontFamily: bold, fontSize: 12, lineHeight: 17, textTransform: "uppercase" },
};
