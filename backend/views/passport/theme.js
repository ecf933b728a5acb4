import { createRequire } from "node:module";

const { resolve } = createRequire(import.meta.url);

export function resolveFont(packageName, familyName, style) {
  return resolve(`@expo-google-fonts/${packageName}/${style}/${familyName}_${style}.ttf`);
}

export const fontFiles = {
  medium: resolveFont("plus-jakarta-sans", "PlusJakartaSans", "500Medium"),
  bold: resolveFont("plus-jakarta-sans", "PlusJakartaSans", "700Bold"),
  extraBold: resolveFont("plus-jakarta-sans", "PlusJakartaSans", "800ExtraBold"),
};

/** The light palette of LOOK.md, for the PDF. page/theme.css has the page's light and dark values. */
export const colors = {
  heroStart: "#7C3AED",
  heroEnd: "#5B21B6",
  onHero: "#FFFFFF",
  surface: "#FFFFFF",
  outline: "#EADCFB",
  text: "#1F1633",
  textSecondary: "#6B5F82",
};

export const toneColors = {
  neutral: { text: "#6D28D9", container: "#F3E8FF" },
  accent: { text: "#BE185D", container: "#FCE7F3" },
  success: { text: "#15703A", container: "#E7F8ED" },
  warning: { text: "#9A4708", container: "#FFF3E0" },
  error: { text: "#B91C1C", container: "#FEECEC" },
};
