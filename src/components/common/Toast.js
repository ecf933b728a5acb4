import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { radii, sizes, spacing } from "../../styles/tokens";
import { typography } from "../../styles/typography";
import { Text } from "./Text";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Must stay mounted: a `KeyboardAvoidingView` ignores a keyboard that opened before it mounted. */
export function ToastHost({ toast, onDismiss }) {
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents={toast?.onAction ? "box-none" : "none"}
        style={styles.container}
      >
        {toast && <Toast key={toast.id} {...toast} onDismiss={onDismiss} />}
      </KeyboardAvoidingView>
    </Portal>
  );
}

function Toast({ message, actionLabel, onAction, onDismiss }) {
  const action = onAction && {
    label: actionLabel,
    labelStyle: typography.rowTitle,
    onPress: () => onAction(),
  };
  return (
    <Snackbar
      visible
      action={action}
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={onDismiss}
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
    >
      <Text color="inverseOnSurface">{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  // The margin clears the tab bar and a screen's pinned footer.
  wrapper: { position: "relative", marginBottom: sizes.button + spacing.lg },
  snackbar: { borderRadius: radii.control, marginHorizontal: spacing.gutter },
});
