import { act, screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";
import { fillField, renderOwnerApp } from "../../support/renderApp";

/** Reports a back swipe as the native stack does: cancelled if the screen prevents its dismissal. */
function swipeBack() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  return act(async () => report({ nativeEvent: { dismissCount: 1 } }));
}

test("closes a form that has no typed text", async () => {
  await renderOwnerApp({ route: ["EntryForm"] });

  await swipeBack();

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("asks before discarding typed text", async () => {
  await renderOwnerApp({ route: ["EntryForm"] });
  await fillField("What was it for?", "New flapper");

  await swipeBack();

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});
