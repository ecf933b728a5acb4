import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@react-native-community/datetimepicker", () => () => null);
// The real createURL reads the scheme from the native build's manifest.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `homestamp://${path.replace(/^\//, "")}`,
  getInitialURL: jest.fn(async () => null),
  openURL: jest.fn(async () => true),
}));

// React Navigation sets state from a 32 ms timer after each tab change, which no test can await.
const logError = console.error;
console.error = (message, ...values) => {
  const isTabTimerWarning = values[0] === "BottomTabView" && message.includes("not wrapped in act");
  if (!isTabTimerWarning) logError(message, ...values);
};

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => AsyncStorage.clear());
