import { Redirect, useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useDeviceStore } from "../../stores/deviceStore";
import TabBar from "./TabBar";

export default function TabsLayout() {
  const hasSeenOnboarding = useDeviceStore((state) => state.hasSeenOnboarding);
  const isFocused = useIsFocused();

  // An invite link opens on top of the tabs, and Onboarding must not replace it.
  if (!hasSeenOnboarding) return isFocused && <Redirect href="/welcome" />;

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="albums" />
      <Tabs.Screen name="account" />
    </Tabs>
  );
}
