import { useTranslation } from "react-i18next";

import { Badge, Card, Row, Text } from "../../../components/common";
import { spacing } from "../../../styles/tokens";

export function BasisCard({ diagnosis: { basedOn, photoIds, text } }) {
  const { t } = useTranslation();
  const hasUnrecognizedPhotos = photoIds.length > 0 && !basedOn.includes("photos");
  return (
    <Card>
      <Text variant="overline">{t("diagnosis.result.basisTitle")}</Text>
      <Row wrap gap={spacing.sm}>
        {basedOn.map((basis) => (
          <Badge key={basis} tone="neutral" icon="check" label={t(`diagnosis.basis.${basis}`)} />
        ))}
      </Row>
      {text !== "" && <Text numberOfLines={6}>{t("diagnosis.result.quotedText", { text })}</Text>}
      <Text variant="secondary">
        {t("diagnosis.result.disclaimer")}{" "}
        {hasUnrecognizedPhotos && t("diagnosis.result.photosNotRecognized")}
      </Text>
    </Card>
  );
}
