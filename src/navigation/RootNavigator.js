import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSelector } from "react-redux";
import { OverlayProviders } from "../context/OverlayProviders";
import { NewPasswordOffer } from "../screens/auth/NewPasswordOffer";
import { DraftRejectionToast } from "../screens/onboarding/DraftRejectionToast";
import { selectIsSessionExpired, selectUser } from "../store/session/sessionSlice";
import { createNavigationTheme } from "../styles/theme";
import { ExpiredSessionNavigator } from "./ExpiredSessionNavigator";
import { routeTable, TABS_ROUTE_NAME } from "./routeTable";
import { TabNavigator } from "./TabNavigator";
import { useLinking } from "./useLinking";
import { useNavigationMode } from "./useNavigationMode";

const Stack = createNativeStackNavigator();

function ModeStack({ mode, userId }) {
  const { rootName, tabs, screens } = routeTable[mode];
  // A stack starts at its first screen.
  const orderedScreens = [
    ...screens.filter(({ name }) => name === rootName),
    ...screens.filter(({ name }) => name !== rootName),
  ];

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A new navigationKey closes every screen of the previous mode or user. */}
      <Stack.Group navigationKey={`${mode}/${userId}`}>
        {tabs.length > 0 && (
          <Stack.Screen name={TABS_ROUTE_NAME}>{() => <TabNavigator tabs={tabs} />}</Stack.Screen>
        )}
        {orderedScreens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function RootNavigator({ opensLaunchUrl, children }) {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const mode = useNavigationMode();
  const userId = useSelector((state) => (mode === "guest" ? null : selectUser(state)?.id));
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const linking = useLinking(navigationRef, { mode, opensLaunchUrl });
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <>
      <View collapsable={false} aria-hidden={isSessionExpired} style={styles.fill}>
        <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
          <OverlayProviders>
            <ModeStack mode={mode} userId={userId} />
            <DraftRejectionToast mode={mode} />
            <NewPasswordOffer mode={mode} />
            {children}
          </OverlayProviders>
        </NavigationContainer>
      </View>
      {isSessionExpired && <ExpiredSessionNavigator theme={navigationTheme} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
