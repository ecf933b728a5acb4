import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { SelectFrame } from "./SelectFrame";
import { useField } from "./useField";

/** @param {{value: any, label: string}[]} props.options */
export function PickerField({ label, options, placeholder, hint, ...fieldOptions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, errorMessage } = useField(fieldOptions);
  const [isOpen, setIsOpen] = useState(false);

  const placeholderText = placeholder ?? t("common.field.choose");
  const selectedOption = options.find((option) => option.value === field.value);
  const items = selectedOption ? options : [{ value: null, label: placeholderText }, ...options];

  // The picker works on indexes because it converts null and numeric values to strings.
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: String(selectedOption ? items.indexOf(selectedOption) : 0),
    onValueChange: (index) => field.onChange(items[Number(index)].value),
    children: items.map((item, index) => (
      <Picker.Item key={index} value={String(index)} label={item.label} />
    )),
  };
  const frameProps = {
    label,
    hint,
    errorMessage,
    icon: "chevron-down",
    valueText: selectedOption?.label,
    placeholder: placeholderText,
  };

  // On iOS the picker is an inline wheel. Elsewhere it opens its own list when pressed.
  if (Platform.OS !== "ios") {
    const overlay = <Picker prompt={label} style={styles.overlay} {...pickerProps} />;
    return <SelectFrame {...frameProps} overlay={overlay} />;
  }
  return (
    <>
      <SelectFrame {...frameProps} onOpen={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Picker itemStyle={{ color: colors.text }} {...pickerProps} />
        <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    height: "100%",
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === "android" ? 0.01 : 0,
  },
});
