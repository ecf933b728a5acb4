import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback } from "react";
import { Platform } from "react-native";

const isDialog = Platform.OS === "android";

function Calendar({ onChange, ...pickerProps }) {
  const handleValueChange = useCallback((_event, date) => onChange(date), [onChange]);
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? "default" : "inline"}
      onValueChange={handleValueChange}
      {...pickerProps}
    />
  );
}

/** `isDialog` says whether `Calendar` presents itself, or is an inline view that needs a sheet. */
export const datePicker = { Calendar, isDialog };
