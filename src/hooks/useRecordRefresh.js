import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectIsOnline } from "../store/device/deviceSlice";
import {
  refreshRequested,
  selectRefreshStatus,
  selectSyncError,
} from "../store/syncQueue/syncQueueSlice";

function selectIsRefreshActive(state) {
  const status = selectRefreshStatus(state);
  const isAboutToStart = status === "due" && selectIsOnline(state) && !selectSyncError(state);
  return status === "running" || isAboutToStart;
}

/** Pull to refresh. `isRefreshing` ignores the refreshes that the app starts by itself. */
export function useRecordRefresh() {
  const dispatch = useDispatch();
  const isActive = useSelector(selectIsRefreshActive);
  const [isRequested, setIsRequested] = useState(false);
  if (isRequested && !isActive) setIsRequested(false);

  function refresh() {
    dispatch(refreshRequested());
    setIsRequested(true);
  }

  return { isRefreshing: isRequested, refresh };
}
