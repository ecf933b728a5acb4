import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";
import { OverlayProviders } from "../context/OverlayProviders";
import { DraftRejectionToast } from "../screens/onboarding/DraftRejectionToast";
import { createNavigationTheme } from "../styles/theme";
import { routeTable, TABS_ROUTE_NAME } from "./routeTable";
import { TabNavigator } from "./TabNavigator";
import { useLinking } from "./useLinking";
import { useNavigationMode } from "./useNavigationMode";

const Stack = createNativeStackNavigator();

export function RootNavigator({ opensLaunchUrl, children }) {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const mode = useNavigationMode();
  const { rootName, tabs, screens } = routeTable[mode];
  const linking = useLinking(navigationRef, { mode, opensLaunchUrl });
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // A stack starts at its first screen.
  const orderedScreens = [
    ...screens.filter(({ name }) => name === rootName),
    ...screens.filter(({ name }) => name !== rootName),
  ];

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} linking={linking}>
      <OverlayProviders>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {/* A new navigationKey closes every screen of the previous mode. */}
          <Stack.Group navigationKey={mode}>
            {tabs.length > 0 && (
              <Stack.Screen name={TABS_ROUTE_NAME}>
                {() => <TabNavigator tabs={tabs} />}
              </Stack.Screen>
            )}
            {orderedScreens.map(({ name, component, options }) => (
              <Stack.Screen key={name} name={name} component={component} options={options} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        <DraftRejectionToast mode={mode} />
        {children}
      </OverlayProviders>
    </NavigationContainer>
  );
}
