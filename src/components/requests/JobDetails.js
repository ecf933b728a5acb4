import { useTranslation } from "react-i18next";

import { joinDetails } from "../../utils/format";
import { formatFairRange } from "../../utils/requestDisplay";
import { Card, Text } from "../common";
import { Fact, FactGrid } from "./Fact";
import { RequestPhotos } from "./RequestPhotos";

function describeSystem({ label, brand, model, installYear }, t) {
  const installed = installYear && t("requests.facts.installed", { year: installYear });
  return joinDetails([label, [brand, model].filter(Boolean).join(" "), installed]);
}

/** The body of a request, the same in the preview and on both sides. `children` come first. */
export function JobDetails({ request, children }) {
  const { t } = useTranslation();
  const { id, snapshot, window, notes } = request;
  const { description, photoIds, part, system, locality } = snapshot;
  const facts = [
    { label: t("requests.facts.fairPrice"), value: formatFairRange(snapshot) },
    { label: t("requests.facts.area"), value: locality },
    { label: t("requests.facts.when"), value: window },
    { label: t("requests.facts.part"), value: part },
    { label: t("requests.facts.system"), value: system && describeSystem(system, t) },
  ];
  return (
    <Card>
      {children}
      <RequestPhotos requestId={id} photoIds={photoIds} />
      {description !== "" && <Text>{description}</Text>}
      <FactGrid facts={facts} />
      <Fact label={t("requests.facts.notes")} value={notes} variant="body" />
    </Card>
  );
}
