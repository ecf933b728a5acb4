import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { sizes, spacing } from "../../styles/tokens";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function TextLink({ label, color = "link", style, ...touchableProps }) {
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      <Text variant="rowTitle" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {{label: string, onPress: Function}[]} props.links */
export function LinkRow({ links }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <Column gap={0}>
        {links.map((link) => (
          <TextLink key={link.label} {...link} />
        ))}
      </Column>
    );
  }
  return (
    <Row wrap justify="center" gap={0}>
      {links.map((link, index) => (
        <Fragment key={link.label}>
          {index > 0 && (
            <Text aria-hidden variant="rowTitle" color="link" style={styles.separator}>
              ·
            </Text>
          )}
          <TextLink {...link} />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  label: { fontSize: 14 },
  separator: { paddingHorizontal: spacing.sm },
});
