// Recognises an audio file by its content, and tells whether a compressed one is cut off.
import type { FileSystem } from '../platform/FileSystem';
import { endsInsideMp3Frame, hasMp3Frames, MP3_WINDOW_BYTES } from './mp3Frames';

const ID3_HEADER_BYTES = 10;
const OGG_HEADER_BYTES = 27;
const MAXIMUM_OGG_PAGE_BYTES = 65307;
const MAXIMUM_MP4_BOX_COUNT = 64;
/** Some taggers count their own tag in an MP3's declared size. */
const MINIMUM_MP3_SIZE_RATIO = 0.9;

export type AudioFormat = 'WAV' | 'AIFF' | 'FLAC' | 'MP3' | 'AAC' | 'M4A' | 'OGG' | 'Opus' | 'CAF';

export type AudioProbe = Readonly<{
  format: AudioFormat;
  /** For WAV and AIFF, the engine finds that out. */
  isTruncated: boolean;
  /** An MP3 file that was cut off ends so, but a recording of a stream does too. */
  endsInsideFrame: boolean;
  /** A FLAC file is cut off when it decodes to fewer frames. 0 when unknown. */
  declaredFrameCount: number;
}>;

/** Returns bytes as a string of one character each, which suits matching signatures. */
type ByteReader = (byteOffset: number, byteCount: number) => Promise<string>;

const SIGNATURES: readonly (readonly [AudioFormat, RegExp])[] = [
  ['WAV', /^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/],
  ['AIFF', /^FORM[^]{4}AIF[FC]/],
  ['FLAC', /^fLaC/],
  ['Opus', /^OggS[^]{24}OpusHead/],
  ['OGG', /^OggS/],
  ['M4A', /^[^]{4}ftyp/],
  ['CAF', /^caff/],
  ['AAC', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['MP3', /^\x00*\xff[\xe2-\xe5\xf2-\xf5\xfa-\xfd]/],
];

function readBigEndian(bytes: string, offset: number, byteCount: number, radix = 256): number {
  return [...bytes.slice(offset, offset + byteCount)].reduce(
    (value, byte) => value * radix + byte.charCodeAt(0),
    0,
  );
}

/** An ID3 tag, which may hold megabytes of cover art, gives its length in four 7-bit bytes. */
async function skipId3Tags(readBytes: ByteReader, offset = 0): Promise<number> {
  const header = await readBytes(offset, ID3_HEADER_BYTES);
  if (!header.startsWith('ID3')) return offset;
  return skipId3Tags(readBytes, offset + ID3_HEADER_BYTES + readBigEndian(header, 6, 4, 128));
}

/** A Xing or Info header has flags, then a frame count (flag 1), then a byte count (flag 2). */
function isMp3Truncated(header: string, audioBytes: number): boolean {
  const offset = header.slice(0, 64).search(/Xing|Info/);
  if (offset < 0 || readBigEndian(header, offset + 4, 4) % 4 !== 3) return false;
  return audioBytes < MINIMUM_MP3_SIZE_RATIO * readBigEndian(header, offset + 12, 4);
}

async function isOggTruncated(readBytes: ByteReader, sizeBytes: number): Promise<boolean> {
  const tail = await readBytes(Math.max(0, sizeBytes - MAXIMUM_OGG_PAGE_BYTES), MAXIMUM_OGG_PAGE_BYTES);
  const page = tail.slice(tail.lastIndexOf('OggS\0'));
  const segmentCount = readBigEndian(page, OGG_HEADER_BYTES - 1, 1);
  // With a radix of 1, the segment lengths are summed.
  return (
    page.length < OGG_HEADER_BYTES + segmentCount + readBigEndian(page, OGG_HEADER_BYTES, segmentCount, 1)
  );
}

async function isMp4Truncated(readBytes: ByteReader, sizeBytes: number): Promise<boolean> {
  let offset = 0;
  for (let boxCount = 0; boxCount < MAXIMUM_MP4_BOX_COUNT && offset < sizeBytes; boxCount += 1) {
    const header = await readBytes(offset, 16);
    const shortSize = readBigEndian(header, 0, 4);
    const boxBytes = shortSize === 1 ? readBigEndian(header, 8, 8) : shortSize;
    if (offset + boxBytes > sizeBytes) return /^(mdat|moov)/.test(header.slice(4));
    // A size of 0 means that the box runs to the end of the file.
    offset += boxBytes || sizeBytes;
  }
  return false;
}

/** STREAMINFO holds the frame count in 36 bits, which end at byte 26 of the file. */
function readFlacFrameCount(header: string): number {
  return readBigEndian(header, 21, 5) % 2 ** 36;
}

/** Returns undefined for a file in no known audio format. */
export async function probeAudioFile(fileSystem: FileSystem, path: string): Promise<AudioProbe | undefined> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const readBytes: ByteReader = async (byteOffset, byteCount) => {
    const bytes = byteOffset < sizeBytes ? await fileSystem.readBytes(path, byteOffset, byteCount) : [];
    return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  };
  const audioOffset = await skipId3Tags(readBytes);
  const header = await readBytes(audioOffset, MP3_WINDOW_BYTES);
  const format =
    SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ??
    (audioOffset > 0 || hasMp3Frames(header) ? 'MP3' : undefined);
  if (!format) return undefined;
  const isTruncated =
    (format === 'MP3' && (audioOffset >= sizeBytes || isMp3Truncated(header, sizeBytes - audioOffset))) ||
    ((format === 'OGG' || format === 'Opus') && (await isOggTruncated(readBytes, sizeBytes))) ||
    (format === 'M4A' && (await isMp4Truncated(readBytes, sizeBytes)));
  const tailOffset = Math.max(audioOffset, sizeBytes - MP3_WINDOW_BYTES);
  const endsInsideFrame =
    format === 'MP3' && endsInsideMp3Frame(await readBytes(tailOffset, MP3_WINDOW_BYTES));
  return {
    format,
    isTruncated,
    endsInsideFrame,
    declaredFrameCount: format === 'FLAC' ? readFlacFrameCount(header) : 0,
  };
}
