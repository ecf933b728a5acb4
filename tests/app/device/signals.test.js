import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { appState } from "../../../src/services/device/appState";
import { connectivity } from "../../../src/services/device/connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("reports the app state %s as isForeground %s", (state, expectedIsForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as isOnline %s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitChange] = NetInfo.addEventListener.mock.lastCall;

  emitChange({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
