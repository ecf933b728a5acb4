import { NavigationContainer } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { Dimensions, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { FieldRow, Screen } from "../../../src/components/common";

jest.mock("../../../src/hooks/useIsOnline", () => ({ useIsOnline: () => true }));

const getStyle = (element) => StyleSheet.flatten(element.props.style);

describe("Screen", () => {
  function renderScreen(insets) {
    render(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0, ...insets }}>
        <NavigationContainer>
          <Screen title="Tasks" />
        </NavigationContainer>
      </SafeAreaInsetsContext>,
    );
    return screen.UNSAFE_getByType(KeyboardAvoidingView);
  }

  test("starts its header below the status bar", () => {
    const [header] = renderScreen({ top: 59 }).props.children;

    expect(getStyle(header).paddingTop).toBeGreaterThanOrEqual(59);
  });

  test("ends above the home indicator", () => {
    const frame = renderScreen({ bottom: 34 }).parent;

    expect(getStyle(frame).paddingBottom).toBe(34);
  });
});

test.each([
  [1, "row"],
  [2, undefined],
])("at font scale %d, FieldRow has the flex direction %s", (fontScale, expectedDirection) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

  render(
    <FieldRow>
      <View />
      <View />
    </FieldRow>,
  );

  expect(getStyle(screen.root).flexDirection).toBe(expectedDirection);
});
