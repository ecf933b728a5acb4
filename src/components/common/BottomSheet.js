import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Portal, useTheme } from "react-native-paper";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useModalRegistration } from "../../context/ModalContext";
import { radii, sizes, spacing } from "../../styles/tokens";
import { Text } from "./Text";

/** A sheet over a scrim that fills its parent. A route uses it with `sheetScreenOptions`. */
export function SheetFrame({ title, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      aria-modal
      role="dialog"
      aria-label={title ?? t("common.appName")}
      onAccessibilityEscape={onClose}
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={onClose}
        style={[styles.dismissArea, { minHeight: insets.top + sizes.touchTarget }]}
      />
      <Animated.View
        entering={FadeInDown.duration(200)}
        style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: insets.bottom }]}
      >
        <View style={[styles.handle, { backgroundColor: colors.track }]} />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {Boolean(title) && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Renders in a portal: pass `route` and form `control` to its content as props. */
export function BottomSheet({ visible, onClose, ...frameProps }) {
  const closeSheet = useEffectEvent(onClose);
  useModalRegistration(visible);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    // An open keyboard would cover the sheet.
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [visible]);

  if (!visible) {
    return null;
  }
  return (
    <Portal>
      <SheetFrame onClose={onClose} {...frameProps} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  dismissArea: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: spacing.gap,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.gap, padding: spacing.gutter },
});
