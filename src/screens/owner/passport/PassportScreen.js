import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { Screen } from "../../../components/common";
import { SyncBanner } from "../../../components/sync/SyncBanner";
import { usePullToRefresh } from "../../../hooks/usePullToRefresh";
import { useRefetchOnScreenFocus } from "../../../hooks/useRefetchOnScreenFocus";
import {
  useGetPassportStatusQuery,
  useListShareLinksQuery,
} from "../../../store/passport/passportApi";
import { selectCurrentHome } from "../../../store/record/recordSelectors";
import { selectUnsyncedCount } from "../../../store/syncQueue/syncSelectors";
import { PassportHero } from "./PassportHero";
import { PassportLinks } from "./PassportLinks";
import { ShareLinks } from "./ShareLinks";
import { StatusBanner } from "./StatusBanner";

function HomePassport({ home }) {
  const { t } = useTranslation();
  const isSynced = useSelector(selectUnsyncedCount) === 0;
  const statusQuery = useRefetchOnScreenFocus(useGetPassportStatusQuery(home.id), isSynced);
  const linksQuery = useRefetchOnScreenFocus(useListShareLinksQuery(home.id));
  const refreshProps = usePullToRefresh(() =>
    Promise.all([statusQuery.refetch(), linksQuery.refetch()]),
  );

  return (
    <Screen large title={t("passport.title")} offlineMessage={null} {...refreshProps}>
      <SyncBanner />
      <PassportHero home={home} verdict={statusQuery.currentData} />
      <StatusBanner query={statusQuery} />
      <ShareLinks query={linksQuery} />
      <PassportLinks home={home} />
    </Screen>
  );
}

export function PassportScreen() {
  const home = useSelector(selectCurrentHome);
  // The last home leaves the store one render before the navigator closes the tabs.
  return home && <HomePassport key={home.id} home={home} />;
}
