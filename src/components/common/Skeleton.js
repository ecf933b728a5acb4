import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radii, sizes, spacing } from "../../styles/tokens";
import { Card } from "./Card";
import { Column, Row } from "./Layout";

export function Skeleton({ rowCount = 3 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const blockColor = { backgroundColor: colors.track };

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.tile, blockColor]} />
            <Column fill gap={spacing.sm}>
              <View style={[styles.title, blockColor]} />
              <View style={[styles.subtitle, blockColor]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap },
  tile: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
  title: { width: "70%", height: 14, borderRadius: radii.pill },
  subtitle: { width: "45%", height: 10, borderRadius: radii.pill },
});
