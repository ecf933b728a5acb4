import { render } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { PaperProvider } from "react-native-paper";
import { BottomSheet } from "../../../src/components/common";

test("Android back closes the sheet and not the screen below it", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  render(<BottomSheet visible title="Filter" onClose={onClose} />, { wrapper: PaperProvider });
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});
