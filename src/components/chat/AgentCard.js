import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectUser } from "../../store/session/sessionSlice";
import { Badge, ListCard, ListRow } from "../common";

/** The dashboard's link to the Home Agent. */
export function AgentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useSelector((state) => selectUser(state)?.plan === "plus");
  return (
    <ListCard>
      <ListRow
        icon="star-four-points"
        tone="accent"
        title={t("agent.title")}
        subtitle={t("agent.cardDetail")}
        right={hasPlus ? undefined : <Badge tone="accent" label={t("billing.plus")} />}
        onPress={() => navigation.navigate("Agent")}
      />
    </ListCard>
  );
}
