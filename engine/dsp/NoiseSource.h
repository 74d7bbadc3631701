// Seeded white noise and random numbers.
#pragma once

#include "dsp/Simd.h"

namespace tactus {

class NoiseSource {
 public:
  explicit NoiseSource(uint32_t seed = 0) {
    for (int lane = 0; lane < kLaneCount; ++lane) {
      seed = (seed ^ (seed >> 15)) * 0x2c1b3c6du + 0x9e3779b9u;
      // Xorshift never leaves a state of 0.
      states_[lane] = seed | 1;
    }
  }

  // Uniform from -1 to 1.
  Float4 getNextSamples() {
    states_ ^= states_ << 13;
    states_ ^= states_ >> 17;
    states_ ^= states_ << 5;
    return convertToFloat4((Int4)states_) * (1.0f / 2147483648.0f);
  }

  float getNextSample() { return getNextSamples()[0]; }

  // Uniform from 0 to 1.
  float getNextFraction() { return 0.5f + 0.5f * getNextSample(); }

 private:
  Unsigned4 states_ = {};
};

}  // namespace tactus
