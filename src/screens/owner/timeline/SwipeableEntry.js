import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";

import { EntryRow } from "../../../components/cards/EntryRow";
import { Icon, Text, Touchable } from "../../../components/common";
import { useDeleteEntry } from "../../../hooks/useDeleteEntry";
import { spacing } from "../../../styles/tokens";
import { isEntryEditable } from "../../../utils/entries";

const ACTION_WIDTH = 76;

function SwipeAction({ action, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: colors[action.color] }]}>
      <Icon name={action.icon} color="onPrimary" />
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {action.label}
      </Text>
    </Touchable>
  );
}

/** A swipe reveals Edit and Delete. Screen readers get both as actions, and Entry Detail has both. */
export function SwipeableEntry({ entry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteEntry();
  const swipeableRef = useRef(null);
  const [openEntryId, setOpenEntryId] = useState(null);
  const isOpen = openEntryId === entry.id;

  // The list recycles this component for other entries.
  useEffect(() => swipeableRef.current?.reset(), [entry.id]);

  const editAction = {
    name: "edit",
    label: t("entries.edit"),
    icon: "pencil-outline",
    color: "primary",
    run: () => navigation.navigate("EntryForm", { entryId: entry.id }),
  };
  const deleteAction = {
    name: "delete",
    label: t("entries.delete"),
    icon: "trash-can-outline",
    color: "hazard",
    run: () => deleteWithUndo(entry),
  };
  const actions = isEntryEditable(entry) ? [editAction, deleteAction] : [];

  function runAction(actionName) {
    swipeableRef.current.close();
    actions.find((action) => action.name === actionName).run();
  }

  // A closed row keeps the width but not the buttons, which would otherwise take keyboard focus.
  const renderActions = () => (
    <View style={styles.actions}>
      {isOpen &&
        actions.map((action) => (
          <SwipeAction key={action.name} action={action} onPress={() => runAction(action.name)} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenEntryId(entry.id)}
      onSwipeableClose={() => setOpenEntryId(null)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <EntryRow
        entry={entry}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => runAction(event.nativeEvent.actionName)}
        style={styles.row}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  actions: { flexDirection: "row", width: 2 * ACTION_WIDTH },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
});
