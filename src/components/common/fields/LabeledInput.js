import { useImperativeHandle, useRef, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Row } from "../Layout";
import { Text } from "../Text";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";

/** A text input in a `FieldFrame`. A press anywhere on the frame focuses it. */
export function LabeledInput({
  ref,
  label,
  errorMessage,
  hint,
  prefix,
  right,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => inputRef.current?.focus();

  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
      <FieldFrame
        label={label}
        isFocused={isFocused}
        errorMessage={errorMessage}
        hint={hint}
        right={right}
      >
        <Row gap={1}>
          {prefix && (
            <Text aria-hidden variant="rowTitle">
              {prefix}
            </Text>
          )}
          <Input
            ref={inputRef}
            aria-label={label}
            accessibilityHint={errorMessage ?? hint}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
            {...inputProps}
          />
        </Row>
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
