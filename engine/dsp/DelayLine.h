// Two delay lines: one that moves whole blocks, and one for loops shorter than a block.
#pragma once

#include <vector>

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"

namespace tactus {

// Delays count back from the block that is written next, so they are at least kBlockFrames.
class BlockDelayLine {
 public:
  void allocateFrames(int maximumDelayFrames) {
    length_ = (maximumDelayFrames / kBlockFrames + 3) * kBlockFrames;
    samples_.assign(static_cast<size_t>(length_) + kMirrorFrames, 0);
    writeIndex_ = 0;
  }

  void clearSamples() {
    for (float& sample : samples_) sample = 0;
    writeIndex_ = 0;
  }

  void writeBlock(const float* input) {
    float* destination = samples_.data() + writeIndex_;
    __builtin_memcpy(destination, input, kBlockFrames * sizeof(float));
    if (writeIndex_ < kMirrorFrames)
      __builtin_memcpy(destination + length_, input, kBlockFrames * sizeof(float));
    writeIndex_ = writeIndex_ + kBlockFrames == length_ ? 0 : writeIndex_ + kBlockFrames;
  }

  // The result is contiguous for kMirrorFrames frames.
  const float* getDelayedFrames(int delayFrames) const {
    const int index = writeIndex_ - delayFrames;
    return samples_.data() + (index < 0 ? index + length_ : index);
  }

  // Reads one block while the delay moves from `startDelay` to `endDelay` frames.
  void readGliding(float startDelay, float endDelay, float* output) const {
    if (std::fabs(endDelay - startDelay) > kMaximumSlowGlideFrames) {
      readFastGlide(startDelay, endDelay, output);
      return;
    }
    const int wholeDelay = static_cast<int>(0.5f * (startDelay + endDelay));
    const float* older = getDelayedFrames(wholeDelay + 1);
    Ramp4 fractions(startDelay - static_cast<float>(wholeDelay), endDelay - static_cast<float>(wholeDelay),
                    kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 newer = load4(older + frame + 1);
      store4(output + frame, newer + (load4(older + frame) - newer) * fractions.getNextValues());
    }
  }

 private:
  // The start of the ring is repeated after its end.
  static constexpr int kMirrorFrames = 2 * kBlockFrames;
  // Up to this change in a block, one pair of neighbours serves for the whole block.
  static constexpr float kMaximumSlowGlideFrames = 0.25f;

  void readFastGlide(float startDelay, float endDelay, float* output) const {
    for (int frame = 0; frame < kBlockFrames; ++frame) {
      const float delay = mixLinear(startDelay, endDelay, static_cast<float>(frame + 1) / kBlockFrames);
      const int wholeDelay = static_cast<int>(delay);
      const float* older = getDelayedFrames(wholeDelay + 1) + frame;
      output[frame] = mixLinear(older[1], older[0], delay - static_cast<float>(wholeDelay));
    }
  }

  std::vector<float> samples_;
  int length_ = 0;
  int writeIndex_ = 0;
};

// Delays count back from the sample that is written next: 1 is the newest.
class SampleDelayLine {
 public:
  // A fractional delay with its third-order Lagrange weights.
  struct Tap {
    Float4 weights = {};
    uint32_t oldestDelay = 0;
  };

  static constexpr float kMinimumTapFrames = 2;

  static Tap createTap(float delayFrames) {
    const auto wholeDelay = static_cast<uint32_t>(delayFrames);
    const float x = delayFrames - static_cast<float>(wholeDelay);
    const Float4 weights = (x + Float4{1, 1, 1, 0}) * (x + Float4{0, 0, -1, -1}) *
                           (x + Float4{-1, -2, -2, -2}) * Float4{1.0f / 6, -0.5f, 0.5f, -1.0f / 6};
    return {weights, wholeDelay + 2};
  }

  void allocateFrames(int maximumDelayFrames) {
    uint32_t length = 1;
    while (length < static_cast<uint32_t>(maximumDelayFrames + 2 * kLaneCount)) length *= 2;
    samples_.assign(length + kLaneCount, 0);
    mask_ = length - 1;
  }

  void clearSamples() {
    for (float& sample : samples_) sample = 0;
  }

  // The start of the ring is repeated after its end, so that a tap is one vector load.
  void writeSample(float sample) {
    const uint32_t index = writeIndex_++ & mask_;
    samples_[index] = sample;
    if (index < kLaneCount) samples_[index + mask_ + 1] = sample;
  }

  // Four samples at once. The count written so far must be a multiple of four.
  void writeSamples(Float4 samples) {
    const uint32_t index = writeIndex_ & mask_;
    writeIndex_ += kLaneCount;
    store4(&samples_[index], samples);
    if (index == 0) store4(&samples_[mask_ + 1], samples);
  }

  // Lane n has the delay `delayFrames` - n.
  Float4 readSamples(uint32_t delayFrames) const {
    return load4(&samples_[(writeIndex_ - delayFrames) & mask_]);
  }

  // What readTap gives before each of the next four writes. The tap must not reach those samples.
  Float4 readTaps(const Tap& tap) const {
    return (readSamples(tap.oldestDelay) * tap.weights[0] +
            readSamples(tap.oldestDelay - 1) * tap.weights[1]) +
           (readSamples(tap.oldestDelay - 2) * tap.weights[2] +
            readSamples(tap.oldestDelay - 3) * tap.weights[3]);
  }

  float readSample(uint32_t delayFrames) const { return samples_[(writeIndex_ - delayFrames) & mask_]; }

  float readTap(const Tap& tap) const {
    const Float4 products = tap.weights * load4(&samples_[(writeIndex_ - tap.oldestDelay) & mask_]);
    const Float4 pairs = products + __builtin_shufflevector(products, products, 2, 3, 2, 3);
    return pairs[0] + pairs[1];
  }

 private:
  std::vector<float> samples_;
  uint32_t mask_ = 0;
  uint32_t writeIndex_ = 0;
};

}  // namespace tactus
