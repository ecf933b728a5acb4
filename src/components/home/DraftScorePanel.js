import { calculateDraftScore } from "@homestamp/domain/score";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useIsNarrowWindow } from "../../hooks/useIsNarrowWindow";
import { selectToday } from "../../store/device/deviceSlice";
import { spacing } from "../../styles/tokens";
import { splitAddress } from "../../utils/format";
import { Column, Text } from "../common";
import { ScorePanel } from "../score/ScorePanel";

export function DraftScorePanel({ draft }) {
  const { t } = useTranslation();
  const { score } = calculateDraftScore(draft, useSelector(selectToday));
  const { street, locality } = splitAddress(draft.address);
  const isNarrow = useIsNarrowWindow();
  return (
    <ScorePanel score={score}>
      <Column gap={spacing.xs}>
        <Text variant={isNarrow ? "section" : "heading"} color="onPrimary">
          {score > 0
            ? t("onboarding.prefill.earned", { count: score })
            : t("onboarding.prefill.noPoints")}
        </Text>
        <Column gap={0}>
          <Text variant="secondary" color="onPrimary">
            {street}
          </Text>
          <Text variant="secondary" color="onPrimary">
            {locality}
          </Text>
        </Column>
      </Column>
    </ScorePanel>
  );
}
