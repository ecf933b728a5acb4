import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useGetActivitySummaryQuery } from "../../store/activity/activityApi";
import { selectUser } from "../../store/session/sessionSlice";
import { refreshRequested } from "../../store/syncQueue/syncQueueSlice";
import { IconButton } from "../common";

const POLLING_INTERVAL_MS = 30_000;

/** The bell, with the number of unread activities. */
export function ActivityButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOwner = useSelector(selectUser)?.role === "owner";
  const { data } = useLiveQuery(useGetActivitySummaryQuery, undefined, POLLING_INTERVAL_MS);
  const { unreadCount = 0, latestId } = data ?? {};

  // A completed job or a transfer has changed the record.
  useEffect(() => {
    if (isOwner && latestId) dispatch(refreshRequested());
  }, [dispatch, isOwner, latestId]);

  return (
    <IconButton
      icon="bell-outline"
      label={t("activity.open", { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Activity")}
    />
  );
}
