const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require("../app.json").expo;

// dev/ is a second Expo project root: the same app, started from dev/index.js.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"]
};
