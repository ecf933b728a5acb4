import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Card, IconButton, IconTile } from "../../../components/common";
import { CardHeading } from "../../../components/requests/CardHeading";
import { ContactButtons } from "../../../components/requests/ContactButtons";
import { useOpenUrl } from "../../../hooks/useOpenUrl";
import { splitAddress } from "../../../utils/format";

const MAPS_URL_PREFIX = Platform.OS === "ios" ? "maps://?daddr=" : "geo:0,0?q=";

export function ContactCard({ contact }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { street, locality } = splitAddress(contact.address);
  return (
    <Card>
      <CardHeading
        left={<IconTile icon="map-marker-outline" />}
        title={street}
        subtitle={locality}
        right={
          <IconButton
            icon="directions"
            color="link"
            label={t("pros.request.directions")}
            onPress={() => openUrl(MAPS_URL_PREFIX + encodeURIComponent(contact.address))}
          />
        }
      />
      <ContactButtons phone={contact.phone} email={contact.email} />
    </Card>
  );
}
