import { useIsLargeText } from "./useIsLargeText";
import { useIsNarrowWindow } from "./useIsNarrowWindow";

/** Whether a line holds few characters, because the window is narrow or the text is large. */
export function useIsCompactLayout() {
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return isNarrow || isLargeText;
}
