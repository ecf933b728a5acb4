import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useRevealFocusedInput } from "../../hooks/useRevealFocusedInput";
import { spacing } from "../../styles/tokens";
import { Banner } from "./Banner";
import { ScreenHeader } from "./ScreenHeader";

/**
 * The frame of every screen. Other props go to `ScreenHeader`.
 * @param props.header replaces the standard header
 * @param props.footer stays pinned above the keyboard and the home indicator
 * @param props.scroll false when `children` is a list that scrolls and pads itself
 * @param props.offlineMessage text of the offline banner, or null for no banner
 */
export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  isRefreshing = false,
  offlineMessage,
  children,
  ...headerProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const scrollProps = useRevealFocusedInput();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.primary]}
    />
  );

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.gap }]}>
          {header ?? <ScreenHeader {...headerProps} />}
          {!isOnline && offlineMessage !== null && (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              message={offlineMessage ?? t("common.offlineBanner")}
            />
          )}
        </View>
        {scroll ? (
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {Boolean(footer) && (
          <View style={[styles.footer, isAboveTabBar && styles.footerAboveTabBar]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Clears the raised Diagnose button.
  footerAboveTabBar: { paddingBottom: spacing.lg },
});
