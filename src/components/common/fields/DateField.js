import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import { useServices } from "../../../context/ServicesContext";
import { formatDate } from "../../../utils/format";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { SelectFrame } from "./SelectFrame";
import { useField } from "./useField";

const toCalendarDate = (date) => format(date, "yyyy-MM-dd");

/** The value and both bounds are "YYYY-MM-DD". Android needs both bounds to go before 1970. */
export function DateField({
  label,
  hint,
  placeholder,
  minimumDate = "1900-01-01",
  maximumDate = "2100-12-31",
  ...fieldOptions
}) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const { Calendar, isDialog } = useServices().datePicker;
  const { field, errorMessage } = useField(fieldOptions);
  const [shownDate, setShownDate] = useState(null);

  function openCalendar() {
    const [, nearestDate] = [minimumDate, toCalendarDate(new Date()), maximumDate].sort();
    setShownDate(parseISO(field.value || nearestDate));
  }

  function closeCalendar() {
    setShownDate(null);
  }

  function selectDate(date) {
    closeCalendar();
    field.onChange(toCalendarDate(date));
  }

  const calendar = shownDate && (
    <Calendar
      value={shownDate}
      minimumDate={parseISO(minimumDate)}
      maximumDate={parseISO(maximumDate)}
      accentColor={colors.link}
      themeVariant={dark ? "dark" : "light"}
      onChange={isDialog ? selectDate : setShownDate}
      onDismiss={closeCalendar}
    />
  );

  return (
    <>
      <SelectFrame
        label={label}
        hint={hint}
        errorMessage={errorMessage}
        icon="calendar"
        valueText={field.value ? formatDate(field.value) : undefined}
        placeholder={placeholder ?? t("common.field.chooseDate")}
        onOpen={openCalendar}
      />
      {isDialog ? (
        calendar
      ) : (
        <BottomSheet visible={shownDate !== null} title={label} onClose={closeCalendar}>
          {calendar}
          <Button label={t("common.done")} onPress={() => selectDate(shownDate)} />
        </BottomSheet>
      )}
    </>
  );
}
