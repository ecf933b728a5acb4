import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { Text } from "./Text";

// Three quarters of a circle of radius 44 around (50, 50), open at the bottom.
const ARC_PATH = "M 18.89 81.11 A 44 44 0 1 1 81.11 81.11";
const ARC_LENGTH = 2 * Math.PI * 44 * 0.75;
const ARC_STYLE = { d: ARC_PATH, fill: "none", strokeWidth: 11, strokeLinecap: "round" };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Drawn in white, for use inside a `HeroPanel`. */
export function ScoreDial({ score, size = 116 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(score / 100, { duration: 700 }));
  }, [progress, score]);

  return (
    <View
      accessible
      role="img"
      aria-label={t("common.score.label", { score })}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path {...ARC_STYLE} stroke={colors.heroTrack} />
        <AnimatedPath
          {...ARC_STYLE}
          stroke={colors.onPrimary}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={arcProps}
        />
      </Svg>
      <Text
        variant="display"
        color="onPrimary"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.33, lineHeight: size * 0.37 }}
      >
        {score}
      </Text>
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {t("common.score.scale")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
});
