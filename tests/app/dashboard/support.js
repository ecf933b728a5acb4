import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressButton } from "../../support/renderApp";

export const TODAY = "2027-01-10";

const TIMER_NAMES = ["Timeout", "Interval", "Immediate"].flatMap((name) => [
  `set${name}`,
  `clear${name}`,
]);
const OTHER_CLOCK_NAMES = [
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "cancelAnimationFrame",
];

/** Fixes `Date` at 9 in the morning of `TODAY`, local time. Timers stay real. */
export function fixDateForEachTest() {
  beforeEach(() => {
    const doNotFake = [...TIMER_NAMES, ...OTHER_CLOCK_NAMES];
    jest.useFakeTimers({ now: new Date(2027, 0, 10, 9), doNotFake });
  });
  afterEach(() => jest.useRealTimers());
}

export async function pickOption(fieldLabel, optionLabel) {
  const isInSheet = Platform.OS === "ios";
  if (isInSheet) await pressButton(fieldLabel);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === fieldLabel);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  await act(async () => fireEvent(picker, "valueChange", option.props.value));
  if (isInSheet) await pressButton("Done");
}

export async function toggleSwitch(label, value) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, "valueChange", value));
}

/** Waits until the fake server's `table` matches `expectedRows`, which means that they synced. */
export function waitForRows(server, table, expectedRows) {
  return waitFor(() => expect(server.database.list(table)).toMatchObject(expectedRows));
}
