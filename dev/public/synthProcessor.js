// Runs the wasm core on the browser's audio thread. An AudioWorklet loads its own script, so Expo serves this
// file unbundled. dev/audio/workletBinding.ts is the other end of its port.

class SynthProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.core = new WebAssembly.Instance(processorOptions.wasmModule).exports;
    this.core._initialize();
    this.engine = this.core.createEngine(sampleRate, 0);
    this.port.onmessage = ({ data: calls }) => calls.forEach((call) => this.callCore(call));
    this.port.postMessage({ method: "createEngine", values: [] });
  }

  getValueBuffer() {
    return new Float64Array(
      this.core.memory.buffer,
      this.core.getValueBuffer(),
      this.core.getMaxValueCount(),
    );
  }

  /** An array passes through the core's value buffer, in either direction, with its length in its place. */
  callCore({ method, args }) {
    this.getValueBuffer().set(args.find(Array.isArray) ?? []);
    const valueCount = this.core[method](
      this.engine,
      ...args.map((arg) => (Array.isArray(arg) ? arg.length : arg)),
    );
    if (valueCount === undefined) return;
    this.port.postMessage({ method, values: Array.from(this.getValueBuffer().subarray(0, valueCount)) });
  }

  process(_inputs, [[left, right]]) {
    // The backing track plays on the same context, so the two share one clock and one output latency.
    const address = this.core.render(this.engine, left.length, currentTime, 0);
    const samples = new Float32Array(this.core.memory.buffer, address, 2 * left.length);
    left.set(samples.subarray(0, left.length));
    right.set(samples.subarray(left.length));
    return true;
  }
}

registerProcessor("synth", SynthProcessor);
