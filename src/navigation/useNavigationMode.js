import { useState } from "react";
import { useSelector } from "react-redux";
import { selectHomes } from "../store/record/recordSelectors";
import { selectIsAccountRestored } from "../store/record/recordSlice";
import { selectSessionStatus, selectUser } from "../store/session/sessionSlice";

/** Null while stored state is being read. */
function selectNavigationMode(state) {
  const status = selectSessionStatus(state);
  if (status !== "signedIn") {
    return status === "signedOut" ? "guest" : null;
  }
  if (selectUser(state).role === "pro") {
    return "pro";
  }
  if (!selectIsAccountRestored(state)) {
    return null;
  }
  return selectHomes(state).length > 0 ? "owner" : "ownerWithoutHome";
}

/**
 * Which set of screens the session calls for. Null only at launch: during a sign-in, the mode is
 * "guest" until the account's stored record has been read.
 * @returns {"guest" | "pro" | "owner" | "ownerWithoutHome" | null}
 */
export function useNavigationMode() {
  const mode = useSelector(selectNavigationMode);
  const [hasLaunched, setHasLaunched] = useState(mode !== null);
  if (mode !== null && !hasLaunched) setHasLaunched(true);
  return mode ?? (hasLaunched ? "guest" : null);
}
