import { FREE_DIAGNOSIS_COUNT } from "@homestamp/domain/plan";
import { useTranslation } from "react-i18next";

import { Card, Column, HeroPanel, ProgressBar, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";
import { formatLongDate } from "../../../utils/format";
import { PlusBenefits } from "./PlusBenefits";

function describePlan(t, { plan, planRenewsAt, plusExpiresAt }) {
  if (plan !== "plus") return t("billing.plan.freeDetail");
  if (planRenewsAt) return t("billing.plan.renews", { date: formatLongDate(planRenewsAt) });
  return t("billing.plan.ends", { date: formatLongDate(plusExpiresAt) });
}

export function PlanSummary({ user }) {
  const { t } = useTranslation();
  const isPlus = user.plan === "plus";
  const usageText = t("billing.plan.freeUsed", {
    usedCount: user.freeDiagnosesUsed,
    freeCount: FREE_DIAGNOSIS_COUNT,
  });
  return (
    <>
      <HeroPanel>
        <Column gap={spacing.xs}>
          <Text variant="overline" color="onPrimary">
            {t("billing.plan.current")}
          </Text>
          <Text role="heading" variant="display" color="onPrimary">
            {t(isPlus ? "billing.plus" : "billing.plan.free")}
          </Text>
          <Text color="onPrimary">{describePlan(t, user)}</Text>
        </Column>
        {isPlus && (
          <Column gap={spacing.xs}>
            <PlusBenefits color="onPrimary" />
          </Column>
        )}
      </HeroPanel>
      <Card>
        <Column gap={0}>
          <Text variant="overline">{t("billing.plan.usage")}</Text>
          <Text variant="section">{usageText}</Text>
        </Column>
        <ProgressBar value={user.freeDiagnosesUsed / FREE_DIAGNOSIS_COUNT} />
        {user.diagnosisCredits > 0 && (
          <Text variant="rowTitle">
            {t("billing.plan.credits", { count: user.diagnosisCredits })}
          </Text>
        )}
        {isPlus && <Text variant="secondary">{t("billing.plan.keptDuringPlus")}</Text>}
      </Card>
    </>
  );
}
