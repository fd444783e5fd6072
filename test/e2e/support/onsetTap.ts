import type { Page } from "@playwright/test";

export type Onsets = { synth: number[]; track: number[] };

declare global {
  var onsets: Onsets;
}

/** Reports the time of each sound that follows 100 ms of silence, on each of its two inputs. */
const PROCESSOR_SOURCE = `registerProcessor("onsets", class extends AudioWorkletProcessor {
  lastSoundTimes = [-Infinity, -Infinity];
  process(inputs) {
    inputs.forEach(([samples = []], inputIndex) => samples.forEach((sample, index) => {
      if (Math.abs(sample) < 0.02) return;
      const time = currentTime + index / sampleRate;
      if (time - this.lastSoundTimes[inputIndex] > 0.1) this.port.postMessage({ inputIndex, time });
      this.lastSoundTimes[inputIndex] = time;
    }));
    return true;
  }
});`;

/** Records in `onsets` when the synth's worklet and the file player start to sound, on the audio clock. */
export async function installOnsetTap(page: Page) {
  await page.addInitScript((processorSource) => {
    globalThis.onsets = { synth: [], track: [] };
    const BrowserWorkletNode = AudioWorkletNode;
    const connect = AudioNode.prototype.connect;
    let detector: Promise<AudioWorkletNode> | undefined;

    async function createDetector(context: BaseAudioContext) {
      await context.audioWorklet.addModule(
        URL.createObjectURL(new Blob([processorSource], { type: "text/javascript" })),
      );
      const node = new BrowserWorkletNode(context, "onsets", { numberOfInputs: 2, numberOfOutputs: 0 });
      node.port.onmessage = ({ data }) => onsets[data.inputIndex === 0 ? "synth" : "track"].push(data.time);
      return node;
    }

    AudioNode.prototype.connect = function (this: AudioNode, ...connectArguments: unknown[]) {
      if (connectArguments[0] instanceof AudioDestinationNode) {
        const inputIndex = this instanceof BrowserWorkletNode ? 0 : 1;
        detector ??= createDetector(this.context);
        void detector.then((node) => Reflect.apply(connect, this, [node, 0, inputIndex]));
      }
      return Reflect.apply(connect, this, connectArguments);
    };
  }, PROCESSOR_SOURCE);
}
