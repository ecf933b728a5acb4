import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a button role by default, and pressed and disabled states. */
export function Touchable({ role = "button", disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
});
