import { formatCents } from "@homestamp/domain/money";
import { StyleSheet } from "react-native";

import { Row, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";
import { formatMonth } from "../../../utils/format";

export function MonthHeading({ month, totalCents }) {
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Text role="heading" variant="rowTitle" color="textSecondary">
        {formatMonth(month)}
      </Text>
      {totalCents > 0 && (
        <Text variant="rowTitle" color="textSecondary">
          {formatCents(totalCents)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.gap, paddingBottom: 6 },
});
