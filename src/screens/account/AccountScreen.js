import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { AccountSettings } from "../../components/account/AccountSettings";
import { IdentityCard } from "../../components/account/IdentityCard";
import { PlanRow } from "../../components/billing/PlanRow";
import { ListCard, RouteRow, Screen, SectionHeader } from "../../components/common";
import { selectDraft, selectDraftError } from "../../store/onboarding/onboardingSlice";
import { selectCurrentHome } from "../../store/record/recordSelectors";
import { splitAddress } from "../../utils/format";

function HomeSection({ home }) {
  const { t } = useTranslation();
  const draft = useSelector(selectDraft);
  const isDraftRejected = useSelector(selectDraftError) !== null;
  return (
    <>
      <SectionHeader title={t("account.sections.home")} />
      <ListCard>
        <RouteRow
          routeName="HomeDetails"
          icon="home-outline"
          title={t("account.homeDetails")}
          subtitle={splitAddress(home.address).street}
        />
        {isDraftRejected && (
          <RouteRow
            routeName="HomeSetup"
            icon="home-alert-outline"
            tone="warning"
            title={splitAddress(draft.address).street}
            subtitle={t("account.unsavedHome")}
          />
        )}
        <RouteRow routeName="Import" icon="file-upload-outline" title={t("import.title")} />
        <RouteRow routeName="Export" icon="export-variant" title={t("export.title")} />
        <RouteRow routeName="AddressEntry" icon="home-plus-outline" title={t("account.addHome")} />
      </ListCard>
    </>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const home = useSelector(selectCurrentHome);
  return (
    <Screen title={t("account.title")}>
      <IdentityCard />
      <ListCard>
        <PlanRow />
      </ListCard>
      {home && <HomeSection home={home} />}
      <AccountSettings>
        {home && (
          <RouteRow routeName="Reminders" icon="bell-outline" title={t("account.reminders")} />
        )}
        <RouteRow routeName="SyncStatus" icon="sync" title={t("account.syncStatus")} />
      </AccountSettings>
    </Screen>
  );
}
