// Test signals, float WAV files, and measurements of rendered audio.

const { abs, max, sin, PI } = Math;

export function createSine(frequencyHz: number, seconds: number, amplitude = 0.5, sampleRate = 48000) {
  return Float32Array.from(
    { length: Math.round(seconds * sampleRate) },
    (_, frame) => amplitude * sin((2 * PI * frequencyHz * frame) / sampleRate),
  );
}

/** One sample at `amplitude`, then silence. */
export function createImpulse(amplitude = 0.5, frameCount = 2400) {
  return Float32Array.from({ length: frameCount }, (_, frame) => (frame === 0 ? amplitude : 0));
}

export function encodeFloatWav(channels: readonly Float32Array[], sampleRate = 48000) {
  const frameCount = channels[0]!.length;
  const bytes = Buffer.alloc(44 + frameCount * channels.length * 4);
  bytes.write('RIFF....WAVEfmt ');
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.writeUInt32LE(16, 16);
  bytes.writeUInt16LE(3, 20);
  bytes.writeUInt16LE(channels.length, 22);
  bytes.writeUInt32LE(sampleRate, 24);
  bytes.writeUInt32LE(sampleRate * channels.length * 4, 28);
  bytes.writeUInt16LE(channels.length * 4, 32);
  bytes.writeUInt16LE(32, 34);
  bytes.write('data', 36);
  bytes.writeUInt32LE(bytes.length - 44, 40);
  const view = new DataView(bytes.buffer, bytes.byteOffset + 44);
  channels.forEach((samples, channel) =>
    samples.forEach((sample, frame) =>
      view.setFloat32((frame * channels.length + channel) * 4, sample, true),
    ),
  );
  return new Uint8Array(bytes);
}

/** Reads a WAV file as the engine writes it. */
export function decodeEngineWav(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const [channelCount, sampleRate, bitDepth] = [
    view.getUint16(22, true),
    view.getUint32(24, true),
    view.getUint16(34, true),
  ];
  const readSample = (offset: number) => {
    if (bitDepth === 32) return view.getFloat32(offset, true);
    return bitDepth === 16
      ? view.getInt16(offset, true) / 2 ** 15
      : (view.getInt32(offset - 1, true) >> 8) / 2 ** 23;
  };
  const frameCount = view.getUint32(40, true) / (channelCount * (bitDepth / 8));
  const channels = Array.from({ length: channelCount }, (_, channel) =>
    new Float32Array(frameCount).map((_sample, frame) =>
      readSample(44 + (frame * channelCount + channel) * (bitDepth / 8)),
    ),
  );
  return { channels, left: channels[0]!, right: channels.at(-1)!, sampleRate, bitDepth, frameCount };
}

export function measurePeak(samples: Float32Array) {
  let peak = 0;
  for (let frame = 0; frame < samples.length; frame += 1) peak = max(peak, abs(samples[frame]!));
  return peak;
}

export function measureRmsDb(samples: Float32Array) {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function measureLargestDifference(first: Float32Array, second: Float32Array) {
  return first.reduce((largest, sample, frame) => max(largest, abs(sample - (second[frame] ?? 0))), 0);
}

/** The frames at which the signal first passes `threshold` after at least `gapFrames` below it. */
export function findOnsets(samples: Float32Array, threshold = 0.05, gapFrames = 100) {
  const onsets: number[] = [];
  let lastLoudFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame += 1) {
    if (abs(samples[frame]!) < threshold) continue;
    if (frame - lastLoudFrame > gapFrames) onsets.push(frame);
    lastLoudFrame = frame;
  }
  return onsets;
}

/** For a pure tone, from its first and last rising zero crossings. */
export function measureFrequencyHz(samples: Float32Array, sampleRate = 48000) {
  const crossings: number[] = [];
  for (let frame = 1; frame < samples.length; frame += 1) {
    const [previous, current] = [samples[frame - 1]!, samples[frame]!];
    if (previous < 0 && current >= 0) crossings.push(frame - current / (current - previous));
  }
  return ((crossings.length - 1) * sampleRate) / (crossings.at(-1)! - crossings[0]!);
}

export function measureCents(frequencyHz: number, expectedHz: number) {
  return abs(1200 * Math.log2(frequencyHz / expectedHz));
}

/** The largest sample-to-sample step, as a multiple of that of a 100 Hz sine with the signal's peak. Above 4 is a click. */
export function measureClickRatio(samples: Float32Array, sampleRate = 48000) {
  return (
    measureLargestDifference(samples.subarray(1), samples) /
    ((measurePeak(samples) * 2 * PI * 100) / sampleRate)
  );
}

export function joinSamples(...parts: Float32Array[]) {
  const joined = new Float32Array(parts.reduce((count, part) => count + part.length, 0));
  parts.reduce((offset, part) => (joined.set(part, offset), offset + part.length), 0);
  return joined;
}
