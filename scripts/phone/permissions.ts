/** Each permission that the app uses on Android, with its purpose. */
const USED_ANDROID_PERMISSIONS: Record<string, string> = {
  "android.permission.INTERNET": "sign-in and sync",
  "android.permission.ACCESS_NETWORK_STATE": "syncing on reconnect",
  "android.permission.MODIFY_AUDIO_SETTINGS": "the audio mode",
  "android.permission.VIBRATE": "haptics",
  "android.permission.POST_NOTIFICATIONS": "the daily reminder",
  "android.permission.RECEIVE_BOOT_COMPLETED": "keeping the reminder after a restart",
};

const USED_IOS_ENTITLEMENTS = ["aps-environment", "com.apple.developer.associated-domains"];

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_ONLY_IOS_KEY = "NSLocalNetworkUsageDescription";

function findMatches(xml: string, pattern: RegExp): string[] {
  return xml.replace(/<!--.*?-->/gs, "").match(pattern) ?? [];
}

function getPermissionNames(elements: string[]): string[] {
  return elements.flatMap((element) => findMatches(element, /(?<=android:name=")[^"]+/g));
}

function getPlistKeys(plist: string): string[] {
  return findMatches(plist, /(?<=<key>)[^<]+/g);
}

/** `manifests` holds the XML of the app's manifest and of every manifest that Gradle merges into it. */
export function findUnusedAndroidPermissions(manifests: string[]): string[] {
  const elements = manifests.flatMap((manifest) => findMatches(manifest, /<uses-permission[^>]*>/g));
  const removedNames = getPermissionNames(
    elements.filter((element) => element.includes('tools:node="remove"')),
  );
  return [...new Set(getPermissionNames(elements))].filter(
    (name) => !removedNames.includes(name) && !(name in USED_ANDROID_PERMISSIONS),
  );
}

export function findUnusedIosPermissions(infoPlist: string, entitlementsPlist: string): string[] {
  const isPermission = (key: string) => key.endsWith("UsageDescription") || key === "UIBackgroundModes";
  return [
    ...getPlistKeys(infoPlist).filter((key) => isPermission(key) && key !== DEBUG_ONLY_IOS_KEY),
    ...getPlistKeys(entitlementsPlist).filter((key) => !USED_IOS_ENTITLEMENTS.includes(key)),
  ];
}
