import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

/** A generated file stores the hash of its source, which shows when it is stale. */
export function calculateHash(source: string | Uint8Array): string {
  return createHash("sha256").update(source).digest("hex").slice(0, 16);
}

export function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Writes indented JSON in which each array of numbers takes one line. */
export function writeJsonFile(filePath: string, value: unknown): void {
  const text = JSON.stringify(value, null, 2).replace(/\[[-\d.,\s]+\]/g, (array) => array.replace(/\s/g, ""));
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, `${text}\n`);
}
