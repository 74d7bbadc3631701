// The platform's decoders for compressed audio. Paths are relative to the storage root.

export type DecodedAudio = Readonly<{
  /** Encoder delay that is still at the start of the output; 0 when the decoder removed it. */
  leadingPaddingFrames: number;
  /** Encoder padding that is still at the end of the output; 0 when the decoder removed it. */
  trailingPaddingFrames: number;
}>;

export type DecodingControls = Readonly<{
  /** `ratio` runs from 0 to 1. Never called when the source's length is unknown. */
  onProgress?: (ratio: number) => void;
  signal?: AbortSignal;
}>;

export type AudioDecoder = Readonly<{
  /**
   * Writes a WAV file at the source's own sample rate and channel count. Stops after maximumSeconds.
   * Rejects when the source cannot be decoded or `signal` is aborted, and may then leave a partial output.
   * Call it for one file at a time. `inputPath` must end in the extension of its format, which iOS relies on.
   */
  decodeToWav(
    inputPath: string,
    outputPath: string,
    maximumSeconds: number,
    controls?: DecodingControls,
  ): Promise<DecodedAudio>;
}>;
