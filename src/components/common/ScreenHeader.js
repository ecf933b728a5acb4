import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../styles/tokens";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { Text } from "./Text";

export function ScreenHeader({ title, eyebrow, large, right, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = Boolean(onBack) || (!large && navigation.canGoBack());
  return (
    <Row gap={spacing.sm} style={styles.header}>
      {hasBackButton && (
        <IconButton
          variant="plain"
          icon="arrow-left"
          label={t("common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        {Boolean(eyebrow) && (
          <Text variant="secondary" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        {Boolean(title) && (
          <Text
            role="heading"
            variant={large ? "title" : "section"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  // Aligns the arrow, not its touch target, with the gutter.
  backButton: { marginLeft: -10, marginRight: -spacing.xs },
  titles: { flex: 1 },
});
