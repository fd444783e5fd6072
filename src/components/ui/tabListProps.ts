import { Platform, type ViewProps } from "react-native";

/** iOS derives no trait from the `tablist` and `tab` roles. VoiceOver names the tabs in a view with the tab bar trait. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar", collapsable: false } : { role: "tablist" };
