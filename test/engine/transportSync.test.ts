import {
  findLargestOffsetMs,
  isBeforeFirstGapReading,
  PHONE_PLAYER_FAULTS,
  simulateSync,
} from "@/scripts/bench/engine/syncSimulation";

describe("five minutes against a simulated phone player, with a pause", () => {
  it("keeps every note within 15 ms of a gapless player that jitters and drifts", () => {
    const offsets = simulateSync({ ...PHONE_PLAYER_FAULTS, loopGapSeconds: 0 }, "gapless");

    expect(findLargestOffsetMs(offsets)).toBeLessThan(15);
  });

  it.each([
    ["20 ms of jitter and a fast clock", PHONE_PLAYER_FAULTS],
    [
      "20 ms of jitter each way and a slow clock",
      { ...PHONE_PLAYER_FAULTS, jitterSeconds: 0.04, driftRatio: -0.0005 },
    ],
  ])("keeps within 15 ms from the first reading of a 50 ms loop gap on, with %s", (name, faults) => {
    const offsets = simulateSync(faults, name).filter((offset) => !isBeforeFirstGapReading(offset));

    expect(findLargestOffsetMs(offsets)).toBeLessThan(15);
  });

  it("plays each of the 600 beats once", () => {
    const beats = simulateSync(PHONE_PLAYER_FAULTS, "count").map(
      ({ loopIndex, beatIndex }) => 64 * loopIndex + beatIndex,
    );

    expect(beats).toEqual(Array.from({ length: 600 }, (_, index) => index));
  });
});
