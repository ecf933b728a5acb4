import { LIMITS } from "@homestamp/domain/limits";
import { useTranslation } from "react-i18next";

import { Column, ErrorBanner, ProgressBar, RadioCard, Text } from "../../../components/common";
import { useAnswerQuestionMutation } from "../../../store/diagnosis/diagnosisApi";
import { spacing } from "../../../styles/tokens";
import { isPaymentRequired, usePurchasePrompt } from "./usePurchasePrompt";

export function DiagnosisQuestion({ diagnosis: { id, question, answerCount } }) {
  const { t } = useTranslation();
  const promptPurchase = usePurchasePrompt();
  const [answerQuestion, { isLoading, originalArgs, error }] = useAnswerQuestionMutation();
  const questionNumber = answerCount + 1;

  async function sendAnswer(optionId) {
    const reply = await answerQuestion({ id, questionId: question.id, optionId });
    if (isPaymentRequired(reply.error)) promptPurchase(reply.error.details.hazards);
  }

  return (
    <>
      <ProgressBar value={questionNumber / (LIMITS.questionsPerDiagnosis + 1)} />
      <Column gap={spacing.xs}>
        <Text variant="overline">
          {t("diagnosis.question.progress", {
            number: questionNumber,
            maxCount: LIMITS.questionsPerDiagnosis,
          })}
        </Text>
        <Text role="heading" aria-live="polite" variant="headline">
          {question.text}
        </Text>
        <Text variant="secondary">{t("diagnosis.question.hint")}</Text>
      </Column>
      <ErrorBanner error={error} />
      <Column role="radiogroup" aria-label={question.text} gap={spacing.sm}>
        {question.options.map((option) => (
          <RadioCard
            key={option.id}
            label={option.label}
            selected={isLoading && originalArgs.optionId === option.id}
            disabled={isLoading}
            onPress={() => sendAnswer(option.id)}
          />
        ))}
      </Column>
    </>
  );
}
