import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

export function openKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };
  return act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }));
}

/** React Native keeps the keyboard's state between tests, so call this in `afterEach`. */
export function closeKeyboard() {
  return act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
}
