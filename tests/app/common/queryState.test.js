import { render, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { QueryState, Text } from "../../../src/components/common";

const NETWORK_ERROR = { status: null, isNetworkError: true };
const NOT_FOUND_ERROR = { status: 404, code: "not_found" };

test.each([
  ["data", { currentData: ["Quote"] }, "Quote"],
  ["the empty state", { currentData: [] }, "No quotes"],
  [
    "the offline state when nothing was loaded",
    { error: NETWORK_ERROR },
    "This needs a connection",
  ],
  ["earlier data while offline", { currentData: ["Quote"], error: NETWORK_ERROR }, "Quote"],
  ["a refusal over earlier data", { currentData: ["Quote"], error: NOT_FOUND_ERROR }, /removed/],
])("shows %s", async (_title, query, expectedText) => {
  render(
    <QueryState query={query} isEmpty={(items) => !items.length} empty={<Text>No quotes</Text>}>
      {(items) => <Text>{items[0]}</Text>}
    </QueryState>,
    { wrapper: PaperProvider },
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
