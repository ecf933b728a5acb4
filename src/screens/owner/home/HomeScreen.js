import { Screen } from "../../../components/common";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { TransferCards } from "../../../components/transfers/TransferCards";
import { useRecordRefresh } from "../../../hooks/useRecordRefresh";
import { ReminderOffer } from "../reminders/ReminderOffer";
import { ComingUp } from "./ComingUp";
import { HomeHeader } from "./HomeHeader";
import { HomeLinks } from "./HomeLinks";
import { QuickActions } from "./QuickActions";
import { ScoreHero } from "./ScoreHero";
import { TodaysWinCard } from "./TodaysWinCard";

export function HomeScreen() {
  const { isRefreshing, refresh } = useRecordRefresh();
  return (
    <Screen
      header={<HomeHeader />}
      offlineMessage={null}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      <SyncBanner />
      <TransferCards />
      <ScoreHero />
      <ReminderOffer />
      <TodaysWinCard />
      <QuickActions />
      <ComingUp />
      <HomeLinks />
    </Screen>
  );
}
