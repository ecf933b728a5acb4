import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/common";
import { RecordState } from "../../../components/record/RecordState";
import { ReminderOffer } from "../reminders/ReminderOffer";
import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import { ComingUp } from "./ComingUp";
import { HomeHeader } from "./HomeHeader";
import { HomeLinks } from "./HomeLinks";
import { QuickActions } from "./QuickActions";
import { ScoreHero } from "./ScoreHero";
import { TodaysWinCard } from "./TodaysWinCard";

export function HomeScreen() {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRecordRefresh();
  return (
    <Screen
      header={<HomeHeader />}
      offlineMessage={t("home.offline")}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      <RecordState>
        <ScoreHero />
        <ReminderOffer />
        <TodaysWinCard />
        <QuickActions />
        <ComingUp />
        <HomeLinks />
      </RecordState>
    </Screen>
  );
}
