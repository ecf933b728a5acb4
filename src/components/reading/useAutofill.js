import { useEffect, useRef, useState } from "react";

/**
 * Fills form fields without replacing anything that the owner entered.
 *
 * @param {import("react-hook-form").UseFormReturn} form
 * @param {string[]} [placeholderNames] Fields whose initial value, such as today's date, may be replaced.
 * @returns `fillFields(values)`; `filledNames`, the fields that its last call filled; and
 *   `enterValue(name, value)`, which sets a field as the owner's own input.
 */
export function useAutofill({ getValues, setValue, subscribe }, placeholderNames = []) {
  const replaceableNames = useRef(new Set(placeholderNames));
  const [filledNames, setFilledNames] = useState([]);

  useEffect(() => {
    // `type` is "change" for the owner's input and undefined for `setValue`.
    const callback = ({ name, type }) => type === "change" && replaceableNames.current.delete(name);
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe]);

  function isFillable(name) {
    return replaceableNames.current.has(name) || [null, ""].includes(getValues(name));
  }

  function enterValue(name, value) {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
    replaceableNames.current.delete(name);
  }

  function fillFields(values) {
    const names = Object.keys(values).filter((name) => values[name] !== null && isFillable(name));
    for (const name of names) {
      enterValue(name, values[name]);
      replaceableNames.current.add(name);
    }
    setFilledNames(names);
  }

  return { filledNames, fillFields, enterValue };
}
