import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(onChange) {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
