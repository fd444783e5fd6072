const appConfig = require("../app.config");

// This root only serves JavaScript. Native projects are generated from the repository root, against which the
// paths in `plugins` resolve.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  plugins: [],
  web: { bundler: "metro", output: "single" },
};
