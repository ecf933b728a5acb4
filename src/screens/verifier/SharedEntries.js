import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  ChipRow,
  ListCard,
  SectionHeader,
  Text,
} from "../../components/common";
import { DISCLOSURE_FIELDS } from "../../components/passport/disclosure";
import { SharedEntry } from "./SharedEntry";

// A short first page keeps the systems and downloads below it within reach.
const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

export function SharedEntries({ passport: { entries, systems, link } }) {
  const { t } = useTranslation();
  const [isFiltered, setIsFiltered] = useState(false);
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const changedEntries = entries.filter(({ status }) => status !== "authentic");
  const canFilter = changedEntries.length > 0 && changedEntries.length < entries.length;
  const listedEntries = canFilter && isFiltered ? changedEntries : entries;
  const hiddenCount = listedEntries.length - visibleCount;
  const withheldNames = DISCLOSURE_FIELDS.filter((field) => !link[field]).map((field) =>
    t(`verify.entries.withheld.${field}`),
  );

  return (
    <>
      <SectionHeader title={t("verify.entries.title")} />
      {canFilter && (
        <ChipRow
          label={t("verify.entries.filter")}
          options={[
            { value: false, label: t("verify.entries.all") },
            { value: true, label: t("verify.entries.changed", { count: changedEntries.length }) },
          ]}
          value={isFiltered}
          onChange={setIsFiltered}
        />
      )}
      {entries.length === 0 ? (
        <Card>
          <Text color="textSecondary">{t("verify.entries.empty")}</Text>
        </Card>
      ) : (
        <ListCard>
          {listedEntries.slice(0, visibleCount).map((entry) => (
            <SharedEntry
              key={entry.id}
              entry={entry}
              code={link.code}
              systemLabel={systems.find(({ id }) => id === entry.systemId)?.label}
            />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="tonal"
          label={t("verify.entries.more", { count: Math.min(hiddenCount, PAGE_SIZE) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {withheldNames.length > 0 && (
        <Banner
          icon="lock-outline"
          message={t("verify.entries.withheld.message", { names: withheldNames.join(", ") })}
        />
      )}
    </>
  );
}
