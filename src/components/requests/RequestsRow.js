import { isLiveRequest } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { selectCurrentHomeId } from "../../store/record/recordSelectors";
import { useListOwnerRequestsInfiniteQuery } from "../../store/requests/requestsApi";
import { joinDetails } from "../../utils/format";
import { RouteRow } from "../common";

const POLLING_INTERVAL_MS = 60_000;

/** The dashboard's link to the requests, with the quotes and jobs that are waiting. */
export function RequestsRow() {
  const { t } = useTranslation();
  const homeId = useSelector(selectCurrentHomeId);
  const query = useLiveQuery(useListOwnerRequestsInfiniteQuery, homeId, POLLING_INTERVAL_MS);
  const liveRequests = query.currentData?.pages[0].items.filter(isLiveRequest) ?? [];

  function describeStatus(status) {
    const count = liveRequests.filter((request) => request.status === status).length;
    return count > 0 && t(`requests.row.${status}`, { count });
  }

  const summary = joinDetails(["quoted", "accepted", "open"].map(describeStatus));
  return (
    <RouteRow
      routeName="Requests"
      icon="account-hard-hat-outline"
      tone="accent"
      title={t("requests.list.title")}
      subtitle={summary || t("requests.row.empty")}
    />
  );
}
