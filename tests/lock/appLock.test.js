import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import appConfig from "../../app.json";
import { appLock } from "../../services/appLock";
import { authenticateOwner, lockApp, useLockStore } from "../../stores/lockStore";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn()
}));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn()
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ["NONE", false],
  ["SECRET", true]
])("at security level %s, availability is %s", async (level, expected) => {
  const { getEnrolledLevelAsync, SecurityLevel } = LocalAuthentication;
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await appLock.isAvailable()).toBe(expected);
});

test("a cancelled prompt is not a success", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await appLock.authenticate()).toBe(false);
});

test.each([
  ["ios", true, "enableAppSwitcherProtectionAsync"],
  ["ios", false, "disableAppSwitcherProtectionAsync"],
  ["android", true, "preventScreenCaptureAsync"],
  ["android", false, "allowScreenCaptureAsync"]
])("on %s, setPreviewHidden(%s) calls %s", async (platform, isHidden, functionName) => {
  jest.replaceProperty(Platform, "OS", platform);

  await appLock.setPreviewHidden(isHidden);

  expect(jest.requireMock("expo-screen-capture")[functionName]).toHaveBeenCalledTimes(1);
});

test("on android, hiding the preview first clears the library's record of an earlier call", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await appLock.setPreviewHidden(true);

  const [allowOrder] = ScreenCapture.allowScreenCaptureAsync.mock.invocationCallOrder;
  const [preventOrder] = ScreenCapture.preventScreenCaptureAsync.mock.invocationCallOrder;
  expect(allowOrder).toBeLessThan(preventOrder);
});

test("DETECT_SCREEN_CAPTURE, without which expo-screen-capture crashes Android 14, is not blocked", () => {
  expect(appConfig.expo.android.blockedPermissions).not.toContain(
    "android.permission.DETECT_SCREEN_CAPTURE"
  );
});

test("the passcode prompt moving the app to the background does not lock it", async () => {
  useLockStore.setState({ isAuthenticated: true });

  await authenticateOwner({ authenticate: async () => lockApp() });

  expect(useLockStore.getState().isAuthenticated).toBe(true);
});
