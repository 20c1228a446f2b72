import { useAppStartup } from "../../hooks/useAppStartup";
import AppProviders from "./AppProviders";
import RootStack from "./RootStack";
import SplashView from "./SplashView";

export default function RootLayout() {
  const isReady = useAppStartup();
  return <AppProviders>{isReady ? <RootStack /> : <SplashView />}</AppProviders>;
}
