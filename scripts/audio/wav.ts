import { createSilence, type StereoAudio } from "./stereoAudio";

const INTEGER_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;
const CHUNK_HEADER_SIZE = 8;
const FLOAT_FRAME_SIZE = 8;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

function encodeChunk(id: string, body: Buffer): Buffer {
  return Buffer.concat([Buffer.from(id), encodeUint32(body.length), body]);
}

/** Returns a 32-bit float stereo WAV file. */
export function encodeWav({ left, right, sampleRateHz }: StereoAudio): Buffer {
  const format = Buffer.alloc(18);
  format.writeUInt16LE(FLOAT_FORMAT, 0);
  format.writeUInt16LE(2, 2);
  format.writeUInt32LE(sampleRateHz, 4);
  format.writeUInt32LE(sampleRateHz * FLOAT_FRAME_SIZE, 8);
  format.writeUInt16LE(FLOAT_FRAME_SIZE, 12);
  format.writeUInt16LE(32, 14);

  const data = Buffer.alloc(left.length * FLOAT_FRAME_SIZE);
  for (let index = 0; index < left.length; index++) {
    data.writeFloatLE(left[index]!, index * FLOAT_FRAME_SIZE);
    data.writeFloatLE(right[index]!, index * FLOAT_FRAME_SIZE + 4);
  }
  const chunks = [
    encodeChunk("fmt ", format),
    encodeChunk("fact", encodeUint32(left.length)),
    encodeChunk("data", data),
  ];
  return encodeChunk("RIFF", Buffer.concat([Buffer.from("WAVE"), ...chunks]));
}

function findChunk(file: Buffer, id: string): Buffer {
  let offset = CHUNK_HEADER_SIZE + "WAVE".length;
  while (offset + CHUNK_HEADER_SIZE <= file.length) {
    const bodyOffset = offset + CHUNK_HEADER_SIZE;
    const bodySize = file.readUInt32LE(offset + 4);
    if (file.toString("latin1", offset, offset + 4) === id)
      return file.subarray(bodyOffset, bodyOffset + bodySize);
    offset = bodyOffset + bodySize + (bodySize % 2);
  }
  throw new Error(`WAV file has no "${id}" chunk`);
}

function createSampleReader(data: Buffer, formatTag: number, bitCount: number): (index: number) => number {
  if (formatTag === FLOAT_FORMAT && bitCount === 32) return (index) => data.readFloatLE(index * 4);
  if (formatTag === INTEGER_FORMAT && bitCount === 16) return (index) => data.readInt16LE(index * 2) / 32768;
  throw new Error(
    `WAV samples must be 16-bit integer or 32-bit float, got format ${formatTag}, ${bitCount} bits`,
  );
}

/** Decodes 16-bit integer or 32-bit float samples. A mono file fills both channels. */
export function decodeWav(bytes: Uint8Array): StereoAudio {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const format = findChunk(file, "fmt ");
  const data = findChunk(file, "data");
  const formatTag = format.readUInt16LE(format.readUInt16LE(0) === EXTENSIBLE_FORMAT ? 24 : 0);
  const channelCount = format.readUInt16LE(2);
  const sampleRateHz = format.readUInt32LE(4);
  const frameCount = Math.floor(data.length / format.readUInt16LE(12));
  const readSample = createSampleReader(data, formatTag, format.readUInt16LE(14));

  const audio = createSilence(frameCount / sampleRateHz, sampleRateHz);
  for (let index = 0; index < frameCount; index++) {
    audio.left[index] = readSample(index * channelCount);
    audio.right[index] = readSample(index * channelCount + Math.min(channelCount - 1, 1));
  }
  return audio;
}
