import os from "node:os";

import { buildDriver } from "./driver";
import { hashNativeOutput, hashWasmOutput, RENDER_JOBS_INPUT } from "./renderJobs";

it.each(["x86_64", "aarch64"])("renders the same bits on %s as in wasm", async (architecture) => {
  const flags = [`--target=${architecture}-linux-gnu`, "-fuse-ld=lld", "-static"];
  const emulator = architecture === os.machine() ? [] : [`qemu-${architecture}`];
  const runScenario = await buildDriver(architecture, flags, emulator);

  const output = runScenario("render", RENDER_JOBS_INPUT);

  expect(hashNativeOutput(output)).toEqual(hashWasmOutput());
});
