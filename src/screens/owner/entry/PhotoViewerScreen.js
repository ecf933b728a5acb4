import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Row, Screen } from "../../../components/common";
import { spacing } from "../../../styles/tokens";
import { ZoomablePhoto } from "./ZoomablePhoto";

/** Params: `photoIds`, the first `index` to show, and optional API `paths` in the same order. */
export function PhotoViewerScreen({ route }) {
  const { t } = useTranslation();
  const { photoIds, paths } = route.params;
  const [index, setIndex] = useState(route.params.index ?? 0);
  const title = t("photos.position", { number: index + 1, count: photoIds.length });
  const canMove = (step) => photoIds[index + step] !== undefined;

  function movePhoto(step) {
    if (canMove(step)) setIndex(index + step);
  }

  const pager = photoIds.length > 1 && (
    <Row gap={spacing.sm}>
      <IconButton
        icon="chevron-left"
        label={t("photos.previous")}
        disabled={!canMove(-1)}
        onPress={() => movePhoto(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t("photos.next")}
        disabled={!canMove(1)}
        onPress={() => movePhoto(1)}
      />
    </Row>
  );

  return (
    <Screen title={title} right={pager} scroll={false} offlineMessage={null}>
      <ZoomablePhoto
        key={index}
        photoId={photoIds[index]}
        path={paths?.[index]}
        label={title}
        onSwipe={movePhoto}
      />
    </Screen>
  );
}
