import { SplashScreen, Stack } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { useTheme } from "styled-components/native";
import { useIsLocked } from "../../stores/lockStore";
import Toast from "../common/Toast";
import AppLock from "../Lock/AppLock";
import BackgroundTasks from "./BackgroundTasks";

export default function RootStack() {
  const { colors } = useTheme();
  const isLocked = useIsLocked();

  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <>
      {/* If it were collapsable, each change of aria-hidden would reparent the native stack. */}
      <View style={{ flex: 1 }} collapsable={false} aria-hidden={isLocked}>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background }
          }}
        >
          <Stack.Screen name="(tabs)" options={{ animation: "fade" }} />
          <Stack.Screen name="(onboarding)/welcome" options={{ animation: "none" }} />
        </Stack>
        <Toast />
      </View>
      <BackgroundTasks />
      <AppLock />
    </>
  );
}
