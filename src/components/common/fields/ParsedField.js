import { useState } from "react";
import { LabeledInput } from "./LabeledInput";
import { useField } from "./useField";

/**
 * A text input whose form value is a number, null when empty, or NaN when unparsable.
 * @param {(text: string) => number} props.parseText
 * @param {(value: number) => string} props.formatValue
 * @param {(value: number) => string | true} props.validateValue returns a message when invalid
 */
export function ParsedField({
  control,
  name,
  rules,
  required,
  parseText,
  formatValue,
  validateValue,
  ...inputProps
}) {
  function validate(value, formValues) {
    const result = value === null || value === undefined || validateValue(value);
    return result === true ? rules?.validate?.(value, formValues) : result;
  }

  const { field, errorMessage } = useField({
    control,
    name,
    required,
    rules: { ...rules, validate },
  });
  const { ref, value = null, onChange, onBlur } = field;
  const [typed, setTyped] = useState(null);

  // The typed text stays until the form sets another value, so "12." is not rewritten to "12".
  const isTypedCurrent = typed !== null && Object.is(typed.value, value);
  const formattedText = value === null ? "" : formatValue(value);

  function handleChangeText(text) {
    const parsedValue = text.trim() === "" ? null : parseText(text);
    setTyped({ text, value: parsedValue });
    onChange(parsedValue);
  }

  function handleBlur() {
    if (!Number.isNaN(value)) {
      setTyped(null);
    }
    onBlur();
  }

  return (
    <LabeledInput
      ref={ref}
      value={isTypedCurrent ? typed.text : formattedText}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      errorMessage={errorMessage}
      {...inputProps}
    />
  );
}
