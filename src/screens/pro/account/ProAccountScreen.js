import { findTrade } from "@homestamp/domain/trades";
import { useTranslation } from "react-i18next";

import { AccountSettings } from "../../../components/account/AccountSettings";
import { IdentityCard } from "../../../components/account/IdentityCard";
import { Banner, ListCard, RouteRow, Screen, SwitchRow } from "../../../components/common";
import { ProAvatar } from "../../../components/requests/ProAvatar";
import { useGetProProfileQuery } from "../../../store/pros/prosApi";
import { joinDetails } from "../../../utils/format";
import { useAvailability } from "../useAvailability";

function BusinessCard({ profile }) {
  const { t } = useTranslation();
  const { isAcceptingJobs, setIsAcceptingJobs } = useAvailability(profile);
  const { businessName, trades, base, completedJobCount, isSuspended } = profile;
  return (
    <ListCard>
      <RouteRow
        routeName="ProProfile"
        left={<ProAvatar businessName={businessName} />}
        title={businessName}
        subtitle={joinDetails([
          trades.map((code) => findTrade(code).name).join(", "),
          t("requests.jobsDone", { count: completedJobCount }),
        ])}
      />
      {!isSuspended && (
        <SwitchRow
          label={t("pros.availability.label")}
          description={t(`pros.availability.${isAcceptingJobs ? "range" : "paused"}`, { base })}
          value={isAcceptingJobs}
          onChange={setIsAcceptingJobs}
        />
      )}
    </ListCard>
  );
}

export function ProAccountScreen() {
  const { t } = useTranslation();
  const { data: profile } = useGetProProfileQuery();
  return (
    <Screen large title={t("account.title")}>
      {profile?.isSuspended && <Banner tone="error" message={t("pros.errors.pro_suspended")} />}
      {profile ? (
        <BusinessCard profile={profile} />
      ) : (
        <ListCard>
          <RouteRow routeName="ProProfile" icon="store-outline" title={t("pros.profile.title")} />
        </ListCard>
      )}
      <IdentityCard />
      <AccountSettings>
        <RouteRow
          routeName="Verify"
          icon="shield-search"
          title={t("verify.title")}
          subtitle={t("verify.rowDetail")}
        />
      </AccountSettings>
    </Screen>
  );
}
