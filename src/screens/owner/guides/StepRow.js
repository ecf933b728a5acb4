import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon, ListRow, Text } from "../../../components/common";
import { radii } from "../../../styles/tokens";

const MARKER_SIZE = 32;

/** A numbered step. With `onPress` it is a checkbox. */
export function StepRow({ number, step: { title, detail }, isChecked, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = isChecked ? colors.successContainer : colors.linkContainer;
  const checkboxProps = onPress && {
    role: "checkbox",
    "aria-checked": isChecked,
    "aria-label": t("guides.stepLabel", { number, title, detail }),
    onPress,
  };
  const marker = (
    <View style={[styles.marker, { backgroundColor }]}>
      {isChecked ? (
        <Icon name="check" size={18} color="success" />
      ) : (
        <Text variant="rowTitle" color="link" maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      left={marker}
      right={null}
      title={title}
      subtitle={detail}
      style={styles.row}
      {...checkboxProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
