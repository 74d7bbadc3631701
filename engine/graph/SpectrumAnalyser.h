// The live spectrum of one effect's output.
#pragma once

#include <atomic>

#include "dsp/AudioBlock.h"
#include "dsp/Fft.h"

namespace tactus {

class SpectrumAnalyser {
 public:
  static constexpr int kBandCount = 120;

  // Audio thread. Every copy of the effect adds its block; finishBlock then stores their sum.
  void addBlock(const AudioBlock& block);
  void finishBlock();

  // Control thread. Appends the dBFS of kBandCount logarithmic bands from 20 Hz to 20 kHz.
  void appendBands(float sampleRate, std::vector<double>& values);

 private:
  static constexpr int kFftSize = 4096;
  // Twice the window, so that the audio thread writes well clear of the frames being read.
  static constexpr uint32_t kRingFrames = 2 * kFftSize;

  float blockSum_[kBlockFrames] = {};
  std::atomic<float> ring_[kRingFrames] = {};
  std::atomic<uint32_t> frameIndex_{0};
  Fft fft_{kFftSize};
  std::vector<float> window_ = createHannWindow(kFftSize);
};

}  // namespace tactus
