import { Component } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { spacing } from "../../styles/tokens";
import { EmptyState } from "./EmptyState";

function CrashNotice({ onReopen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="home-alert-outline"
        tone="error"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        actionLabel={t("common.crash.action")}
        onAction={onReopen}
      />
    </SafeAreaView>
  );
}

/**
 * Remounts `children({isReopened})` after a render error. The store is outside it and keeps syncing.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false, isReopened: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <CrashNotice onReopen={() => this.setState({ hasError: false, isReopened: true })} />;
    }
    return this.props.children({ isReopened: this.state.isReopened });
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.gutter },
});
