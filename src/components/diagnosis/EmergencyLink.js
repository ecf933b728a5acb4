import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../styles/tokens";
import { Icon, Row, Text, Touchable } from "../common";

/** Hazard detection has false negatives, so this shows whether or not a hazard was detected. */
export function EmergencyLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Emergency")} style={styles.link}>
      <Text variant="secondary" maxFontSizeMultiplier={1.3}>
        {t("guides.hazardCaveat")}
      </Text>
      <Row gap={spacing.xs}>
        <Icon name="alarm-light-outline" size={18} color="error" />
        <Text variant="notice" color="error" maxFontSizeMultiplier={1.3}>
          {t("diagnosis.links.emergency")}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    // The touch target overlaps the parent's gap, so the link adds little height.
    marginVertical: -spacing.sm,
  },
});
