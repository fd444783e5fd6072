import { expect, it } from "vitest";

import manifest from "@/package.json";
import committedLicenses from "@/src/data/generated/licenses.json";

import { collectLicenses } from "../collectLicenses";

const licenses = collectLicenses();
const packageNames = licenses.packages.map(({ name }) => name);

it("matches the committed list, which `npm run generate:licenses` rewrites", () => {
  expect(committedLicenses).toEqual(licenses);
});

it("lists every direct production dependency", () => {
  expect(packageNames).toEqual(expect.arrayContaining(Object.keys(manifest.dependencies)));
});

it("lists a transitive dependency", () => {
  expect(packageNames).toContain("@react-navigation/core");
});

it.each(["jest", "@expo/cli"])("omits %s, which never reaches a phone", (name) => {
  expect(packageNames).not.toContain(name);
});
