import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeader, Text } from "../../../components/common";
import { ProAvatar } from "../../../components/requests/ProAvatar";
import { joinDetails } from "../../../utils/format";

/** The pros who have not quoted. */
export function WaitingPros({ request }) {
  const { t } = useTranslation();
  const pros = request.pros.filter((pro) => !request.quotes.some(({ proId }) => proId === pro.id));
  if (pros.length === 0) return null;
  const isWaiting = pros.some((pro) => !pro.hasDeclined);
  return (
    <>
      <SectionHeader
        title={t(isWaiting ? "requests.waiting.title" : "requests.waiting.noneLeft")}
      />
      <ListCard>
        {pros.map(({ id, businessName, distanceMiles, hasDeclined }) => (
          <ListRow
            key={id}
            left={<ProAvatar businessName={businessName} />}
            title={businessName}
            subtitle={joinDetails([
              t("requests.distance", { count: distanceMiles }),
              t(hasDeclined ? "requests.waiting.declined" : "requests.waiting.pending"),
            ])}
          />
        ))}
      </ListCard>
      {isWaiting && (
        <Text variant="secondary" align="center">
          {t("requests.waiting.hint")}
        </Text>
      )}
    </>
  );
}
