import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon, Text, Touchable } from "../components/common";
import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import { radii, spacing } from "../styles/tokens";
import { TAB_ICONS } from "./tabIcons";

const PILL_HEIGHT = 32;
const RAISED_SIZE = 52;

function TabIcon({ routeName, isSelected }) {
  const { colors } = useTheme();
  const { active, inactive, isRaised } = TAB_ICONS[routeName];
  if (isRaised) {
    const raisedColors = {
      backgroundColor: colors.primary,
      boxShadow: `0 4px 12px ${colors.raisedShadow}`,
    };
    return (
      <View style={[styles.icon, styles.raised, raisedColors]}>
        <Icon name={active} size={24} color="onPrimary" />
      </View>
    );
  }
  return (
    <View style={[styles.icon, isSelected && { backgroundColor: colors.linkContainer }]}>
      <Icon name={isSelected ? active : inactive} color={isSelected ? "link" : "textSecondary"} />
    </View>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();

  function selectTab({ key, name }) {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name, undefined, { merge: true });
    }
  }

  const barStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    backgroundColor: colors.surface,
    borderTopColor: colors.outline,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <TabIcon routeName={route.name} isSelected={isSelected} />
            <Text
              variant="label"
              color={isSelected ? "link" : "textSecondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={isNarrowWindow ? 1 : 1.15}
            >
              {t(`common.tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm },
  icon: {
    width: 56,
    height: PILL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: PILL_HEIGHT / 2,
  },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    marginTop: PILL_HEIGHT - RAISED_SIZE,
    borderRadius: radii.control,
  },
});
