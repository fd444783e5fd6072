import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT } from "../repositoryRoot";

export const LICENSES_PATH = path.join(REPOSITORY_ROOT, "src/data/generated/licenses.json");

/** Expo, React Native, NativeWind and Bugsnag depend on these, but they run only on the developer's computer. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@bugsnag\/(cli|source-maps|plugin-expo-eas-sourcemaps)$/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build-cache-provider|metro|plist|schema-utils|spawn-async)/,
  /^@react-native\/(babel-|codegen|community-cli-plugin|gradle-plugin|metro-)/,
  /^@types\//,
  /^(babel-|metro|jest-|lightningcss)/,
  /^(bugsnag-build-reporter|expo-modules-autolinking|hermes-compiler|react-devtools-core)$/,
  /^(commander|comment-json|tinyglobby|xml2js|yargs)$/,
];

type LockEntry = { license?: string; dependencies?: Record<string, string> };
/** Keyed by the package's directory. The root package's key is empty. */
type LockEntries = Record<string, LockEntry>;

/** Most packages share their text with others, so each text is stored once. */
type LicenseList = { packages: { name: string; license: string; textIndex: number }[]; texts: string[] };

/** Finds `name` as Node does, from `fromDirectory` upward. */
function resolvePackage(entries: LockEntries, name: string, fromDirectory: string): string {
  const directory = path.posix.join(fromDirectory, "node_modules", name);
  if (directory in entries) return directory;
  if (fromDirectory === ".") throw new Error(`package-lock.json has no entry for "${name}"`);
  return resolvePackage(entries, name, path.posix.dirname(fromDirectory));
}

/** Returns the directories of the root package's production dependencies, direct and transitive. */
function listRuntimeDirectories(entries: LockEntries): string[] {
  const directories = new Set([""]);
  // A set's iterator also visits the items that are added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(entries[directory]?.dependencies ?? {})) {
      const isBuildTool = BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));
      if (!isBuildTool) directories.add(resolvePackage(entries, name, directory));
    }
  }
  return [...directories].slice(1);
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, " ").trim()).join("\n\n");
}

function readLicenseText(directory: string): string {
  const packagePath = path.join(REPOSITORY_ROOT, directory);
  const fileNames = readdirSync(packagePath).filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName));
  const texts = fileNames.sort().map((fileName) => readFileSync(path.join(packagePath, fileName), "utf8"));
  return unwrapParagraphs(texts.join("\n\n"));
}

export function collectLicenses(): LicenseList {
  const entries: LockEntries = JSON.parse(
    readFileSync(path.join(REPOSITORY_ROOT, "package-lock.json"), "utf8"),
  ).packages;
  const directoriesByName = new Map(
    listRuntimeDirectories(entries).map((directory) => [
      directory.replace(/.*node_modules\//, ""),
      directory,
    ]),
  );

  const list: LicenseList = { packages: [], texts: [] };
  for (const [name, directory] of [...directoriesByName].sort()) {
    const license = entries[directory]?.license;
    if (!license) throw new Error(`The package "${name}" declares no license`);

    const text = readLicenseText(directory) || `Released under the ${license} license.`;
    if (!list.texts.includes(text)) list.texts.push(text);
    list.packages.push({ name, license, textIndex: list.texts.indexOf(text) });
  }
  return list;
}
