import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Badge, Icon, Row, Text, Touchable } from "../../../components/common";
import { ScorePanel } from "../../../components/score/ScorePanel";
import { selectScoreTrend } from "../../../store/dashboard/dashboardSelectors";
import { selectHomeScore, selectStreak } from "../../../store/record/scoreSelectors";
import { TrendLine } from "./TrendLine";

function getTrendKey({ dayCount, change }) {
  if (dayCount === 0) return "home.hero.trendStarts";
  if (change === 0) return "home.hero.trendFlat";
  return change > 0 ? "home.hero.trendUp" : "home.hero.trendDown";
}

export function ScoreHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { score } = useSelector(selectHomeScore);
  const { streakDays } = useSelector(selectStreak);
  const trend = useSelector(selectScoreTrend);

  const trendText = t(getTrendKey(trend), {
    count: trend.dayCount,
    points: Math.abs(trend.change),
  });
  const streakText = t("home.hero.streak", { count: streakDays });

  return (
    <Touchable
      aria-label={t("home.hero.open", { score, trend: trendText, streak: streakText })}
      onPress={() => navigation.navigate("ScoreBreakdown")}
    >
      <ScorePanel score={score}>
        <Row gap={0} justify="space-between">
          <Text variant="section" color="onPrimary">
            {t("home.hero.title")}
          </Text>
          <Icon name="chevron-right" size={20} color="onPrimary" />
        </Row>
        <Text variant="secondary" color="onPrimary">
          {trendText}
        </Text>
        <TrendLine trend={trend} />
        <Badge tone="onHero" icon="fire" label={streakText} />
      </ScorePanel>
    </Touchable>
  );
}
