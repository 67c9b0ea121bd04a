const { getConfig } = require("expo/config");
const path = require("node:path");

const { name, slug, scheme, orientation, userInterfaceStyle, backgroundColor } = getConfig(
  path.resolve(__dirname, ".."),
).exp;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ["ios", "android", "web"],
  plugins: [["expo-router", { sitemap: false }]],
};
