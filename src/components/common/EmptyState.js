import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../styles/tokens";
import { Button } from "./Button";
import { HeroPanel } from "./HeroPanel";
import { HouseIllustration } from "./HouseIllustration";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** Shows the house illustration unless `icon` is given. `children` follow the action. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={88} />
        ) : (
          <HeroPanel style={styles.circle}>
            <HouseIllustration width={160} />
          </HeroPanel>
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {onAction && (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 300,
    paddingVertical: spacing.lg,
  },
  picture: { alignItems: "center", marginBottom: spacing.md },
  circle: {
    width: 212,
    height: 212,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  action: { marginTop: spacing.gap },
});
