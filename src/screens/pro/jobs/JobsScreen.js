import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActivityButton } from "../../../components/activity/ActivityButton";
import { ChipRow, EmptyState, ListCard, PagedQuery, Screen } from "../../../components/common";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { useListProRequestsInfiniteQuery } from "../../../store/requests/requestsApi";
import { ProGate } from "../ProGate";
import { JobRow } from "./JobRow";

const GROUPS = ["scheduled", "past"];

function Jobs({ profile, navigation }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState("scheduled");
  const query = useLiveQuery(useListProRequestsInfiniteQuery, group);

  const emptyState = (
    <EmptyState
      icon="briefcase-outline"
      title={t(`pros.jobs.${group}.emptyTitle`)}
      message={t(`pros.jobs.${group}.emptyMessage`)}
      actionLabel={t("pros.jobs.openInbox")}
      onAction={() => navigation.navigate("Inbox")}
    />
  );

  return (
    <Screen
      large
      title={t("pros.jobs.title")}
      eyebrow={profile.businessName}
      right={<ActivityButton />}
      {...query.refreshProps}
    >
      <ChipRow
        label={t("pros.jobs.title")}
        options={GROUPS.map((value) => ({ value, label: t(`pros.jobs.${value}.label`) }))}
        value={group}
        onChange={setGroup}
      />
      <PagedQuery query={query} empty={emptyState}>
        {(requests) => (
          <ListCard>
            {requests.map((request) => (
              <JobRow key={request.id} request={request} />
            ))}
          </ListCard>
        )}
      </PagedQuery>
    </Screen>
  );
}

export function JobsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ProGate title={t("pros.jobs.title")}>
      {(profile) => <Jobs profile={profile} navigation={navigation} />}
    </ProGate>
  );
}
