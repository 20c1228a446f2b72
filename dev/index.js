import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import App from "../App";
import { fakeBilling } from "./fakeBilling";
import PhoneFrame, { needsPhoneFrame } from "./PhoneFrame";

const isBrowser = Platform.OS === "web";

// Each set of services fails at import on the other platform.
const platformServices = isBrowser
  ? require("./browserServices").browserServices
  : require("../services/device").deviceServices;

// The API runs on the computer that served this bundle.
const serverHostname = isBrowser
  ? window.location.hostname
  : Constants.expoConfig.hostUri.split(":")[0];

const services = {
  ...platformServices,
  billing: fakeBilling,
  serverOrigin: `http://${serverHostname}:${process.env.EXPO_PUBLIC_API_PORT}`
};

registerRootComponent(
  isBrowser && needsPhoneFrame() ? PhoneFrame : () => <App services={services} />
);
