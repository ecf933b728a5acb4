import { createContext, useCallback, useContext, useState } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { Text } from "../components/common/Text";
import { radii, sizes, spacing } from "../styles/tokens";
import { typography } from "../styles/typography";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, options) => {
    setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, ...options }));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Portal key={toast.key}>
          <Snackbar
            visible
            onDismiss={() => setToast((current) => (current === toast ? null : current))}
            duration={toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
            action={
              toast.onAction && {
                label: toast.actionLabel,
                labelStyle: typography.rowTitle,
                onPress: () => toast.onAction(),
              }
            }
            style={styles.snackbar}
            wrapperStyle={styles.wrapper}
          >
            <Text color="inverseOnSurface">{toast.message}</Text>
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message, { actionLabel, onAction })`. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radii.control, marginHorizontal: spacing.gutter },
  // Clears the tab bar and a screen's pinned footer.
  wrapper: { bottom: sizes.button + spacing.lg },
});
