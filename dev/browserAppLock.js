/** A confirmation dialog stands in for biometrics. */
export const browserAppLock = {
  isAvailable: async () => localStorage.getItem("crayday.dev.hasPasscode") !== "false",
  authenticate: async () => window.confirm("On a phone, this asks for biometrics. Succeed?"),
  setPreviewHidden: async () => {}
};
