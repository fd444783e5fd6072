import { writeFileSync } from "node:fs";

import { renderIndexFiles } from "./contentIndex";

for (const [filePath, text] of Object.entries(renderIndexFiles())) {
  writeFileSync(filePath, text);
  console.log(`Wrote ${filePath}`);
}
