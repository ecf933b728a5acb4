import { LIMITS } from "@homestamp/domain/limits";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Column, IconTile, ListCard, Text, TextField } from "../../../components/common";
import { GuideLibraryRow } from "../../../components/diagnosis/GuideLibraryRow";
import { useRetryDiagnosisMutation } from "../../../store/diagnosis/diagnosisApi";
import { spacing } from "../../../styles/tokens";
import { DiagnosisErrorBanner } from "./DiagnosisErrorBanner";
import { DiagnosisProgress } from "./DiagnosisProgress";
import { isPaymentRequired, usePurchasePrompt } from "./usePurchasePrompt";

export function DiagnosisFailure({ diagnosis: { id, homeId, photoIds, text, failureReason } }) {
  const { t } = useTranslation();
  const promptPurchase = usePurchasePrompt();
  const [retryDiagnosis, { isLoading, error }] = useRetryDiagnosisMutation();
  const { control, handleSubmit } = useForm({ defaultValues: { text } });

  async function sendRetry(values) {
    const reply = await retryDiagnosis({ id, homeId, photoIds, text: values.text });
    if (isPaymentRequired(reply.error)) promptPurchase(reply.error.details.hazards);
  }

  if (isLoading) return <DiagnosisProgress />;
  return (
    <>
      <IconTile icon="magnify-close" tone="warning" size={56} />
      <Column gap={spacing.xs}>
        <Text role="heading" variant="heading">
          {t("diagnosis.failure.title")}
        </Text>
        <Text color="textSecondary">{t(`diagnosis.failure.${failureReason}`)}</Text>
      </Column>
      <TextField
        multiline
        control={control}
        name="text"
        label={t("diagnosis.failure.textLabel")}
        required={photoIds.length === 0}
        rules={{ maxLength: LIMITS.textLength }}
      />
      <DiagnosisErrorBanner error={error} />
      <Button
        icon="refresh"
        label={t("diagnosis.failure.retry")}
        onPress={handleSubmit(sendRetry)}
      />
      <ListCard>
        <GuideLibraryRow />
      </ListCard>
    </>
  );
}
