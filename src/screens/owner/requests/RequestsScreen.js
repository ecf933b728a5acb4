import { isLiveRequest } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  EmptyState,
  IconButton,
  ListCard,
  PagedQuery,
  Screen,
  SectionHeader,
} from "../../../components/common";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { selectCurrentHomeId } from "../../../store/record/recordSelectors";
import { useListOwnerRequestsInfiniteQuery } from "../../../store/requests/requestsApi";
import { RequestRow } from "./RequestRow";

function RequestSection({ title, requests }) {
  if (requests.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </ListCard>
    </>
  );
}

export function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useListOwnerRequestsInfiniteQuery, useSelector(selectCurrentHomeId));
  const openForm = () => navigation.navigate("RequestForm");

  const emptyState = (
    <EmptyState
      icon="account-hard-hat-outline"
      tone="accent"
      title={t("requests.list.emptyTitle")}
      message={t("requests.list.emptyMessage")}
      actionLabel={t("requests.list.emptyAction")}
      actionIcon="plus"
      onAction={openForm}
    />
  );

  return (
    <Screen
      title={t("requests.list.title")}
      right={
        <IconButton
          variant="filled"
          icon="plus"
          label={t("requests.list.add")}
          onPress={openForm}
        />
      }
      {...query.refreshProps}
    >
      <PagedQuery query={query} empty={emptyState}>
        {(requests) => (
          <>
            <RequestSection
              title={t("requests.list.live")}
              requests={requests.filter(isLiveRequest)}
            />
            <RequestSection
              title={t("requests.list.past")}
              requests={requests.filter((request) => !isLiveRequest(request))}
            />
          </>
        )}
      </PagedQuery>
    </Screen>
  );
}
