/** Options of a route whose screen renders a `SheetFrame`. Dialogs and toasts stay above it. */
export const sheetScreenOptions = {
  presentation: "containedTransparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
};
