import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal, useTheme } from "react-native-paper";
import { radii, spacing } from "../../styles/tokens";
import { Button } from "./Button";
import { Column } from "./Layout";
import { Text } from "./Text";

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => onAnswer(false)}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView role="alertdialog" aria-label={title} style={styles.scroll}>
          <Column gap={spacing.sm} style={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.firstButton}
            />
            <Button
              variant="tonal"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => onAnswer(false)}
            />
          </Column>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%", borderRadius: radii.hero },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  firstButton: { marginTop: spacing.gap },
});
