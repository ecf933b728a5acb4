import { useTranslation } from "react-i18next";

import { Banner } from "../common";

/**
 * The first of `hazards`, for a form's footer while the keyboard is open. The full `HazardBanner`
 * would push the focused field under the keyboard.
 */
export function HazardSummary({ hazards }) {
  const { t } = useTranslation();
  if (hazards.length === 0) return null;
  return (
    <Banner
      tone="error"
      icon="hand-back-right"
      message={t("diagnosis.hazard.summary", hazards[0])}
    />
  );
}
