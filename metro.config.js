const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// A module is evaluated when it is first used, and not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's default rem is 14 on a phone. Tailwind's spacing scale, which the design uses, assumes 16.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
