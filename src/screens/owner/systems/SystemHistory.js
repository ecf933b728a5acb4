import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { EntryRow } from "../../../components/cards/EntryRow";
import { Card, ListCard, SectionHeader, Text } from "../../../components/common";
import { selectEntries } from "../../../store/record/recordSelectors";

const MAX_ROW_COUNT = 5;

export function SystemHistory({ system }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useSelector(selectEntries).filter((entry) => entry.systemId === system.id);

  function openTimeline() {
    navigation.popTo("Tabs", { screen: "Timeline", params: { systemId: system.id } });
  }

  return (
    <>
      <SectionHeader
        title={t("systems.detail.history")}
        actionLabel={t("systems.detail.seeAll", { count: entries.length })}
        onAction={entries.length > MAX_ROW_COUNT ? openTimeline : undefined}
      />
      {entries.length === 0 ? (
        <Card>
          <Text variant="secondary">{t("systems.detail.noEntries")}</Text>
        </Card>
      ) : (
        <ListCard>
          {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
            <EntryRow key={entry.id} entry={entry} showsType />
          ))}
        </ListCard>
      )}
    </>
  );
}
