// A 6 dB per octave filter that computes four consecutive frames at once.
#pragma once

#include "dsp/FastMath.h"

namespace tactus {

class OnePoleFilter {
 public:
  // The pole of a low-pass that loses `lossDb` at `frequency` cycles per frame. Accurate for small losses; a
  // large one comes out smaller, so that the loss at lower frequencies stays in proportion to `lossDb`.
  static float findPole(float lossDb, float frequency) {
    constexpr float kPowerNepersPerDb = 0.23026f;
    const float radians = kTurnRadians * frequency;
    const float curvature = lossDb * kPowerNepersPerDb / (radians * radians);
    return 2 * curvature / (2 * curvature + 1 + std::sqrt(4 * curvature + 1));
  }

  // `pole` is from 0 (no filtering) to below 1.
  void setPole(float pole) {
    const float square = pole * pole;
    pole_ = pole;
    powers_ = Float4{pole, square, square * pole, square * square};
  }

  // `cutoff` is in cycles per frame.
  void setCutoff(float cutoff) { setPole(std::exp(-kTurnRadians * cutoff)); }

  void clearState() { outputs_ = Float4{}; }
  void setLastOutput(float output) { outputs_ = broadcast4(output); }
  void flushState() { outputs_ = flushToZero4(outputs_); }

  // The recursion is unrolled into a prefix sum, so only the last step waits for the previous call.
  Float4 filterLowPass(Float4 inputs) {
    const Float4 zeros = {};
    Float4 sums = inputs * (1 - pole_);
    sums += pole_ * __builtin_shufflevector(zeros, sums, 3, 4, 5, 6);
    sums += powers_[1] * __builtin_shufflevector(zeros, sums, 0, 1, 4, 5);
    outputs_ = sums + powers_ * outputs_[3];
    return outputs_;
  }

  Float4 filterHighPass(Float4 inputs) { return inputs - filterLowPass(inputs); }

 private:
  Float4 powers_ = {};
  Float4 outputs_ = {};
  float pole_ = 0;
};

}  // namespace tactus
