import { Keyboard, StyleSheet } from "react-native";
import { fontFamilies } from "../../../styles/typography";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldFrame } from "./FieldFrame";

/** A field that shows a chosen value. A press calls `onOpen`, unless an `overlay` handles it. */
export function SelectFrame({ label, valueText, placeholder, icon, onOpen, ...frameProps }) {
  const frame = (
    <FieldFrame label={label} right={<Icon name={icon} color="textSecondary" />} {...frameProps}>
      <Text
        aria-hidden
        color={valueText ? "text" : "textSecondary"}
        style={Boolean(valueText) && styles.value}
      >
        {valueText ?? placeholder}
      </Text>
    </FieldFrame>
  );

  function handlePress() {
    Keyboard.dismiss();
    onOpen();
  }

  if (!onOpen) {
    return frame;
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText ?? placeholder }}
      accessibilityHint={frameProps.errorMessage}
      onPress={handlePress}
    >
      {frame}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fontFamilies.semiBold },
});
