import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { SNAP_RECEIPT_PARAMS } from "../../utils/entries";
import { formatLabelInSentence, getDefaultLabel } from "../../utils/systemDisplay";
import { Badge, ListRow } from "../common";

function getDestination({ type, system, subtype }) {
  switch (type) {
    case "add_home_facts":
      return ["HomeDetails"];
    case "add_install_year":
      return ["SystemForm", { systemId: system.id }];
    case "log_service":
      return ["EntryForm", { initialValues: { type: "repair", systemId: system.id } }];
    case "tag_appliance":
      return ["TagAppliance", { subtype }];
    default:
      return ["EntryForm", SNAP_RECEIPT_PARAMS];
  }
}

/** Names an item of `getScoreActions` with its gain, and opens the screen that performs it. */
export function ScoreActionRow({ action, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = action.system?.label ?? getDefaultLabel("appliance", action.subtype);
  const gainKey = action.type === "add_install_year" ? "score.gainUpTo" : "score.gain";
  const gainBadge = <Badge tone="success" label={t(gainKey, { count: action.points })} />;
  return (
    <ListRow
      title={t(`score.actions.${action.type}`, { name: formatLabelInSentence(label) })}
      stacksWhenNarrow
      right={action.points > 0 ? gainBadge : undefined}
      onPress={() => navigation.navigate(...getDestination(action))}
      {...rowProps}
    />
  );
}
