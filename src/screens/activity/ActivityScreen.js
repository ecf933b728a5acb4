import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ListCard, PagedQuery, Screen } from "../../components/common";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import {
  useListActivitiesInfiniteQuery,
  useMarkActivitiesReadMutation,
} from "../../store/activity/activityApi";
import { ActivityRow } from "./ActivityRow";

export function ActivityScreen() {
  const { t } = useTranslation();
  const query = useLiveQuery(useListActivitiesInfiniteQuery);
  const [markRead] = useMarkActivitiesReadMutation();
  const latestUnreadId = query.data?.pages[0].items.find(({ isRead }) => !isRead)?.id;

  useEffect(() => {
    if (latestUnreadId) markRead(latestUnreadId);
  }, [latestUnreadId, markRead]);

  const emptyState = (
    <EmptyState
      icon="bell-outline"
      title={t("activity.emptyTitle")}
      message={t("activity.emptyMessage")}
    />
  );

  return (
    <Screen title={t("activity.title")} {...query.refreshProps}>
      <PagedQuery query={query} empty={emptyState}>
        {(activities) => (
          <ListCard>
            {activities.map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          </ListCard>
        )}
      </PagedQuery>
    </Screen>
  );
}
