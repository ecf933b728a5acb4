import { act, render, renderHook, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  TextInput,
} from "react-native";
import { PaperProvider } from "react-native-paper";
import { BottomSheet, Button } from "../../../src/components/common";
import { ToastProvider, useToast } from "../../../src/context/ToastContext";
import { useRevealFocusedInput } from "../../../src/hooks/useRevealFocusedInput";
import { pressButton } from "../../support/renderApp";

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

function showKeyboard() {
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => {
    if (Platform.OS === "ios") DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates });
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates });
  });
}

afterEach(() => jest.restoreAllMocks());

test("a sheet dismisses the keyboard when it opens", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");

  render(<BottomSheet visible title="Filter" onClose={jest.fn()} />, { wrapper: PaperProvider });

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a toast shows above a keyboard that was already open", async () => {
  function ToastButton() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast("Saved")} />;
  }
  render(
    <ToastProvider>
      <ToastButton />
    </ToastProvider>,
    { wrapper: PaperProvider },
  );
  await showKeyboard();

  await pressButton("Save");
  const [container] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  const nativeEvent = { layout: { y: 0, height: WINDOW_HEIGHT } };
  await act(async () => container.props.onLayout({ nativeEvent, persist() {} }));

  expect(StyleSheet.flatten(container.props.style).paddingBottom).toBe(KEYBOARD_HEIGHT);
});

describe("useRevealFocusedInput", () => {
  /** Focuses an input in a viewport 400 points high. Returns the scroll view's `scrollTo` mock. */
  function focusInput({ top, height, offsetY = 0 }) {
    const measureLayout = (_content, onSuccess) => onSuccess(0, top, 320, height);
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({ measureLayout });
    const scrollProps = renderHook(useRevealFocusedInput).result.current;
    scrollProps.ref.current = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
    scrollProps.onLayout({ nativeEvent: { layout: { height: 400 } } });
    scrollProps.onScroll({ nativeEvent: { contentOffset: { y: offsetY } } });
    return scrollProps.ref.current.scrollTo;
  }

  test("scrolls to an input that the keyboard covers", async () => {
    const scrollTo = focusInput({ top: 500, height: 84 });

    await showKeyboard();

    expect(scrollTo).toHaveBeenCalledWith({ y: 224 });
  });

  test("does not scroll when the input is in view", async () => {
    const scrollTo = focusInput({ top: 500, height: 84, offsetY: 300 });

    await showKeyboard();

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
