/** Adds to app.json the links of the server's host, so that an invite link opens the app. */
module.exports = ({ config }) => {
  const serverOrigin = process.env.EXPO_PUBLIC_SERVER_ORIGIN;
  if (!serverOrigin) {
    if (process.env.EAS_BUILD && process.env.EAS_BUILD_PROFILE !== "development") {
      throw new Error("A release build needs EXPO_PUBLIC_SERVER_ORIGIN, the server's https origin");
    }
    return config;
  }

  const { hostname } = new URL(serverOrigin);
  const inviteFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, pathPrefix: "/invite/" }]
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [inviteFilter] }
  };
};
