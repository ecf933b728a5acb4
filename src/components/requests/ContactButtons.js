import { useTranslation } from "react-i18next";

import { useOpenUrl } from "../../hooks/useOpenUrl";
import { spacing } from "../../styles/tokens";
import { Button, Column } from "../common";

/** Each button is labelled with its number or address, for a device that cannot open it. */
export function ContactButtons({ phone, email }) {
  const { t } = useTranslation();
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
          label={email}
          onPress={() => openUrl(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`)}
        />
      )}
    </Column>
  );
}
