import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSelector } from "react-redux";
import { Badge, Column, HeroPanel, Icon, Row, Stat, Text } from "../../../components/common";
import { getVerdictAppearance } from "../../../components/passport/verdictText";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useIsNarrowWindow } from "../../../hooks/useIsNarrowWindow";
import { selectAnchors, selectEntries } from "../../../store/record/recordSelectors";
import { radii, spacing } from "../../../styles/tokens";
import { formatNumber, formatShortDate, joinDetails, splitAddress } from "../../../utils/format";

const SEAL_SIZE = 88;

function Seal({ verdict }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`passport.seal.${verdict.reason === "mismatch" ? "mismatch" : verdict.status}`);
  return (
    <View style={[styles.seal, { borderColor: colors.onPrimary }]}>
      <Icon name={getVerdictAppearance(verdict).icon} size={32} color="onPrimary" />
      <Text variant="overline" color="onPrimary" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  );
}

/** Without a `verdict`, as when offline, it shows what the phone's copy of the record knows. */
export function PassportHero({ home, verdict }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const entries = useSelector(selectEntries);
  const storedAnchor = useSelector(selectAnchors).at(-1);
  const anchorDate = verdict?.anchorDate ?? storedAnchor?.date;
  const isTestLedger = verdict?.isTestLedger ?? storedAnchor?.isTestLedger;
  const proJobCount = entries.filter(({ source }) => source === "pro").length;
  const { street, locality } = splitAddress(home.address);

  return (
    <HeroPanel>
      <Row style={[styles.heading, isLargeText && styles.stacked]}>
        <Column fill={!isLargeText} gap={spacing.xs}>
          <Text variant="overline" color="onPrimary">
            {t("passport.name")}
          </Text>
          <Text variant={isNarrow && !isLargeText ? "section" : "heading"} color="onPrimary">
            {street}
          </Text>
          <Text variant="secondary" color="onPrimary">
            {joinDetails([
              locality,
              home.yearBuilt && t("passport.facts.built", { year: home.yearBuilt }),
            ])}
          </Text>
          {isTestLedger && (
            <Badge tone="onHero" icon="flask-outline" label={t("entries.testLedger")} />
          )}
        </Column>
        {verdict && <Seal verdict={verdict} />}
      </Row>
      <Row wrap gap={spacing.gutter}>
        <Stat
          color="onPrimary"
          value={formatNumber(entries.length)}
          label={t("passport.stats.entries", { count: entries.length })}
        />
        <Stat
          color="onPrimary"
          value={formatNumber(proJobCount)}
          label={t("passport.stats.proJobs", { count: proJobCount })}
        />
        <Stat
          color="onPrimary"
          value={anchorDate ? formatShortDate(anchorDate) : t("passport.stats.notYet")}
          label={t(anchorDate ? "passport.stats.lastAnchored" : "passport.stats.anchored")}
        />
      </Row>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start", minHeight: SEAL_SIZE },
  stacked: { flexDirection: "column" },
  seal: {
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderRadius: radii.pill,
    transform: [{ rotate: "10deg" }],
  },
});
