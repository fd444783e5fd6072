const path = require("node:path");

const appConfig = require("../app.config");

const icon = path.join("..", appConfig.icon);

// This root only serves JavaScript. Native projects are generated from the repository root, so it needs no plugins.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  icon,
  android: { package: appConfig.android.package },
  web: { bundler: "metro", output: "single", favicon: path.resolve(__dirname, icon) },
  plugins: [],
};
