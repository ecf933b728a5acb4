import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { Column, HeroPanel, ListCard, ListRow, Row, Text } from "../../../components/common";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { radii, spacing } from "../../../styles/tokens";

const STEP_ICONS = {
  save: "content-save-outline",
  check: "eye-check-outline",
  repeat: "content-duplicate",
};

function ExampleRow({ cells: { date, work, cost }, variant }) {
  return (
    <Row gap={spacing.sm}>
      <Text variant={variant} color="onPrimary" style={styles.date}>
        {date}
      </Text>
      <Text variant={variant} color="onPrimary" style={styles.work}>
        {work}
      </Text>
      <Text variant={variant} color="onPrimary">
        {cost}
      </Text>
    </Row>
  );
}

export function ImportIntro() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Three columns of large text do not fit the width of a phone.
  const isLargeText = useIsLargeText();
  const getCells = (name) => t(`import.intro.example.${name}`, { returnObjects: true });
  return (
    <>
      <HeroPanel>
        <Text role="heading" variant="heading" color="onPrimary">
          {t("import.intro.title")}
        </Text>
        <Text color="onPrimary">{t("import.intro.message")}</Text>
        {!isLargeText && (
          <Column gap={spacing.xs} style={[styles.example, { borderColor: colors.heroTrack }]}>
            <ExampleRow cells={getCells("header")} variant="overline" />
            <ExampleRow cells={getCells("first")} variant="secondary" />
            <ExampleRow cells={getCells("second")} variant="secondary" />
          </Column>
        )}
      </HeroPanel>
      <ListCard>
        {Object.entries(STEP_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`import.intro.${name}.title`)}
            subtitle={t(`import.intro.${name}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  example: { padding: spacing.gap, borderWidth: 1, borderRadius: radii.tile },
  date: { width: "32%" },
  work: { flex: 1 },
});
