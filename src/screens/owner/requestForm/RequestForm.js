import { LIMITS } from "@homestamp/domain/limits";
import { isTakingQuotes } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";

import { Banner, PickerField, Screen, SectionHeader, TextField } from "../../../components/common";
import { HazardBanner } from "../../../components/diagnosis/HazardBanner";
import { HazardSummary } from "../../../components/diagnosis/HazardSummary";
import { PhoneField } from "../../../components/requests/PhoneField";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { HistorySection } from "./HistorySection";
import { JobFields } from "./JobFields";
import { JobPreview } from "./JobPreview";
import { MatchedPros } from "./MatchedPros";
import { listWindowOptions } from "./requestFormValues";
import { SendFooter } from "./SendFooter";
import { useRequestForm } from "./useRequestForm";

export function RequestForm({ source }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const request = useRequestForm(source);
  const { form, values, record, snapshot, matches } = request;
  const { control } = form;
  const { issue, diagnosis, replacedRequest } = source;

  const footer = (
    <>
      {isKeyboardVisible && <HazardSummary hazards={snapshot.hazards} />}
      <SendFooter {...request} />
    </>
  );

  return (
    <Screen
      title={t("requests.form.title")}
      offlineMessage={t("requests.form.offline")}
      footer={footer}
    >
      {!isKeyboardVisible && <HazardBanner hazards={snapshot.hazards} />}
      {replacedRequest && isTakingQuotes(replacedRequest) && (
        <Banner message={t("requests.form.replaces")} />
      )}
      {!issue && <JobFields control={control} hasIssue={false} />}
      {values.trade && (
        <MatchedPros query={matches} position={request.position} onLocate={request.setPosition} />
      )}
      <JobPreview values={values} snapshot={snapshot} source={source} />
      {issue && !diagnosis && <JobFields control={control} hasIssue />}
      <HistorySection control={control} record={record} history={snapshot.history} />
      <SectionHeader title={t("requests.form.visit")} />
      <PickerField
        control={control}
        name="window"
        label={t("requests.form.window")}
        options={listWindowOptions()}
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t("requests.form.notes")}
        hint={t("requests.form.notesHint")}
        rules={{ maxLength: LIMITS.textLength }}
      />
      <PhoneField
        control={control}
        name="contactPhone"
        label={t("requests.form.phone")}
        hint={t("requests.form.phoneHint")}
      />
    </Screen>
  );
}
