import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import { IconTile } from "./IconTile";
import { Column } from "./Layout";
import { Text } from "./Text";

export function FormIntro({ icon, tone, headline, message }) {
  return (
    <Column style={styles.intro}>
      {icon && <IconTile icon={icon} tone={tone} size={56} />}
      <Column gap={spacing.xs}>
        <Text role="heading" variant="headline">
          {headline}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.sm },
});
