import { ExpoRoot, SplashScreen } from "expo-router";
import { ServicesContext } from "./contexts/ServicesContext";
import { initializeMonitoring } from "./utils/monitoring";

initializeMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);
SplashScreen.preventAutoHideAsync();

// Listed here, not by expo-router's own entry, so that the entry point in dev/ finds the routes too.
const routes = require.context("./app", true, /\.js$/);

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
