// The platform's decoders for compressed audio. Paths are relative to the storage root.

export type DecodedAudio = Readonly<{
  /** Encoder delay that is still at the start of the output; 0 when the decoder removed it. */
  leadingPaddingFrames: number;
  /** Encoder padding that is still at the end of the output; 0 when the decoder removed it. */
  trailingPaddingFrames: number;
}>;

export type AudioDecoder = Readonly<{
  /**
   * Writes a WAV file at the source's own sample rate and channel count. Stops after maximumSeconds.
   * Rejects when the source cannot be decoded, and may then leave a partial output.
   */
  decodeToWav(inputPath: string, outputPath: string, maximumSeconds: number): Promise<DecodedAudio>;
}>;
