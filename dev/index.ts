import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createDevServices } from "./createDevServices";
import { DevApp } from "./DevApp";
import { createDevControls } from "./devControls";

const controls = createDevControls(createDevServices());

// Browser tests and the debugger's console reach the stand-ins through this global.
globalThis.earshapeDev = controls;

registerRootComponent(() => createElement(DevApp, { controls }));
