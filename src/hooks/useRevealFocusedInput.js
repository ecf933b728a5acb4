import { useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

// Leaves room for the field's frame and its message.
const BOTTOM_MARGIN = 40;

/**
 * Returns props for a `ScrollView` that keep its focused input in view when the keyboard opens.
 * iOS does not scroll to a multiline input, and does not know of a footer above the keyboard.
 */
export function useRevealFocusedInput() {
  const scrollViewRef = useRef(null);
  const viewport = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    function revealInput(_left, top, _width, height) {
      const minOffsetY = Math.min(top, top + height + BOTTOM_MARGIN - viewport.current.height);
      if (minOffsetY > viewport.current.offsetY) scrollViewRef.current?.scrollTo({ y: minOffsetY });
    }

    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const content = scrollViewRef.current?.getInnerViewRef();
      // `measureLayout` does not call back for an input outside `content`.
      if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, revealInput);
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewport.current.offsetY = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 100,
  };
}
