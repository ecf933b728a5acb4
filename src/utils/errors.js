import { en } from "../locales/en";
import { i18n } from "../locales/i18n";

/** Returns the user-facing text for an API error, from whichever locale section has its `code`. */
export function getErrorMessage(error) {
  if (error?.isNetworkError) {
    return i18n.t("common.networkError");
  }
  const section = Object.keys(en).find((name) => en[name].errors?.[error?.code]);
  return i18n.t(section ? `${section}.errors.${error.code}` : "common.unexpectedError");
}

/**
 * Shows an API error beside the form fields that caused it.
 * @param setError react-hook-form's `setError`
 * @param {Record<string, string>} [options.codeToField] field name for each error code
 * @param {string[]} [options.fieldNames] the form's fields that `error.fieldErrors` may name
 * @returns {boolean} whether a field shows the error
 */
export function setFieldErrors(setError, error, { codeToField = {}, fieldNames = [] } = {}) {
  const fieldName = codeToField[error.code];
  if (fieldName) {
    setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    return true;
  }
  const invalidFieldNames = fieldNames.filter((name) => error.fieldErrors?.[name]);
  for (const name of invalidFieldNames) {
    setError(name, { message: i18n.t("common.field.invalid") });
  }
  return invalidFieldNames.length > 0;
}
