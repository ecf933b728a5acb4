import { useTranslation } from "react-i18next";

import { Banner, Button, Card, QueryState, Screen } from "../../../components/common";
import { JobResult } from "../../../components/requests/JobResult";
import { SharedDetails } from "../../../components/requests/SharedDetails";
import { useLiveQuery } from "../../../hooks/useLiveQuery";
import { useGetRequestQuery } from "../../../store/requests/requestsApi";
import { RequestHeading } from "../RequestHeading";
import { ContactCard } from "./ContactCard";
import { OwnQuoteCard } from "./OwnQuoteCard";
import { WithdrawButton } from "./WithdrawButton";

const ACTIONS_BY_STAGE = {
  new: { routeName: "QuoteForm", icon: "tag-text-outline" },
  quoted: { routeName: "QuoteForm", icon: "pencil-outline" },
  scheduled: { routeName: "CompleteJob", icon: "check" },
};

function getNoticeKey({ stage, cancelReason, isInherited }) {
  if (stage === "cancelled") return `cancelled.${cancelReason}`;
  return stage === "scheduled" && isInherited ? "inherited" : null;
}

function RequestBody({ request }) {
  const { t } = useTranslation();
  const noticeKey = getNoticeKey(request);
  const isActive = request.stage in ACTIONS_BY_STAGE;
  const hazards = isActive ? request.snapshot.hazards : [];
  return (
    <>
      <Card>
        <RequestHeading request={request} />
        {request.stage === "completed" && <JobResult request={request} />}
      </Card>
      {noticeKey && <Banner message={t(`pros.notices.${noticeKey}`)} />}
      {hazards.map(({ title }) => (
        <Banner key={title} tone="error" message={t("pros.notices.hazard", { title })} />
      ))}
      {request.contact && <ContactCard contact={request.contact} />}
      {request.stage !== "completed" && <OwnQuoteCard request={request} />}
      <SharedDetails request={request} title={t("pros.request.details")} />
      <WithdrawButton request={request} />
    </>
  );
}

export function ProRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useLiveQuery(useGetRequestQuery, requestId);
  const { stage, job } = query.currentData ?? {};
  const action = ACTIONS_BY_STAGE[stage];

  const footer = action && (
    <Button
      icon={action.icon}
      label={t(`pros.request.actions.${stage}`)}
      onPress={() => navigation.navigate(action.routeName, { requestId })}
    />
  );

  return (
    <Screen
      title={t(job ? "pros.request.jobTitle" : "pros.request.title")}
      footer={footer}
      {...query.refreshProps}
    >
      <QueryState query={query}>{(request) => <RequestBody request={request} />}</QueryState>
    </Screen>
  );
}
