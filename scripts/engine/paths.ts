import path from "node:path";

import { REPOSITORY_ROOT } from "../repositoryRoot";

export const SYNTH_MODULE_DIRECTORY = path.join(REPOSITORY_ROOT, "modules/synth");
export const CORE_DIRECTORY = path.join(SYNTH_MODULE_DIRECTORY, "core");
export const TABLES_HEADER_PATH = path.join(CORE_DIRECTORY, "generated/Tables.h");
export const WASM_PATH = path.join(SYNTH_MODULE_DIRECTORY, "wasm/build/synth.wasm");
export const DISPLAY_CYCLES_PATH = path.join(REPOSITORY_ROOT, "src/data/generated/wavetableCycles.json");
