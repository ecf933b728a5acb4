import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectUser } from "../../store/session/sessionSlice";
import { Badge, ListCard, RouteRow } from "../common";

/** The dashboard's link to the Home Agent. */
export function AgentCard() {
  const { t } = useTranslation();
  const hasPlus = useSelector((state) => selectUser(state)?.plan === "plus");
  return (
    <ListCard>
      <RouteRow
        routeName="Agent"
        icon="star-four-points"
        tone="accent"
        title={t("agent.title")}
        subtitle={t("agent.cardDetail")}
        right={hasPlus ? undefined : <Badge tone="accent" label={t("billing.plus")} />}
      />
    </ListCard>
  );
}
