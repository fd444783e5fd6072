const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, "global.css"),
  configPath: path.join(repositoryRoot, "tailwind.config.ts"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
