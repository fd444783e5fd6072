import { execFileSync } from "node:child_process";

import type { Spec } from "@/modules/synth/spec/NativeSynth";

const TIMEOUT_MS = 120_000;

/** ThreadSanitizer cannot see JavaScriptCore's own locks, so its collector and compiler threads are turned off. */
const HOST_ENVIRONMENT = { ...process.env, JSC_useGC: "0", JSC_useJIT: "0" };

/** host.cpp defines these methods. */
type Device = {
  isRunning(): boolean;
  getOpenCount(): number;
  getLatencyReadCount(): number;
  setSampleRateHz(sampleRateHz: number): void;
  setLatencySeconds(latencySeconds: number): void;
  failOpens(failureCount: number): void;
  disconnectStream(): void;
  interruptStream(): void;
  skipFrames(frameCount: number): void;
  /** Returns interleaved stereo samples. */
  renderFrames(frameCount: number): number[];
  startRenderThread(): void;
};

type Context<Input> = {
  synth: Spec;
  device: Device;
  input: Input;
  waitUntil(condition: () => boolean): Promise<void>;
  /** Resolves once the output controller has completed a check that kept the stream open. */
  waitForCheck(): Promise<void>;
};

type Scenario<Input, Result> = (context: Context<Input>) => Promise<Result>;

/** Runs inside the host. Returns the `pollResult` function that the host calls on every turn of its loop. */
function startScenario(scenario: Scenario<unknown, unknown>, synth: Spec, device: Device, input: unknown) {
  let resumeScenario = () => {};
  let resultJson: string | undefined;

  async function waitUntil(condition: () => boolean) {
    while (!condition()) await new Promise<void>((resolve) => (resumeScenario = resolve));
  }

  function waitForCheck() {
    const expectedCount = device.getLatencyReadCount() + 2;
    return waitUntil(() => device.getLatencyReadCount() >= expectedCount);
  }

  scenario({ synth, device, input, waitUntil, waitForCheck }).then(
    (value) => (resultJson = JSON.stringify({ value })),
    (error) => (resultJson = JSON.stringify({ errorMessage: error.message })),
  );
  return () => {
    resumeScenario();
    return resultJson;
  };
}

/** Runs the source text of `scenario` in the host's JavaScript engine, so it can use only its argument. */
export function runScenario<Input, Result>(
  hostPath: string,
  scenario: Scenario<Input, Result>,
  input?: Input,
): Result {
  const script = `var pollResult = (${startScenario})(${scenario}, synth, device, ${JSON.stringify(input)});`;
  const output = execFileSync(hostPath, {
    input: script,
    env: HOST_ENVIRONMENT,
    encoding: "utf8",
    maxBuffer: Infinity,
    timeout: TIMEOUT_MS,
  });
  const { value, errorMessage } = JSON.parse(output);
  if (errorMessage) throw new Error(errorMessage);
  return value;
}
