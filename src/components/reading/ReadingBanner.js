import { useTranslation } from "react-i18next";

import { Banner } from "../common";

/**
 * Says how the reading of a photo went.
 * @param {"receipt" | "label"} props.subject
 * @param {string[]} props.filledNames
 * @param {string} [props.detail] follows the message of a successful reading
 */
export function ReadingBanner({ subject, status, filledNames, detail, onRetry }) {
  const { t } = useTranslation();

  function describeFilledFields() {
    const names = filledNames.map((name) => t(`reading.fields.${name}`));
    if (names.length === 0) return t(`reading.${subject}.kept`);
    const values = {
      count: names.length,
      others: names.slice(0, -1).join(", "),
      last: names.at(-1),
    };
    return t("reading.filled", values);
  }

  if (status === "idle") return null;
  if (status === "read") {
    const message = [describeFilledFields(), detail].filter(Boolean).join(" ");
    return <Banner icon="auto-fix" message={message} />;
  }
  if (status === "reading") {
    return <Banner icon="text-recognition" message={t(`reading.${subject}.reading`)} />;
  }
  return (
    <Banner
      tone="neutral"
      icon="image-off-outline"
      message={t(`reading.${subject}.${status}`)}
      actionLabel={t("common.retry")}
      onAction={status === "failed" ? onRetry : undefined}
    />
  );
}
