import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import { Button, FieldRow, Text } from "../../../components/common";
import { selectAccountSystems } from "../../../store/record/accountSelectors";
import { overrideConflict } from "../../../store/syncQueue/syncQueueThunks";
import { radii, spacing } from "../../../styles/tokens";
import { describeFields, getQueuedValues } from "./describeChanges";

function Version({ label, lines }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.version, { backgroundColor: colors.background, borderColor: colors.outline }]}
    >
      <Text variant="overline">{label}</Text>
      <Text selectable>{lines.join("\n")}</Text>
    </View>
  );
}

/** Shows this phone's and the server's values of every field that the user edited. */
export function ConflictChoice({ row, onKeepTheirs }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { localRow, serverRow, failedItem } = row;
  const systems = useSelector(selectAccountSystems);
  const fields = Object.keys(getQueuedValues(row));
  const serverLines = serverRow.deletedAt
    ? [t("sync.conflict.deleted")]
    : describeFields(serverRow, fields, systems);

  return (
    <>
      <Version label={t("sync.conflict.mine")} lines={describeFields(localRow, fields, systems)} />
      <Version label={t("sync.conflict.theirs")} lines={serverLines} />
      <FieldRow>
        <Button
          compact
          variant="tonal"
          label={t("sync.conflict.keepTheirs")}
          onPress={onKeepTheirs}
        />
        <Button
          compact
          label={t("sync.conflict.keepMine")}
          onPress={() => dispatch(overrideConflict(failedItem))}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  version: { gap: 2, padding: spacing.gap, borderWidth: 1, borderRadius: radii.tile },
});
