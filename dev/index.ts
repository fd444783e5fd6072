import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { createDevServices } from "./createDevServices";
import { DevApp } from "./DevApp";
import { createDevControls } from "./devControls";
import { enablePressOnLift } from "./pressOnLift";
import { enableTouchEventFilter } from "./touchEventFilter";

// A phone detaches the tabs that are not shown. Without this, a browser paints them behind the selected one.
enableScreens();
if (Platform.OS === "web") {
  enablePressOnLift();
  enableTouchEventFilter();
}

const controls = createDevControls(createDevServices());

// Browser tests and the debugger's console reach the stand-ins through this global.
globalThis.earshapeDev = controls;

registerRootComponent(() => createElement(DevApp, { controls }));
