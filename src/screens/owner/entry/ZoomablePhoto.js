import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { EmptyState } from "../../../components/common";
import { usePhotoSource } from "../../../components/photos/usePhotoSource";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double tap to zoom. A drag pans while zoomed in, and otherwise calls `onSwipe(±1)`. */
function useZoomGesture(onSwipe) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function getBoundedOffset(offset, length) {
    "worklet";
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange((event) => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange((event) => {
    offsetX.set(getBoundedOffset(offsetX.get() + event.changeX, width));
    offsetY.set(getBoundedOffset(offsetY.get() + event.changeY, height));
  });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getBoundedOffset(offsetX.get(), width) },
      { translateY: getBoundedOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, swipe, doubleTap), zoomStyle };
}

export function ZoomablePhoto({ photoId, path, label, onSwipe }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = usePhotoSource({ photoId, path, size: "full" });
  const { gesture, zoomStyle } = useZoomGesture(onSwipe);
  const [status, setStatus] = useState("loading");

  if (status === "failed") {
    return (
      <EmptyState
        icon="image-off-outline"
        title={t("photos.unavailableTitle")}
        message={t("photos.unavailable")}
        actionLabel={t("common.retry")}
        actionIcon="refresh"
        onAction={() => setStatus("loading")}
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        {status === "loading" && (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.link} />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={label}
            onLoad={() => setStatus("loaded")}
            onError={() => setStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: "center", overflow: "hidden" },
});
