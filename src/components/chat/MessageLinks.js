import { formatCents } from "@homestamp/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { radii, sizes, spacing } from "../../styles/tokens";
import { ENTRY_ICONS } from "../../utils/entries";
import { Icon, Row, Text, Touchable } from "../common";

const COLLAPSED_LINK_COUNT = 4;

const DESTINATIONS = {
  entry: { routeName: "EntryDetail", paramName: "entryId" },
  system: { routeName: "SystemDetail", paramName: "systemId", icon: "home-outline" },
  task: { routeName: "TaskDetail", paramName: "taskId", icon: "calendar-check-outline" },
  diagnosis: { routeName: "Diagnosis", paramName: "diagnosisId", icon: "camera-iris" },
  guide: { routeName: "Guide", paramName: "issueCode", icon: "hammer-wrench" },
  guide_library: { routeName: "GuideLibrary", icon: "hammer-wrench" },
  home: { routeName: "HomeDetails", icon: "home-edit-outline" },
  score: { routeName: "ScoreBreakdown", icon: "speedometer" },
};

function LinkChip({ icon, label, costCents, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Row gap={spacing.xs} style={[styles.chip, { backgroundColor: colors.linkContainer }]}>
        <Icon name={icon} size={15} color="link" />
        <Text variant="label" color="link" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {costCents > 0 && <Text variant="label" color="link">{`· ${formatCents(costCents)}`}</Text>}
      </Row>
    </Touchable>
  );
}

/** The entries and other parts of the record that an answer is based on. */
export function MessageLinks({ links }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(links.length <= COLLAPSED_LINK_COUNT + 1);
  if (links.length === 0) return null;

  function openLink({ kind, id }) {
    const { routeName, paramName } = DESTINATIONS[kind];
    navigation.navigate(routeName, paramName && { [paramName]: id });
  }

  return (
    <Row wrap gap={0} style={styles.links}>
      {(isExpanded ? links : links.slice(0, COLLAPSED_LINK_COUNT)).map((link) => (
        <LinkChip
          key={link.id ?? link.kind}
          icon={DESTINATIONS[link.kind].icon ?? ENTRY_ICONS[link.entryType]}
          label={link.label}
          costCents={link.costCents}
          onPress={() => openLink(link)}
        />
      ))}
      {!isExpanded && (
        <LinkChip
          icon="chevron-down"
          label={t("agent.message.moreLinks", { count: links.length - COLLAPSED_LINK_COUNT })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  target: {
    maxWidth: "100%",
    paddingRight: 6,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  chip: { minHeight: 34, paddingHorizontal: spacing.gap, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
