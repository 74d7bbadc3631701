// Follows the frames of an MPEG Layer III stream. Bytes are a string of one character each.

/** Fewer consecutive frame headers also occur by chance, in cover art or in other files. */
const MINIMUM_CHAIN_LENGTH = 4;
const MAXIMUM_FRAME_BYTES = 1441;
const FRAME_HEADER_BYTES = 4;
/** Holds a chain of frames wherever in a stream it starts. */
export const MP3_WINDOW_BYTES = (MINIMUM_CHAIN_LENGTH + 1) * MAXIMUM_FRAME_BYTES;

const MPEG_1_KILOBIT_RATES = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KILOBIT_RATES = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

type MpegVersion = Readonly<{
  kilobitRates: readonly number[];
  sampleRates: readonly number[];
  samplesPerFrame: number;
}>;

/** By the header's second byte, with its protection bit clear. */
const VERSIONS: Readonly<Record<number, MpegVersion>> = {
  0xfa: { kilobitRates: MPEG_1_KILOBIT_RATES, sampleRates: [44100, 48000, 32000], samplesPerFrame: 1152 },
  0xf2: { kilobitRates: MPEG_2_KILOBIT_RATES, sampleRates: [22050, 24000, 16000], samplesPerFrame: 576 },
  0xe2: { kilobitRates: MPEG_2_KILOBIT_RATES, sampleRates: [11025, 12000, 8000], samplesPerFrame: 576 },
};

/** Returns 0 when no frame header is at `offset`. */
function getFrameByteCount(bytes: string, offset: number): number {
  if (bytes[offset] !== '\xff' || offset + FRAME_HEADER_BYTES > bytes.length) return 0;
  const versionByte = bytes.charCodeAt(offset + 1);
  const version = VERSIONS[versionByte - (versionByte % 2)];
  // From the top: 4 bits of bit rate, 2 of sample rate, and the padding bit.
  const rateByte = bytes.charCodeAt(offset + 2);
  const kilobitRate = version?.kilobitRates[Math.floor(rateByte / 16)];
  const sampleRate = version?.sampleRates[Math.floor(rateByte / 4) % 4];
  if (!version || !kilobitRate || !sampleRate) return 0;
  const paddingBytes = Math.floor(rateByte / 2) % 2;
  return Math.floor((version.samplesPerFrame * kilobitRate * 1000) / (8 * sampleRate)) + paddingBytes;
}

/** Returns the offset at which each chain of consecutive frames ends, which may lie past the end of `bytes`. */
function listChainEnds(bytes: string): number[] {
  const chainEnds: number[] = [];
  for (let start = bytes.indexOf('\xff'); start >= 0; start = bytes.indexOf('\xff', start + 1)) {
    let end = start;
    let chainLength = 0;
    for (; getFrameByteCount(bytes, end) > 0; chainLength += 1) end += getFrameByteCount(bytes, end);
    if (chainLength < MINIMUM_CHAIN_LENGTH) continue;
    chainEnds.push(end);
    start = end - 1;
  }
  return chainEnds;
}

/** Recognises a recording of a stream, which starts in the middle of a frame. */
export function hasMp3Frames(bytes: string): boolean {
  return listChainEnds(bytes).length > 0;
}

/** `tail` is the end of a file. Tags after a complete last frame do not count. */
export function endsInsideMp3Frame(tail: string): boolean {
  return listChainEnds(tail).some((end) => end > tail.length);
}
