import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { EmptyState, QueryState, Screen } from "../../components/common";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useGetProProfileQuery } from "../../store/pros/prosApi";
import { selectUser } from "../../store/session/sessionSlice";

const POLLING_INTERVAL_MS = 60_000;

const BLOCKERS = {
  profile: { icon: "store-plus-outline", routeName: "ProProfile" },
  email: { icon: "email-check-outline", routeName: "VerifyEmail" },
  suspended: { icon: "account-cancel-outline", tone: "error" },
};

function findBlockerName(profile, user) {
  if (!profile) return "profile";
  if (profile.isSuspended) return "suspended";
  return user.isEmailVerified ? null : "email";
}

function Blocker({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeName, ...iconProps } = BLOCKERS[name];
  return (
    <EmptyState
      {...iconProps}
      title={t(`pros.blockers.${name}.title`)}
      message={t(`pros.blockers.${name}.message`)}
      actionLabel={routeName && t(`pros.blockers.${name}.action`)}
      onAction={routeName && (() => navigation.navigate(routeName))}
    />
  );
}

/** Renders `children(profile)` for a pro who can work, and otherwise the step that is missing. */
export function ProGate({ title, children }) {
  const user = useSelector(selectUser);
  const query = useLiveQuery(useGetProProfileQuery, undefined, POLLING_INTERVAL_MS);
  const profile = query.currentData;
  const blockerName = findBlockerName(profile, user);
  if (!blockerName) return children(profile);
  return (
    <Screen large title={title} eyebrow={profile?.businessName} {...query.refreshProps}>
      <QueryState query={query}>{() => <Blocker name={blockerName} />}</QueryState>
    </Screen>
  );
}
