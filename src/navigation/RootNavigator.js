import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";
import { OverlayProviders } from "../context/OverlayProviders";
import { useServices } from "../context/ServicesContext";
import { DraftRejectionToast } from "../screens/onboarding/DraftRejectionToast";
import { createNavigationTheme } from "../styles/theme";
import { createLinking } from "./linking";
import { routeTable, TABS_ROUTE_NAME } from "./routeTable";
import { TabNavigator } from "./TabNavigator";
import { useNavigationMode } from "./useNavigationMode";

const Stack = createNativeStackNavigator();

export function RootNavigator({ children }) {
  const theme = useTheme();
  const { reminders } = useServices();
  const mode = useNavigationMode();
  const { rootName, tabs, screens } = routeTable[mode];
  const linking = useMemo(() => createLinking(routeTable[mode], reminders), [mode, reminders]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  // A stack starts at its first screen.
  const orderedScreens = [
    ...screens.filter(({ name }) => name === rootName),
    ...screens.filter(({ name }) => name !== rootName),
  ];

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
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
