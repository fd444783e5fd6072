import { CONTROL_IDS } from "@/domain/synth/controls";
import { createPatch } from "@/domain/synth/patch";
import { measurePeak } from "@/scripts/audio/levels";
import { runOfflineSynth } from "@/scripts/engine/offlineSynth";
import { createSynthEngine } from "@/src/services/audio/createSynthEngine";
import type { SynthBinding } from "@/src/services/audio/synthBinding";
import { encodePatch } from "@/src/services/audio/synthEncoding";
import type { SynthEngine } from "@/src/services/audio/synthEngine";

import { buildHost } from "./buildHost";
import { runScenario } from "./runScenario";

const AUDIBLE_PEAK = 0.05;

let hostPath: string;
beforeAll(async () => {
  hostPath = await buildHost();
});

/** Returns the calls that the app's TypeScript layer makes on the TurboModule for `play`. */
function recordCalls(play: (synth: SynthEngine) => void) {
  const calls: [string, unknown[]][] = [];
  const recorder = new Proxy({} as SynthBinding, {
    get:
      (_target, name: string) =>
      (...args: unknown[]) =>
        calls.push([name, args]),
  });
  play(createSynthEngine(recorder));
  return calls;
}

function getLeftChannel(samples: number[]) {
  return samples.filter((_sample, index) => index % 2 === 0);
}

function measureLargestError(values: readonly number[], expectedValues: readonly number[]) {
  return Math.max(...expectedValues.map((expectedValue, index) => Math.abs(values[index]! - expectedValue)));
}

function countCycles(samples: number[]) {
  return samples.filter((sample, index) => sample >= 0 && samples[index - 1]! < 0).length;
}

describe("control methods", () => {
  const notes = [{ startBeat: 0, durationBeats: 2, noteNumber: 72, velocity: 0.8 }];
  const patch = createPatch({ fx: { delay: { on: true, timeSeconds: 0.03 } } });
  const steps: ((synth: SynthEngine) => void)[] = [
    (synth) => synth.setPatch(patch),
    (synth) => synth.startNote(60, 0.9),
    (synth) => synth.startNote(64, 0.5),
    (synth) => synth.setParameter("filter.cutoffHz", 900),
    (synth) => synth.setOutputGainDb(-6),
    (synth) => synth.stopNote(60),
    (synth) => synth.resetEffects(),
    (synth) => synth.stopAllNotes(),
    (synth) => synth.startSequence({ tempoBpm: 120, lengthBeats: 4, notes }),
    (synth) => synth.stopSequence(),
  ];

  it("give the same samples as the WebAssembly build", () => {
    const expectedSamples = runOfflineSynth({}, (synth) =>
      steps.flatMap((step) => {
        step(synth);
        return [...synth.render(0.1).left];
      }),
    );

    const samples = runScenario(
      hostPath,
      async ({ synth, device, input }) => {
        await synth.startOutput();
        return input.flatMap((calls) => {
          for (const [name, args] of calls) synth[name](...args);
          return device.renderFrames(4800);
        });
      },
      steps.map(recordCalls),
    );

    expect(measureLargestError(getLeftChannel(samples), expectedSamples)).toBe(0);
  });

  it.each(["getScopeSamples", "getSpectrum"] as const)(
    "return the same %s as the WebAssembly build",
    (name) => {
      const expectedValues = runOfflineSynth({}, (synth) => {
        synth.startNote(60, 1);
        synth.render(0.1);
        return synth[name]();
      });

      const values = runScenario(
        hostPath,
        async ({ synth, device, input }) => {
          await synth.startOutput();
          synth.startNote(60, 1);
          device.skipFrames(4800);
          return synth[input]();
        },
        name,
      );

      // The spectrum calls the C library's logarithm, whose last bit differs between targets.
      expect(measureLargestError(values, expectedValues)).toBeLessThan(0.001);
    },
  );

  it("run the sequence ahead of a playing backing track by the output latency", () => {
    const samples = runScenario(hostPath, async ({ synth, device, waitForCheck, waitUntil }) => {
      device.setLatencySeconds(0.2);
      await synth.startOutput();
      await waitForCheck();
      const noteAtTenSeconds = [10, 50, 60, 1];
      synth.startSequence(60, 64, noteAtTenSeconds);
      // A track counts as playing once its readings span the output latency.
      let firstReadingMs;
      await waitUntil(() => {
        synth.syncTransport(0);
        device.skipFrames(32);
        firstReadingMs ??= Date.now();
        return Date.now() - firstReadingMs > 200;
      });
      synth.syncTransport(9.8);
      return device.renderFrames(4800);
    });

    expect(measurePeak(samples)).toBeGreaterThan(AUDIBLE_PEAK);
  });

  it("throw in JavaScript for an argument of the wrong type", () => {
    const passString = async ({ synth }) => synth.startNote("sixty", 1);

    expect(() => runScenario(hostPath, passString)).toThrow("expected a number");
  });

  it("keep the note sounding after invalid numbers", () => {
    const samples = runScenario(
      hostPath,
      async ({ synth, device, input: controlCount }) => {
        await synth.startOutput();
        synth.startNote(60, 1);
        synth.setPatch([1, 2, 3]);
        synth.setParameter(controlCount, 0);
        synth.setOutputGainDb(NaN);
        synth.startSequence(Infinity, -1, [0]);
        return device.renderFrames(4800);
      },
      CONTROL_IDS.length,
    );

    expect(measurePeak(samples)).toBeGreaterThan(AUDIBLE_PEAK);
  });
});

