import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { readJsonFile } from "../readContent";

it("names the file that has a JSON syntax error", ({ onTestFinished }) => {
  const directory = mkdtempSync(path.join(tmpdir(), "earshape-content-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, "m03-l1.json");
  writeFileSync(filePath, '{ "id": }');

  expect(() => readJsonFile(filePath)).toThrow("m03-l1.json: SyntaxError");
});
