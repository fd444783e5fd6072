const path = require("node:path");

const { withAppBuildGradle, withDangerousMod } = require("expo/config-plugins");

const { generateSpec } = require("../modules/synth/generateSpec");

// React Native's Gradle plugin already enables prefab and the shared C++ runtime, which Oboe needs.
const OBOE_DEPENDENCY = `
dependencies {
    implementation("com.google.oboe:oboe:1.11.2")
}
`;

function withOboe(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults: buildFile } = gradleConfig;
    if (!buildFile.contents.includes(OBOE_DEPENDENCY)) buildFile.contents += OBOE_DEPENDENCY;
    return gradleConfig;
  });
}

function withGeneratedSpec(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      generateSpec(path.join(modConfig.modRequest.projectRoot, "modules/synth/android/build/codegen"));
      return modConfig;
    },
  ]);
}

/** Does for modules/synth what a Gradle project of its own would. On iOS, CocoaPods needs no help. */
module.exports = function withSynth(config) {
  return withOboe(withGeneratedSpec(config));
};
