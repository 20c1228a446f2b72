import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import * as Font from "expo-font";
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { configureApi } from "../api/client";
import { watchConnectivity } from "../api/connectivity";
import { startQueryPersistence } from "../api/queryPersistence";
import { useServices } from "../contexts/ServicesContext";
// A release build loads a route's modules on its first visit. These stores must exist before that,
// to be restored at startup and cleared when the user changes.
import "../stores/commentDraftStore";
import "../stores/paperStore";
import { restorePersistedStores } from "../stores/createPersistedStore";
import { onUserChange, useSessionStore } from "../stores/sessionStore";
import { reportError } from "../utils/monitoring";

const FONT_FILES = {
  Caveat_700Bold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold
};

async function restoreSession(sessionStorage) {
  useSessionStore.setState({ session: await sessionStorage.load() });
  useSessionStore.subscribe(({ session }) => sessionStorage.save(session));
}

function clearImageCache() {
  Image.clearMemoryCache();
  Image.clearDiskCache();
}

/** Reads everything that the first screen needs from the device, and nothing from the network. */
function startApp({ serverOrigin, sessionStorage }) {
  configureApi(serverOrigin);
  watchConnectivity();
  onUserChange(clearImageCache);
  return Promise.all([
    restoreSession(sessionStorage),
    restorePersistedStores(),
    // An unreadable cache is discarded and fetched again.
    startQueryPersistence().catch(reportError),
    Font.loadAsync(FONT_FILES)
  ]);
}

/** Returns true once the app can render. A failed start is thrown to the error boundary. */
export function useAppStartup() {
  const services = useServices();
  const [{ isReady, error }, setResult] = useState({ isReady: false });

  useEffect(() => {
    startApp(services).then(
      () => setResult({ isReady: true }),
      (startupError) => setResult({ error: startupError })
    );
  }, [services]);

  if (error) throw error;
  return isReady;
}
