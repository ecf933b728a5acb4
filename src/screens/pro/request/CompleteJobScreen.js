import { REQUEST_LIMITS } from "@homestamp/domain/proRequests";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Banner,
  FormScreen,
  LoadingGate,
  MoneyField,
  RequiredTextField,
  SectionHeader,
} from "../../../components/common";
import { PhotoField } from "../../../components/photos/PhotoField";
import { useClosingApiForm } from "../../../hooks/useClosingApiForm";
import { useCompleteJobMutation, useGetRequestQuery } from "../../../store/requests/requestsApi";
import { formatPrice } from "../../../utils/requestDisplay";

function CompleteJobForm({ request }) {
  const { t } = useTranslation();
  const [completeJob] = useCompleteJobMutation();
  const { quotedCents } = request.job;

  function submitCompletion({ photos, finalCostCents, workDone, costReason }) {
    return completeJob({
      id: request.id,
      invoice: photos[0],
      finalCostCents,
      workDone,
      costReason: finalCostCents > quotedCents ? costReason : undefined,
    }).unwrap();
  }

  const form = useClosingApiForm({
    defaultValues: { finalCostCents: quotedCents, costReason: "", workDone: "", photos: [] },
    doneMessage: t("pros.complete.done"),
    onSubmit: submitCompletion,
  });
  const { control } = form;
  const isAboveQuote = useWatch({ control, name: "finalCostCents" }) > quotedCents;

  return (
    <FormScreen
      form={form}
      title={t("pros.complete.title")}
      submitLabel={t("pros.complete.submit")}
    >
      <SectionHeader title={request.title} />
      <MoneyField
        required
        control={control}
        name="finalCostCents"
        label={t("requests.job.finalCost")}
        hint={t("pros.complete.quoted", { amount: formatPrice(quotedCents) })}
      />
      {isAboveQuote && (
        <RequiredTextField
          multiline
          control={control}
          name="costReason"
          label={t("requests.job.costReason")}
          maxLength={REQUEST_LIMITS.costReasonLength}
        />
      )}
      <RequiredTextField
        multiline
        control={control}
        name="workDone"
        label={t("pros.complete.workDone")}
        placeholder={t("pros.complete.workDoneExample")}
        maxLength={REQUEST_LIMITS.workDoneLength}
      />
      <SectionHeader title={t("pros.complete.invoice")} detail={t("pros.complete.optional")} />
      <PhotoField control={control} name="photos" maxCount={1} />
      <Banner icon="shield-check-outline" message={t("pros.complete.permanent")} />
    </FormScreen>
  );
}

export function CompleteJobScreen({ route }) {
  const { t } = useTranslation();
  return (
    <LoadingGate
      title={t("pros.complete.title")}
      query={useGetRequestQuery(route.params.requestId)}
    >
      {(request) => <CompleteJobForm request={request} />}
    </LoadingGate>
  );
}
