// Writes mono or stereo floats to a WAV file.
#pragma once

#include <vector>

#include "files/FileSystem.h"

namespace tactus {

struct WavSettings {
  int channelCount = 2;
  int sampleRate = 48000;
  // 16, 24 or 32 (float).
  int bitDepth = 24;
  // Triangular dither of one step, for audio that has more resolution than the file.
  bool addsDither = false;
  uint32_t ditherSeed = 0;
};

class WavWriter {
 public:
  // `file` must outlive the writer.
  WavWriter(File& file, const WavSettings& settings);

  // Buffered. Integer samples past full scale are clamped. `right` is unused for a mono file.
  ErrorCode writeFrames(const float* left, const float* right, int frameCount);
  // Writes the buffered frames, then a header that covers them. More frames may follow.
  ErrorCode flushFile();

  int64_t getFrameCount() const { return frameCount_; }
  // The frames that have reached the file.
  int64_t getStoredFrameCount() const {
    return writtenByteCount_ / (int64_t{settings_.bitDepth} / 8 * settings_.channelCount);
  }
  // Both are measured before clamping.
  float getPeak() const { return peak_; }
  int64_t getClippedSampleCount() const { return clippedSampleCount_; }

 private:
  void encodeChannel(const float* samples, int frameCount, uint8_t* bytes);
  float getNextDither();
  ErrorCode writeBufferedBytes();
  ErrorCode writeHeader();

  File& file_;
  WavSettings settings_;
  std::vector<uint8_t> bytes_;
  int64_t writtenByteCount_ = 0;
  int64_t frameCount_ = 0;
  int64_t clippedSampleCount_ = 0;
  float peak_ = 0;
  uint32_t ditherState_;
};

}  // namespace tactus
