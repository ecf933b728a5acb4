import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon, Row, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";

const BENEFITS = ["diagnoses", "agent"];

export function PlusBenefits({ color }) {
  const { t } = useTranslation();
  return BENEFITS.map((benefit) => (
    <Row key={benefit} gap={spacing.xs}>
      <Icon name="check" size={17} color={color ?? "success"} />
      <Text variant="secondary" color={color} style={styles.label}>
        {t(`billing.benefits.${benefit}`)}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
