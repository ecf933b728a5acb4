import { getLocalDate } from "@homestamp/domain/dates";
import { parseISO } from "date-fns/parseISO";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import { useServices } from "../../../context/ServicesContext";
import { formatDate } from "../../../utils/format";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { SelectFrame } from "./SelectFrame";
import { useField } from "./useField";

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
    const [, nearestDate] = [minimumDate, getLocalDate(new Date()), maximumDate].sort();
    setShownDate(parseISO(field.value || nearestDate));
  }

  // Android's open dialog returns to `shownDate` whenever one of its handlers changes identity.
  const closeCalendar = useCallback(() => setShownDate(null), []);
  const { onChange } = field;
  const selectDate = useCallback(
    (date) => {
      setShownDate(null);
      onChange(getLocalDate(date));
    },
    [onChange],
  );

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
