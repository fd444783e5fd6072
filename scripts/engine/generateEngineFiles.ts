import { execSync } from "node:child_process";
import fs from "node:fs";

import { createDisplayCyclesJson } from "./displayCycles";
import { DISPLAY_CYCLES_PATH, TABLES_HEADER_PATH } from "./paths";
import { createTablesHeader } from "./tablesHeader";

fs.writeFileSync(TABLES_HEADER_PATH, createTablesHeader());
// The display cycles come from the core, which includes the header.
execSync("npm run -s build:wasm", { stdio: "inherit" });
fs.writeFileSync(DISPLAY_CYCLES_PATH, createDisplayCyclesJson());
