import { Dimensions } from "react-native";

const TEXT_SELECTOR = "[dir=auto]";

/** Returns the props of the `Text` or `TextInput` that rendered `element`, which the DOM lacks. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  let fiber = element[fiberKey].return;
  while (!fiber.type?.render) {
    fiber = fiber.return;
  }
  return fiber.memoizedProps;
}

function scaleText(element, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
  if (lineHeight !== "normal") {
    element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
  }
}

/** Imitates the phone's text size setting. react-native-web always uses a `fontScale` of 1. */
export function simulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  reportFontScale();
  Dimensions.addEventListener("change", reportFontScale);

  // A render that changes a text's font size overwrites the scaled size.
  const scaledSizes = new WeakMap();
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      if (scaledSizes.get(element) !== element.style.fontSize) {
        scaleText(element, fontScale);
        scaledSizes.set(element, element.style.fontSize);
      }
    }
  });
  observer.observe(document.body, { childList: true, subtree: true, attributeFilter: ["style"] });
}
