/** The dev entry point runs inside the development build, so it needs no native configuration. */
module.exports = {
  name: "Unplot",
  slug: "unplot",
  version: require("../package.json").version,
  platforms: ["ios", "android", "web"],
  scheme: "unplot-dev",
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/images/icon.png" },
  plugins: ["expo-router"],
  experiments: { typedRoutes: false, reactCompiler: true },
};
