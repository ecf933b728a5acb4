import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, Card, Divider, ListRow, ProgressBar, Text } from "../../../components/common";
import { ScoreActionRow } from "../../../components/score/ScoreActionRow";
import { spacing } from "../../../styles/tokens";

const ICONS_BY_PART = {
  profile: "home-outline",
  entries: "receipt-text-outline",
  systems: "heart-pulse",
  streak: "fire",
};

/** @param {object} [props.action] The best action that raises this part today, if there is one. */
export function ScorePartCard({ name, part, action }) {
  const { t } = useTranslation();
  const { maxPoints, count, targetCount } = part;
  const isComplete = part.points === maxPoints;
  const tone = isComplete ? "success" : "primary";
  const title = t(`score.parts.${name}.title`);
  const points = Number(part.points.toFixed(1));

  return (
    <Card>
      <ListRow
        icon={ICONS_BY_PART[name]}
        tone={tone}
        title={title}
        subtitle={t(`score.parts.${name}.status`, { count, targetCount })}
        right={<Badge tone={tone} label={t("score.partPoints", { points, maxPoints })} />}
        style={styles.summary}
      />
      <ProgressBar
        value={part.points / maxPoints}
        tone={tone}
        label={t("score.partProgress", { title, points, maxPoints })}
      />
      <Text variant="secondary">{t(`score.parts.${name}.rule`)}</Text>
      {action && (
        <>
          <Divider />
          <ScoreActionRow
            action={action}
            icon="arrow-top-right"
            tone="neutral"
            style={styles.action}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
  action: { paddingVertical: 0, marginBottom: -spacing.xs },
});
