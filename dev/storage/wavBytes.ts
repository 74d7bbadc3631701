// Integer WAV files in memory, for stand-ins and tests.

const HEADER_BYTES = 44;

/** `channels` have one length and hold samples from -1 to 1. */
export function encodeWav(
  channels: readonly ArrayLike<number>[],
  sampleRate: number,
  bitDepth: 16 | 24 = 16,
): Uint8Array {
  const sampleBytes = bitDepth / 8;
  const frameBytes = channels.length * sampleBytes;
  const frameCount = channels[0]?.length ?? 0;
  const bytes = new Uint8Array(HEADER_BYTES + frameCount * frameBytes);
  const view = new DataView(bytes.buffer);
  const writeText = (offset: number, text: string): void => bytes.set(new TextEncoder().encode(text), offset);
  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, bitDepth, true);
  writeText(36, 'data');
  view.setUint32(40, frameCount * frameBytes, true);
  channels.forEach((samples, channelIndex) => {
    for (let frame = 0; frame < frameCount; frame += 1) {
      const offset = HEADER_BYTES + frame * frameBytes + channelIndex * sampleBytes;
      const value = Math.round((samples[frame] ?? 0) * (2 ** (bitDepth - 1) - 1));
      for (let byte = 0; byte < sampleBytes; byte += 1) bytes[offset + byte] = value >> (8 * byte);
    }
  });
  return bytes;
}
