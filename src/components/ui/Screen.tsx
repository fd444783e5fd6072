import { useIsFocused } from "@react-navigation/native";
import { StatusBar, type StatusBarStyle } from "expo-status-bar";

import { ScreenLayout, type ScreenLayoutProps } from "./ScreenLayout";

/** Screens stay mounted in the stack and the tabs, so only the focused one may style the status bar. */
function FocusedStatusBar({ barStyle }: { barStyle: StatusBarStyle }) {
  return useIsFocused() ? <StatusBar style={barStyle} /> : null;
}

/** The root of every screen in a navigator. */
export function Screen(props: ScreenLayoutProps) {
  return (
    <>
      <FocusedStatusBar barStyle={props.isFullBleed ? "light" : "dark"} />
      <ScreenLayout {...props} />
    </>
  );
}
