import { getLocalDate } from "@homestamp/domain/dates";
import { parseISO } from "date-fns/parseISO";

function Calendar({ value, minimumDate, maximumDate, themeVariant, onChange }) {
  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(parseISO(target.value));
    }
  }

  return (
    <input
      required
      type="date"
      aria-label="Calendar"
      defaultValue={getLocalDate(value)}
      min={getLocalDate(minimumDate)}
      max={getLocalDate(maximumDate)}
      onChange={handleChange}
      style={{ padding: 16, borderRadius: 20, fontSize: 17, colorScheme: themeVariant }}
    />
  );
}

export const datePicker = { Calendar, isDialog: false };
