import * as fc from "fast-check";

import {
  buildDailyRecord,
  buildLessonRecord,
  buildPresetRecord,
  NOON,
  NOON_MS,
} from "@/test/builders/syncData";

import { DAY_MS } from "../../time";
import { getTimeAfter, mergePushedRecord, mergeRecords } from "../merge";
import { createUuid } from "../uuid";

const MORNING = "2027-01-10T08:00:00.000Z";
const EVENING = "2027-01-10T20:00:00.000Z";

describe("mergeRecords", () => {
  it("keeps the version with the newer updatedAt", () => {
    const newer = buildPresetRecord({ deleted: true }, { updatedAt: EVENING });

    expect(mergeRecords(buildPresetRecord(), newer)).toBe(newer);
  });

  it("breaks a tie by entryId", () => {
    const merged = mergeRecords(
      buildPresetRecord({}, { entryId: "b" }),
      buildPresetRecord({}, { entryId: "a" }),
    );

    expect(merged.entryId).toBe("b");
  });

  it("keeps a lesson complete under a newer position", () => {
    const completion = buildLessonRecord(
      { status: "complete", completedAt: MORNING },
      { updatedAt: MORNING },
    );

    expect(mergeRecords(completion, buildLessonRecord({ stepIndex: 3 })).value).toMatchObject({
      status: "complete",
      completedAt: MORNING,
      stepIndex: 3,
    });
  });

  it("keeps a Daily Patch passed under a newer failed try", () => {
    const pass = buildDailyRecord({ passed: true, tries: 4 }, { updatedAt: MORNING });

    expect(mergeRecords(pass, buildDailyRecord({ passed: false, tries: 1 })).value).toEqual({
      passed: true,
      tries: 4,
    });
  });

  it("gives the same record for any order of versions", () => {
    const timeArbitrary = fc.constantFrom(MORNING, NOON, EVENING);
    const versionArbitrary = fc
      .tuple(timeArbitrary, fc.option(timeArbitrary, { freq: 2 }), fc.nat(9))
      .map(([updatedAt, completedAt, stepIndex]) =>
        buildLessonRecord(
          { status: completedAt ? "complete" : "inProgress", completedAt, stepIndex },
          { updatedAt },
        ),
      );

    const property = fc.property(fc.array(versionArbitrary, { minLength: 2 }), (versions) => {
      expect(versions.reduceRight(mergeRecords)).toEqual(versions.reduce(mergeRecords));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("mergePushedRecord", () => {
  it("clamps a future updatedAt to the server's time", () => {
    const pushed = buildPresetRecord({}, { updatedAt: EVENING });

    expect(mergePushedRecord(undefined, pushed, NOON_MS).updatedAt).toBe(NOON);
  });

  it("keeps a clamped edit later than a version stored in the same millisecond", () => {
    const pushed = buildPresetRecord({}, { updatedAt: EVENING, entryId: "a" });

    expect(mergePushedRecord(buildPresetRecord({}, { entryId: "b" }), pushed, NOON_MS)).toMatchObject({
      entryId: "a",
      updatedAt: "2027-01-10T12:00:00.001Z",
    });
  });
});

it("stamps an edit after the version that it edits when the clock is behind", () => {
  expect(getTimeAfter(NOON, NOON_MS - DAY_MS)).toBe(NOON_MS + 1);
});

it("puts the time first in a version 7 UUID", () => {
  expect(createUuid(0x017f22e279b0, () => 0.999)).toBe("017f22e2-79b0-7fff-bfff-ffffffffffff");
});
