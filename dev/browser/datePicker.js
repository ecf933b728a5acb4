import { getLocalDate } from "@homestamp/domain/dates";
import { parseISO } from "date-fns/parseISO";

const INPUT_STYLE = { padding: 16, borderRadius: 20, font: "17px sans-serif" };

function Calendar({ value, minimumDate, maximumDate, accentColor, themeVariant, onChange }) {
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
      style={{ ...INPUT_STYLE, border: `2px solid ${accentColor}`, colorScheme: themeVariant }}
    />
  );
}

export const datePicker = { Calendar, isDialog: false };
