import { isLiveRequest, isTakingQuotes } from "@homestamp/domain/proRequests";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { QueryState, Screen } from "../../../components/common";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { SharedDetails } from "../../../components/requests/SharedDetails";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { useGetRequestQuery } from "../../../store/requests/requestsApi";
import { refreshRequested } from "../../../store/syncQueue/syncQueueSlice";
import { CancelRequestButton } from "./CancelRequestButton";
import { JobCard } from "./JobCard";
import { QuoteList } from "./QuoteList";
import { RequestNotice } from "./RequestNotice";
import { RequestProgress } from "./RequestProgress";
import { SendAgainButton } from "./SendAgainButton";
import { WaitingPros } from "./WaitingPros";

export function RequestDetailScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useLiveQuery(useGetRequestQuery, route.params.requestId);
  const entryId = query.currentData?.job?.entryId;

  useEffect(() => {
    if (entryId) dispatch(refreshRequested());
  }, [dispatch, entryId]);

  return (
    <Screen title={t("requests.detail.title")} {...query.refreshProps}>
      <QueryState query={query}>
        {(request) => (
          <>
            {isLiveRequest(request) && (
              <HazardBanner hazards={request.snapshot.hazards} screenHeading={request.title} />
            )}
            <RequestProgress request={request} />
            <RequestNotice request={request} />
            {request.job && request.status !== "cancelled" && <JobCard request={request} />}
            <QuoteList request={request} />
            {isTakingQuotes(request) && <WaitingPros request={request} />}
            <SendAgainButton request={request} />
            <SharedDetails request={request} title={t("requests.detail.shared")} />
            <CancelRequestButton request={request} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
