// The unit of audio that every processor works on.
#pragma once

#include "dsp/Simd.h"

namespace tactus {

constexpr int kBlockFrames = 64;
// Mono becomes stereo at -3 dB a side, so it is as loud as it is through a centred pan.
constexpr float kMonoToStereoGain = 0.70710678f;

struct AudioBlock {
  struct Uninitialized {};

  AudioBlock() { clearSamples(); }
  // For a scratch block that is about to be overwritten.
  explicit AudioBlock(Uninitialized /*tag*/) {}

  alignas(16) float channels[2][kBlockFrames];
  // 1 or 2. A mono block uses channels[0] only; channels[1] then holds stale data.
  int channelCount = 1;

  void clearSamples() { __builtin_memset(channels, 0, sizeof channels); }

  void convertToStereo() {
    if (channelCount == 2) return;
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 samples = load4(channels[0] + frame) * kMonoToStereoGain;
      store4(channels[0] + frame, samples);
      store4(channels[1] + frame, samples);
    }
    channelCount = 2;
  }
};

}  // namespace tactus
