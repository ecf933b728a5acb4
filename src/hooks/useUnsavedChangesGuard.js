import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirmDiscard } from "./useConfirmDiscard";

/**
 * Asks before the screen closes while `isDirty` is true.
 * @returns {() => void} `allowExit`, to call before navigating away after a save
 */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowed.current = true;
  };
}
