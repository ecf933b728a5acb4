import { useTranslation } from "react-i18next";
import { Card, Column, IconTile, Row, Stat, Text } from "../../components/common";
import { formatNumber, joinDetails, splitAddress } from "../../utils/format";
import { CheckLine } from "./CheckLine";

export function HomeSummary({ passport }) {
  const { t } = useTranslation();
  const { home, entryCount, proEntryCount } = passport;
  const { street, locality } = splitAddress(home.address);
  const facts = joinDetails([
    home.yearBuilt && t("passport.facts.built", { year: home.yearBuilt }),
    home.sqft && t("passport.facts.sqft", { area: formatNumber(home.sqft) }),
    home.beds !== null && t("passport.facts.beds", { count: home.beds }),
    home.baths !== null && t("passport.facts.baths", { count: home.baths }),
  ]);
  const heating =
    home.heating &&
    t("passport.facts.heating", { type: t(`homeFacts.heatingTypes.${home.heating}`) });
  const details = [facts, heating].filter(Boolean).join("\n");

  return (
    <Card>
      <Row>
        <IconTile icon="home-outline" />
        <Column fill gap={0}>
          <Text variant="rowTitle">{street}</Text>
          <Text variant="secondary">{locality}</Text>
        </Column>
      </Row>
      {Boolean(details) && <Text variant="secondary">{details}</Text>}
      {home.status !== "authentic" && <CheckLine check={home} />}
      <Row wrap justify="space-around">
        <Stat align="center" value={formatNumber(home.score)} label={t("passport.stats.score")} />
        <Stat
          align="center"
          value={formatNumber(entryCount)}
          label={t("passport.stats.entries", { count: entryCount })}
        />
        <Stat
          align="center"
          value={formatNumber(proEntryCount)}
          label={t("passport.stats.proJobs", { count: proEntryCount })}
        />
      </Row>
    </Card>
  );
}
