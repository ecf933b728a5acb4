import { useTranslation } from "react-i18next";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useOpenUrl } from "../../hooks/useOpenUrl";
import { spacing } from "../../styles/tokens";
import { Button, Column } from "../common";

/** Each button shows its number or address, except an address that large text would break. */
export function ContactButtons({ phone, email }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const openUrl = useOpenUrl();
  if (!phone && !email) return null;

  return (
    <Column gap={spacing.sm}>
      {Boolean(phone) && (
        <Button
          compact
          variant="tonal"
          icon="phone-outline"
          label={t("requests.call", { phone })}
          onPress={() => openUrl(`tel:+1${phone.replace(/\D/g, "")}`)}
        />
      )}
      {Boolean(email) && (
        <Button
          compact
          variant="tonal"
          icon="email-outline"
          label={isLargeText ? t("requests.sendEmail") : email}
          onPress={() => openUrl(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`)}
        />
      )}
    </Column>
  );
}
