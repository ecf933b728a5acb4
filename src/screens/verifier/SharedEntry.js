import { formatCents } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";
import { Badge, Text } from "../../components/common";
import { PhotoLinkRow } from "../../components/photos/PhotoLinkRow";
import { ENTRY_ICONS, getEntryTone } from "../../utils/entries";
import { formatDate, joinDetails } from "../../utils/format";
import { SharedItem } from "./SharedItem";

function SharedPhotos({ photos, code }) {
  const { t } = useTranslation();
  const photoIds = photos.filter(({ isDamaged }) => !isDamaged).map(({ id }) => id);
  const paths = photoIds.map((id) => `/verify/${code}/photos/${id}`);
  return (
    <>
      <PhotoLinkRow photoIds={photoIds} paths={paths} />
      {photoIds.length < photos.length && (
        <Badge tone="error" icon="image-off-outline" label={t("verify.entries.damagedPhoto")} />
      )}
    </>
  );
}

export function SharedEntry({ entry, systemLabel, code }) {
  const { t } = useTranslation();
  if (!entry.type) {
    const title = t(`verify.entries.${entry.status === "removed" ? "removed" : "missing"}`);
    return <SharedItem icon="minus-circle-outline" tone="neutral" title={title} check={entry} />;
  }
  const { type, date, source, vendor, description, costCents, quotedCents, photos } = entry;
  const quote =
    Number.isInteger(quotedCents) &&
    t("verify.entries.quoted", { amount: formatCents(quotedCents) });
  return (
    <SharedItem
      icon={ENTRY_ICONS[type]}
      tone={getEntryTone(entry)}
      title={joinDetails([t(`entries.types.${type}`), systemLabel])}
      subtitle={joinDetails([
        formatDate(date),
        t(`verify.entries.source.${source}`),
        vendor,
        quote,
      ])}
      right={
        Number.isInteger(costCents) && <Text variant="rowTitle">{formatCents(costCents)}</Text>
      }
      check={entry}
    >
      {Boolean(description) && <Text>{description}</Text>}
      {photos?.length > 0 && <SharedPhotos photos={photos} code={code} />}
    </SharedItem>
  );
}
