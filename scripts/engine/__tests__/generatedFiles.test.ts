import fs from "node:fs";

import { createDisplayCyclesJson } from "../displayCycles";
import { DISPLAY_CYCLES_PATH, TABLES_HEADER_PATH } from "../paths";
import { createTablesHeader } from "../tablesHeader";

describe("the output of npm run generate:engine", () => {
  it("has the current parameter table in the C++ header", () => {
    expect(fs.readFileSync(TABLES_HEADER_PATH, "utf8")).toBe(createTablesHeader());
  });

  it("has the current wavetables in the display cycles", () => {
    expect(fs.readFileSync(DISPLAY_CYCLES_PATH, "utf8")).toBe(createDisplayCyclesJson());
  });
});
