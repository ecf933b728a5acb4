import { EMERGENCY_CALLS } from "@homestamp/domain/catalog/emergencies";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { useOpenUrl } from "../../hooks/useOpenUrl";
import { radii, spacing } from "../../styles/tokens";
import { Button, Column, FieldRow, Icon, Row, Text } from "../common";

const { phoneNumber } = EMERGENCY_CALLS[911];

/** A red panel that ends with "Call 911", after "Get a pro" when `onGetPro` is given. */
export function StopPanel({ title, onGetPro, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openUrl = useOpenUrl();

  function callEmergencyNumber() {
    openUrl(`tel:${phoneNumber}`, t("guides.emergency.callFailed", { phoneNumber }));
  }

  return (
    <Column role="alert" style={[styles.panel, { backgroundColor: colors.hazard }]}>
      <Row gap={spacing.sm}>
        <Icon name="hand-back-right" size={28} color="onPrimary" />
        <Text variant="heading" color="onPrimary" style={styles.title}>
          {title}
        </Text>
      </Row>
      {children}
      <FieldRow>
        {onGetPro && (
          <Button compact variant="inverse" label={t("diagnosis.getPro")} onPress={onGetPro} />
        )}
        <Button
          compact
          variant={onGetPro ? "inverseOutline" : "inverse"}
          icon="phone"
          label={t("diagnosis.hazard.call", { phoneNumber })}
          onPress={callEmergencyNumber}
        />
      </FieldRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.gutter, borderRadius: radii.card },
  title: { flex: 1 },
});
