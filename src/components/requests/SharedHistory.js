import { formatCents } from "@homestamp/domain/money";
import { useTranslation } from "react-i18next";

import { ENTRY_ICONS } from "../../utils/entries";
import { formatDate, joinDetails } from "../../utils/format";
import { Card, Column, IconTile, Row, Text } from "../common";
import { RequestPhotos } from "./RequestPhotos";

/** @param {object[]} props.history From a snapshot. */
export function SharedHistory({ requestId, history }) {
  const { t } = useTranslation();
  if (history.length === 0) return null;
  return (
    <Card>
      {history.map(({ id, type, date, description, costCents, photoIds }) => (
        <Column key={id}>
          <Row>
            <IconTile icon={ENTRY_ICONS[type]} size={36} />
            <Column fill gap={0}>
              <Text variant="rowTitle">{description || t(`entries.types.${type}`)}</Text>
              <Text variant="secondary">
                {joinDetails([formatDate(date), costCents !== null && formatCents(costCents)])}
              </Text>
            </Column>
          </Row>
          <RequestPhotos requestId={requestId} photoIds={photoIds} />
        </Column>
      ))}
    </Card>
  );
}
