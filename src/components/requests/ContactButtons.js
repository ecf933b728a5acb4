import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { spacing } from "../../styles/tokens";
import { Button, Column } from "../common";

/** Each button is labelled with its number or address, for a device that cannot open it. */
export function ContactButtons({ phone, email }) {
  const { t } = useTranslation();
  const showToast = useToast();
  if (!phone && !email) return null;

  function openLink(url) {
    openURL(url).catch(() => showToast(t("requests.contact.failed")));
  }

  return (
    <Column gap={spacing.sm}>
      {Boolean(phone) && (
        <Button
          compact
          variant="tonal"
          icon="phone-outline"
          label={t("requests.contact.call", { phone })}
          onPress={() => openLink(`tel:+1${phone.replace(/\D/g, "")}`)}
        />
      )}
      {Boolean(email) && (
        <Button
          compact
          variant="tonal"
          icon="email-outline"
          label={email}
          onPress={() => openLink(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`)}
        />
      )}
    </Column>
  );
}
