import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

const isDialog = Platform.OS === "android";

function Calendar({ onChange, ...pickerProps }) {
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? "default" : "inline"}
      onValueChange={(_event, date) => onChange(date)}
      {...pickerProps}
    />
  );
}

/** `isDialog` says whether `Calendar` presents itself, or is an inline view that needs a sheet. */
export const datePicker = { Calendar, isDialog };
