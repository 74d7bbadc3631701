// The AudioDecoder stand-in of the command line. It needs ffmpeg and ffprobe on PATH, and reports no progress.
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { UserError } from '../../src/core/errors';
import type { AudioDecoder } from '../../src/platform/AudioDecoder';

const COMMON_ARGUMENTS = ['-v', 'error', '-protocol_whitelist', 'file'];
const AAC_PACKET_FRAMES = 1024;

type StreamInfo = Readonly<{ codec_name: string; sample_rate: string; duration?: string }>;

async function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  toolArguments: readonly string[],
  signal?: AbortSignal,
): Promise<string> {
  try {
    return (await promisify(execFile)(tool, [...COMMON_ARGUMENTS, ...toolArguments], { signal })).stdout;
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isMissing ? new UserError(`Compressed audio needs ${tool} on PATH.`) : error;
  }
}

async function probeStream(path: string): Promise<Readonly<{ codec: string; frameCount: number }>> {
  const output = await runTool('ffprobe', ['-select_streams', 'a:0', '-show_streams', '-of', 'json', path]);
  const [stream] = (JSON.parse(output) as { streams: StreamInfo[] }).streams;
  if (!stream) throw new Error(`${path} has no audio stream`);
  return {
    codec: stream.codec_name,
    frameCount: Math.round(Number(stream.duration) * Number(stream.sample_rate)),
  };
}

/** ffmpeg removes every declared padding but the one that fills the last packet of an AAC stream. */
async function measureTrailingPadding(inputPath: string, outputPath: string): Promise<number> {
  const declared = await probeStream(inputPath);
  if (declared.codec !== 'aac') return 0;
  const paddingFrames = (await probeStream(outputPath)).frameCount - declared.frameCount;
  return paddingFrames > 0 && paddingFrames < AAC_PACKET_FRAMES ? paddingFrames : 0;
}

/** `rootDirectory` is the storage root on the computer's disk. */
export function createFfmpegDecoder(rootDirectory: string): AudioDecoder {
  return {
    async decodeToWav(inputPath, outputPath, maximumSeconds, { signal } = {}) {
      const input = join(rootDirectory, inputPath);
      const output = join(rootDirectory, outputPath);
      const outputOptions = [
        '-map',
        '0:a:0',
        '-t',
        String(maximumSeconds),
        '-c:a',
        'pcm_f32le',
        '-rf64',
        'auto',
      ];
      await runTool('ffmpeg', ['-nostdin', '-i', input, ...outputOptions, output], signal);
      return { leadingPaddingFrames: 0, trailingPaddingFrames: await measureTrailingPadding(input, output) };
    },
  };
}
