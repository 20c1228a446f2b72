import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";
import { useConnectivityStore } from "../stores/connectivityStore";
import { getServerUrl } from "./client";

/** Feeds the server's reachability and the app's focus to React Query and the offline banner. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: getServerUrl("/api/v1/health"),
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    // Otherwise Android ignores reachabilityUrl.
    useNativeReachability: false
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Both values are null until they are known.
      const isOffline = isConnected === false || isInternetReachable === false;
      setOnline(!isOffline);
      useConnectivityStore.setState({ isOffline });
    })
  );

  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // iOS reports no network change that happened while the app was in the background.
    if (state === "active" && Platform.OS === "ios") NetInfo.refresh();
  });
}
