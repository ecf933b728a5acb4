import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.4;

/** Whether the system text size is so large that side-by-side content must stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
