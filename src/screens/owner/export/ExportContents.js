import { useTranslation } from "react-i18next";

import { HeroPanel, ListCard, ListRow, SectionHeader, Text } from "../../../components/common";
import { AddressHeading } from "../../../components/home/AddressHeading";

const CONTENT_ICONS = {
  report: "file-document-outline",
  spreadsheets: "table",
  photos: "image-multiple-outline",
  proof: "shield-check-outline",
  data: "code-json",
};

export function ExportContents({ home }) {
  const { t } = useTranslation();
  return (
    <>
      <HeroPanel>
        <AddressHeading address={home.address} />
        <Text color="onPrimary">{t("export.message")}</Text>
      </HeroPanel>
      <SectionHeader title={t("export.contents.title")} />
      <ListCard>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}