describe("starting and stopping", () => {
  it("rejects with the device's error when the stream cannot open", () => {
    const startOnBusyDevice = async ({ synth, device }) => {
      device.failOpens(1);
      await synth.startOutput();
    };

    expect(() => runScenario(hostPath, startOnBusyDevice)).toThrow("The device is busy");
  });

  it("starts on a retry after a failure", () => {
    const isRunning = runScenario(hostPath, async ({ synth, device }) => {
      device.failOpens(1);
      await synth.startOutput().catch(() => synth.startOutput());
      return device.isRunning();
    });

    expect(isRunning).toBe(true);
  });

  it("keeps the running stream when started again", () => {
    const openCount = runScenario(hostPath, async ({ synth, device }) => {
      await Promise.all([synth.startOutput(), synth.startOutput()]);
      return device.getOpenCount();
    });

    expect(openCount).toBe(1);
  });

  it("opens no stream for a note between stopOutput and the next startOutput", () => {
    const openCount = runScenario(hostPath, async ({ synth, device }) => {
      await synth.startOutput();
      synth.stopOutput();
      synth.startNote(60, 1);
      synth.stopOutput();
      await synth.startOutput();
      return device.getOpenCount();
    });

    expect(openCount).toBe(2);
  });
});

describe("suspending", () => {
  it("closes the stream after a minute of silence, and plays the next tap on a new one", () => {
    const samples = runScenario(hostPath, async ({ synth, device, waitUntil }) => {
      device.setSampleRateHz(8000);
      await synth.startOutput();
      device.skipFrames(61 * 8000);
      await waitUntil(() => !device.isRunning());
      synth.startNote(60, 1);
      synth.stopNote(60);
      await waitUntil(() => device.isRunning());
      return device.renderFrames(800);
    });

    expect(measurePeak(samples)).toBeGreaterThan(AUDIBLE_PEAK);
  });

  it("keeps the stream open during a long rest in a sequence", () => {
    const isRunning = runScenario(hostPath, async ({ synth, device, waitForCheck }) => {
      device.setSampleRateHz(8000);
      synth.startSequence(60, 64, [63, 1, 60, 1]);
      await synth.startOutput();
      device.skipFrames(61 * 8000);
      await waitForCheck();
      return device.isRunning();
    });

    expect(isRunning).toBe(true);
  });

  it("reopens the stream for a sequence after suspendOutput", () => {
    const openCount = runScenario(hostPath, async ({ synth, device, waitUntil }) => {
      await synth.startOutput();
      synth.suspendOutput();
      await waitUntil(() => !device.isRunning());
      synth.startSequence(120, 4, [0, 1, 60, 1]);
      await waitUntil(() => device.isRunning());
      return device.getOpenCount();
    });

    expect(openCount).toBe(2);
  });
});

describe("device changes", () => {
  it("keeps a held note at its pitch when the new route has another sample rate", () => {
    const samples = runScenario(
      hostPath,
      async ({ synth, device, waitUntil, input: sinePatch }) => {
        await synth.startOutput();
        synth.setPatch(sinePatch);
        synth.startNote(69, 1);
        device.skipFrames(4800);
        device.setSampleRateHz(16000);
        device.disconnectStream();
        await waitUntil(() => device.getOpenCount() === 2 && device.isRunning());
        device.skipFrames(1600);
        return device.renderFrames(16001);
      },
      encodePatch(createPatch({ osc1: { wavetable: "sine" } })),
    );

    expect(countCycles(getLeftChannel(samples))).toBe(440);
  });

  it("retries while the new route refuses a stream", () => {
    const openCount = runScenario(hostPath, async ({ synth, device, waitUntil }) => {
      await synth.startOutput();
      device.failOpens(3);
      device.disconnectStream();
      await waitUntil(() => device.getOpenCount() > 1 && device.isRunning());
      return device.getOpenCount();
    });

    expect(openCount).toBe(5);
  });

  it("does not take the output back from another app", () => {
    const openCount = runScenario(hostPath, async ({ synth, device, waitForCheck }) => {
      await synth.startOutput();
      device.interruptStream();
      await waitForCheck();
      return device.getOpenCount();
    });

    expect(openCount).toBe(1);
  });

  it("has no data race between JavaScript, the render thread and stream restarts", () => {
    const playDuringRouteChanges = async ({ synth, device, waitUntil }) => {
      device.startRenderThread();
      await synth.startOutput();
      for (const sampleRateHz of [44100, 16000, 48000, 96000]) {
        const openCount = device.getOpenCount();
        device.setSampleRateHz(sampleRateHz);
        device.disconnectStream();
        await waitUntil(() => {
          synth.startNote(60, 1);
          synth.syncTransport(1);
          synth.getSpectrum();
          synth.getScopeSamples();
          synth.stopNote(60);
          return device.getOpenCount() > openCount && device.isRunning();
        });
      }
    };

    expect(() => runScenario(hostPath, playDuringRouteChanges)).not.toThrow();
  });
});
