const productionConfig = require("../app.config");

const { name, slug, version, scheme, orientation, userInterfaceStyle } = productionConfig;

// Expo Go and the browser preview have no native build, so they need no plugins.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
