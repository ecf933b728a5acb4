import { Card, IconTile } from "../../../components/common";
import { CardHeading } from "../../../components/requests/CardHeading";
import { ContactButtons } from "../../../components/requests/ContactButtons";
import { splitAddress } from "../../../utils/format";

export function ContactCard({ contact }) {
  const { street, locality } = splitAddress(contact.address);
  return (
    <Card>
      <CardHeading
        left={<IconTile icon="map-marker-outline" />}
        title={street}
        subtitle={locality}
      />
      <ContactButtons phone={contact.phone} email={contact.email} />
    </Card>
  );
}
