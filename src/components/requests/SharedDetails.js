import { useTranslation } from "react-i18next";

import { SectionHeader } from "../common";
import { JobDetails } from "./JobDetails";
import { SharedHistory } from "./SharedHistory";

/** The job and the history of a sent request. */
export function SharedDetails({ request, title }) {
  const { t } = useTranslation();
  const { history } = request.snapshot;
  return (
    <>
      <SectionHeader title={title} />
      <JobDetails request={request} />
      {history.length > 0 && <SectionHeader title={t("requests.history.title")} />}
      <SharedHistory requestId={request.id} history={history} />
    </>
  );
}
