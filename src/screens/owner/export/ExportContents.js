import { useTranslation } from "react-i18next";

import {
  Column,
  HeroPanel,
  ListCard,
  ListRow,
  SectionHeader,
  Text,
} from "../../../components/common";
import { splitAddress } from "../../../utils/format";

const CONTENT_ICONS = {
  report: "file-document-outline",
  spreadsheets: "table",
  photos: "image-multiple-outline",
  proof: "shield-check-outline",
  data: "code-json",
};

export function ExportContents({ home }) {
  const { t } = useTranslation();
  const { street, locality } = splitAddress(home.address);
  return (
    <>
      <HeroPanel>
        <Column gap={0}>
          <Text role="heading" variant="heading" color="onPrimary">
            {street}
          </Text>
          <Text variant="secondary" color="onPrimary">
            {locality}
          </Text>
        </Column>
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
