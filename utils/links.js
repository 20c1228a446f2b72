import { Linking, Platform } from "react-native";
import { getServerUrl } from "../api/client";

const SUBSCRIPTION_SETTINGS_URL = Platform.select({
  ios: "https://apps.apple.com/account/subscriptions",
  default: "https://play.google.com/store/account/subscriptions"
});

export const openSubscriptionSettings = () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL);
export const openTerms = () => Linking.openURL(getServerUrl("/terms"));
export const openPrivacyPolicy = () => Linking.openURL(getServerUrl("/privacy"));
