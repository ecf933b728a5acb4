import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner, Screen, Text } from "../../../components/common";
import { ScorePanel } from "../../../components/score/ScorePanel";
import { selectScoreActions } from "../../../store/dashboard/dashboardSelectors";
import { selectHomeScore } from "../../../store/record/scoreSelectors";
import { ScorePartCard } from "./ScorePartCard";

const MAX_SCORE = 100;

function getHeadlineKey(score) {
  if (score === MAX_SCORE) return "score.headline.complete";
  if (score >= 70) return "score.headline.strong";
  return score >= 40 ? "score.headline.growing" : "score.headline.starting";
}

export function ScoreBreakdownScreen() {
  const { t } = useTranslation();
  const { score, parts } = useSelector(selectHomeScore);
  const actions = useSelector(selectScoreActions);
  const earnedPoints = Object.values(parts).reduce((sum, { points }) => sum + points, 0);
  const isRaisedToMinimum = score > Math.ceil(earnedPoints);

  return (
    <Screen title={t("score.title")}>
      <ScorePanel score={score}>
        <Text variant="heading" color="onPrimary">
          {t(getHeadlineKey(score))}
        </Text>
        <Text variant="secondary" color="onPrimary">
          {t("score.remaining", { count: MAX_SCORE - score })}
        </Text>
      </ScorePanel>
      {isRaisedToMinimum && <Banner message={t("score.minimum")} />}
      {Object.entries(parts).map(([name, part]) => (
        <ScorePartCard
          key={name}
          name={name}
          part={part}
          action={actions.find(({ raisedParts }) => raisedParts.includes(name))}
        />
      ))}
    </Screen>
  );
}
