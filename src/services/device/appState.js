import { AppState } from "react-native";

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
