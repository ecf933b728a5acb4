import { calculateDraftScore } from "@homestamp/domain/score";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../store/device/deviceSlice";
import { spacing } from "../../styles/tokens";
import { splitAddress } from "../../utils/format";
import { Column, HeroPanel, Row, ScoreDial, Text } from "../common";

export function DraftScorePanel({ draft }) {
  const { t } = useTranslation();
  const { score } = calculateDraftScore(draft, useSelector(selectToday));
  const { street, locality } = splitAddress(draft.address);
  return (
    <HeroPanel>
      <Row gap={spacing.md}>
        <ScoreDial score={score} size={108} />
        <Column fill gap={spacing.xs}>
          <Text
            variant="heading"
            color="onPrimary"
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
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
      </Row>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: 170 },
});
