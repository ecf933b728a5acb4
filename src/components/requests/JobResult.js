import { useTranslation } from "react-i18next";

import { formatDate } from "../../utils/format";
import { formatPrice } from "../../utils/requestDisplay";
import { Fact, FactGrid } from "./Fact";
import { RequestPhotos } from "./RequestPhotos";

/** The costs, work and invoice of a completed job. */
export function JobResult({ request }) {
  const { t } = useTranslation();
  const { quotedCents, finalCostCents, costReason, workDone, completedOn, invoicePhotoId } =
    request.job;
  const costs = [
    { label: t("requests.job.finalCost"), value: formatPrice(finalCostCents) },
    { label: t("requests.job.quoted"), value: formatPrice(quotedCents) },
  ];
  return (
    <>
      <FactGrid facts={costs} />
      <Fact variant="body" label={t("requests.job.costReason")} value={costReason} />
      <Fact
        variant="body"
        label={t("requests.job.workDone", { date: formatDate(completedOn) })}
        value={workDone}
      />
      <RequestPhotos requestId={request.id} photoIds={invoicePhotoId ? [invoicePhotoId] : []} />
    </>
  );
}
