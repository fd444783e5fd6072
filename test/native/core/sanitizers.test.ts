import { buildDriver, type RunScenario } from "./driver";
import { hashNativeOutput, hashWasmOutput, RENDER_JOBS_INPUT } from "./renderJobs";

const SANITIZER_FLAGS = ["-O1", "-gline-tables-only", "-fno-sanitize-recover=all", "-D_GLIBCXX_ASSERTIONS"];

describe.each([
  ["ASan and UBSan", "address,undefined"],
  ["TSan", "thread"],
])("under %s", (_name, sanitizers) => {
  let runScenario: RunScenario;
  let flood;

  beforeAll(async () => {
    runScenario = await buildDriver(sanitizers, [...SANITIZER_FLAGS, `-fsanitize=${sanitizers}`]);
    flood = JSON.parse(runScenario("flood").toString());
  });

  it("keeps the output finite and under the ceiling while a control thread floods commands", () => {
    expect(flood.peak).toBeLessThan(0.8913);
  });

  it("keeps sounding during the flood", () => {
    expect(flood.peak).toBeGreaterThan(0.01);
  });

  it("has no stuck note after the flood", () => {
    expect(flood.finalPeak).toBe(0);
  });

  it("never allocates or frees while it renders", () => {
    expect(flood.renderHeapCalls).toBe(0);
  });

  it("counts the allocations of a sample rate change, so the counter works", () => {
    expect(flood.sampleRateHeapCalls).toBeGreaterThan(0);
  });

  it("loses no note-off when the queue is full", () => {
    expect(JSON.parse(runScenario("full-queue").toString())).toEqual({
      heldPeak: expect.closeTo(0.16, 1),
      finalPeak: 0,
    });
  });

  it("computes no NaN in the idle lanes of a hard-synced note", () => {
    expect(JSON.parse(runScenario("hard-sync").toString())).toEqual({ hasInvalidOperation: false });
  });

  it("renders random patches as wasm does", () => {
    expect(hashNativeOutput(runScenario("render", RENDER_JOBS_INPUT))).toEqual(hashWasmOutput());
  });
});
