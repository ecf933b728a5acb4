import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { OverlayProviders } from "../context/OverlayProviders";
import { signInRoutes } from "./routes/authRoutes";

const Stack = createNativeStackNavigator();

/** Covers the screens of an expired session, which stay mounted with their typed text. */
export function ExpiredSessionNavigator({ theme }) {
  const navigationRef = useNavigationContainerRef();

  useEffect(() => {
    Keyboard.dismiss();
    // An unhandled back press would close a covered screen.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (navigationRef.canGoBack()) navigationRef.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigationRef]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.background }]}>
      <NavigationContainer ref={navigationRef} theme={theme}>
        <OverlayProviders>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {signInRoutes.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </OverlayProviders>
      </NavigationContainer>
    </View>
  );
}
