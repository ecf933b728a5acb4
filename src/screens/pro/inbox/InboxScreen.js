import { useTranslation } from "react-i18next";

import { ActivityButton } from "../../../components/activity/ActivityButton";
import { Badge, Banner, EmptyState, PagedQuery, Screen } from "../../../components/common";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { useListProRequestsInfiniteQuery } from "../../../store/requests/requestsApi";
import { ProGate } from "../ProGate";
import { useAvailability } from "../useAvailability";
import { RequestCard } from "./RequestCard";

function Inbox({ profile }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const query = useLiveQuery(useListProRequestsInfiniteQuery, "inbox");
  const { isAcceptingJobs, setIsAcceptingJobs } = useAvailability(profile);

  const headerItems = (
    <>
      {isAcceptingJobs && !isLargeText && (
        <Badge tone="success" icon="check" label={t("pros.availability.label")} />
      )}
      <ActivityButton />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="inbox-outline"
      title={t("pros.inbox.emptyTitle")}
      message={t(isAcceptingJobs ? "pros.inbox.emptyMessage" : "pros.inbox.pausedMessage", {
        base: profile.base,
      })}
    />
  );

  return (
    <Screen
      large
      title={t("pros.inbox.title")}
      eyebrow={profile.businessName}
      right={headerItems}
      {...query.refreshProps}
    >
      {!isAcceptingJobs && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          message={t("pros.availability.paused")}
          actionLabel={t("pros.availability.resume")}
          onAction={() => setIsAcceptingJobs(true)}
        />
      )}
      <PagedQuery query={query} empty={emptyState}>
        {(requests) =>
          requests.map((request) => <RequestCard key={request.id} request={request} />)
        }
      </PagedQuery>
    </Screen>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  return (
    <ProGate title={t("pros.inbox.title")}>{(profile) => <Inbox profile={profile} />}</ProGate>
  );
}
