import { findUnusedAndroidPermissions, findUnusedIosPermissions } from "../permissions";

const MICROPHONE = '<uses-permission\n  android:name="android.permission.RECORD_AUDIO" />';

describe("findUnusedAndroidPermissions", () => {
  it("accepts a permission that the app uses", () => {
    const manifest = '<uses-permission android:name="android.permission.INTERNET"/>';

    expect(findUnusedAndroidPermissions([manifest])).toEqual([]);
  });

  it("reports a permission from two library manifests once", () => {
    expect(findUnusedAndroidPermissions(["<manifest/>", MICROPHONE, MICROPHONE])).toEqual([
      "android.permission.RECORD_AUDIO",
    ]);
  });

  it("accepts a library's permission that the app's manifest removes", () => {
    const appManifest =
      '<uses-permission android:name="android.permission.RECORD_AUDIO" tools:node="remove"/>';

    expect(findUnusedAndroidPermissions([appManifest, MICROPHONE])).toEqual([]);
  });

  it("ignores a permission in a comment", () => {
    expect(findUnusedAndroidPermissions([`<!-- ${MICROPHONE} -->`])).toEqual([]);
  });
});

describe("findUnusedIosPermissions", () => {
  it.each(["NSMicrophoneUsageDescription", "UIBackgroundModes"])("reports %s", (key) => {
    expect(findUnusedIosPermissions(`<key>CFBundleName</key><key>${key}</key>`, "")).toEqual([key]);
  });

  it("reports only the entitlement that the app does not use", () => {
    const entitlements = "<key>aps-environment</key><key>com.apple.developer.healthkit</key>";

    expect(findUnusedIosPermissions("", entitlements)).toEqual(["com.apple.developer.healthkit"]);
  });
});
