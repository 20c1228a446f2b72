import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR_INTENSITY = 1;

export const appLock = {
  /** Resolves to whether the device has biometrics or a passcode to check. */
  async isAvailable() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level !== LocalAuthentication.SecurityLevel.NONE;
  },

  /** Prompts for biometrics, falling back to the passcode. Resolves to whether it succeeded. */
  async authenticate() {
    const result = await LocalAuthentication.authenticateAsync({ promptMessage: "Unlock Crayday" });
    return result.success;
  },

  /** Hides the app's preview in the app switcher. On Android this also blocks screenshots. */
  async setPreviewHidden(isHidden) {
    if (Platform.OS === "ios") {
      return isHidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // The library skips a repeated prevent call, but a recreated activity has lost FLAG_SECURE.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
  }
};
