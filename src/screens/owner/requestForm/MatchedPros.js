import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Banner,
  ListCard,
  ListRow,
  SectionHeader,
  Skeleton,
  Text,
} from "../../../components/common";
import { ProAvatar } from "../../../components/requests/ProAvatar";
import { useServices } from "../../../context/ServicesContext";
import { getErrorMessage } from "../../../utils/errors";
import { describePro } from "../../../utils/requestDisplay";

function ProList({ query }) {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = query;
  if (!currentData && error && !isFetching) {
    const message = getErrorMessage(error);
    return (
      <Banner tone="error" message={message} actionLabel={t("common.retry")} onAction={refetch} />
    );
  }
  if (!currentData) return <Skeleton rowCount={2} />;
  if (currentData.items.length === 0) {
    return (
      <Banner tone="warning" icon="map-marker-off-outline" message={t("requests.form.noPros")} />
    );
  }
  return (
    <ListCard>
      {currentData.items.map((pro) => (
        <ListRow
          key={pro.id}
          left={<ProAvatar businessName={pro.businessName} />}
          title={pro.businessName}
          subtitle={describePro(pro)}
        />
      ))}
    </ListCard>
  );
}

/** @param props.position The phone's position; null when it was denied, undefined until asked. */
export function MatchedPros({ query, position, onLocate }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const { items = [], isPositionUsed } = query.currentData ?? {};

  async function requestPosition() {
    setIsLocating(true);
    onLocate(await location.getPosition());
    setIsLocating(false);
  }

  function getLocationKey() {
    if (position === null) return "denied";
    return isPositionUsed ? "used" : "tooFar";
  }

  const isPositionRequested = position !== undefined;
  return (
    <>
      <SectionHeader
        title={t("requests.form.pros", { count: items.length })}
        actionLabel={t("requests.form.location.action")}
        onAction={isPositionRequested || isLocating ? undefined : requestPosition}
        detail={isLocating && t("requests.form.location.locating")}
      />
      <ProList query={query} />
      {isPositionRequested && query.currentData && (
        <Text variant="secondary" aria-live="polite">
          {t(`requests.form.location.${getLocationKey()}`)}
        </Text>
      )}
    </>
  );
}
