import { SplashScreen } from "expo-router";
import { useEffect } from "react";
import { reportError } from "../../utils/monitoring";
import Button from "../common/Button";
import StateView from "../common/StateView";
import AppProviders from "./AppProviders";

/** @param {import("expo-router").ErrorBoundaryProps} props */
export default function CrashScreen({ error, retry }) {
  useEffect(() => {
    reportError(error);
    SplashScreen.hideAsync();
  }, [error]);

  return (
    <AppProviders>
      <StateView pose="error" title="Something went wrong" message="Your diary is safe.">
        <Button label="Try again" onPress={retry} />
      </StateView>
    </AppProviders>
  );
}
