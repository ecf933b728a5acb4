import { isTakingQuotes } from "@homestamp/domain/proRequests";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, IconTile, Row } from "../../components/common";
import { getRequestIcon } from "../../components/requests/requestIcon";
import { UrgencyBadge } from "../../components/diagnosis/UrgencyBadge";
import { RecordPhoto } from "../../components/photos/RecordPhoto";
import { CardHeading } from "../../components/requests/CardHeading";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { spacing } from "../../styles/tokens";
import { formatTimeAgo, joinDetails } from "../../utils/format";
import { getRequestPhotoPath } from "../../utils/requestDisplay";
import { STAGE_TONES } from "./stageTones";

const THUMBNAIL_SIZE = 60;

function Thumbnail({ request }) {
  const [photoId] = request.snapshot.photoIds;
  if (!photoId) return <IconTile icon={getRequestIcon(request)} size={THUMBNAIL_SIZE} />;
  const path = getRequestPhotoPath(request.id, photoId);
  return <RecordPhoto photoId={photoId} path={path} style={styles.photo} />;
}

/** A request's thumbnail, title, locality and badges, as a pro sees them. */
export function RequestHeading({ request }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { title, stage, snapshot, distanceMiles, proCount, createdAt } = request;
  const isOpen = isTakingQuotes(request) && stage !== "declined";
  const location = joinDetails([
    t("requests.distance", { count: distanceMiles }),
    snapshot.locality,
  ]);
  const details = [location, formatTimeAgo(createdAt)];
  const subtitle = isCompact ? details.join("\n") : joinDetails(details);
  return (
    <>
      <CardHeading left={<Thumbnail request={request} />} title={title} subtitle={subtitle} />
      <Row wrap gap={spacing.sm}>
        {stage !== "new" && <Badge tone={STAGE_TONES[stage]} label={t(`pros.stages.${stage}`)} />}
        {isOpen && snapshot.urgency && <UrgencyBadge urgency={snapshot.urgency} />}
        {isOpen && <Badge icon="lock-outline" label={t("pros.exclusive", { count: proCount })} />}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: THUMBNAIL_SIZE },
});
