import { render, screen } from "@testing-library/react-native";
import "../../../src/locales/i18n";
import { TabBar } from "../../../src/navigation/TabBar";

test("the tab bar ends above the home indicator", async () => {
  const state = { index: 0, routes: [{ key: "home", name: "Home" }] };

  render(<TabBar state={state} insets={{ bottom: 34 }} />);

  await screen.findByRole("tab");
  expect(screen.root).toHaveStyle({ paddingBottom: 34 });
});
