// The named parameters of one processor, which glide to new values over a few blocks.
#pragma once

#include <cmath>

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"
#include "dsp/Processor.h"

namespace tactus {

class SmoothedParameters {
 public:
  // Construction only. Indices continue from the names added before.
  void addNames(ParameterNames names) {
    for (int index = 0; index < names.count && count_ < kCapacity; ++index)
      names_[count_++] = names.names[index];
  }

  // Construction only. The parameter, which must stay above 0, glides by equal ratios, as a cutoff should.
  void smoothByRatio(int index) { isSmoothedByRatio_[index] = true; }

  ParameterNames getNames() const { return {names_, count_}; }

  // Until the next advanceBlock, setTargets takes effect at once.
  void skipSmoothing() { isSmoothing_ = false; }

  void setTargets(const float* values) {
    for (int index = 0; index < count_; ++index) {
      targets_[index] = values[index];
      if (!isSmoothing_) values_[index] = values[index];
    }
    remainingBlockCount_ = kSmoothingBlockCount;
  }

  // Call once before each block. Returns whether any value may have changed.
  bool advanceBlock() {
    isFirstBlock_ = !isSmoothing_;
    isSmoothing_ = true;
    if (isFirstBlock_) remainingBlockCount_ = 1;
    if (remainingBlockCount_ < 0) return false;
    stepRatio_ = remainingBlockCount_ > 1 ? 1.0f / static_cast<float>(remainingBlockCount_) : 1;
    for (int index = 0; index < count_; ++index) {
      previousValues_[index] = values_[index];
      if (values_[index] == targets_[index]) continue;
      values_[index] = isSmoothedByRatio_[index] ? mixByRatio(targets_[index], values_[index], 1 - stepRatio_)
                                                 : mixLinear(targets_[index], values_[index], 1 - stepRatio_);
    }
    return remainingBlockCount_-- > 0;
  }

  // The value at the end of this block.
  float operator[](int index) const { return values_[index]; }
  float getPrevious(int index) const { return previousValues_[index]; }
  float getTarget(int index) const { return targets_[index]; }
  int getChoice(int index) const { return static_cast<int>(std::lround(targets_[index])); }
  Ramp4 getRamp(int index, float scale = 1) const {
    return {previousValues_[index] * scale, values_[index] * scale, kBlockFrames};
  }
  // At any point of this block.
  bool isAboveZero(int index) const { return previousValues_[index] > 0 || values_[index] > 0; }

  // The share of the remaining distance to the targets that this block covers; 1 on the first block.
  float getStepRatio() const { return stepRatio_; }
  bool isFirstBlock() const { return isFirstBlock_; }

 private:
  static constexpr int kCapacity = 48;
  // About 11 ms.
  static constexpr int kSmoothingBlockCount = 8;

  int count_ = 0;
  // 0 on the block after arrival, which brings previousValues_ up to date; then -1.
  int remainingBlockCount_ = 0;
  float stepRatio_ = 1;
  bool isSmoothing_ = false;
  bool isFirstBlock_ = true;
  float values_[kCapacity] = {};
  float previousValues_[kCapacity] = {};
  float targets_[kCapacity] = {};
  bool isSmoothedByRatio_[kCapacity] = {};
  const char* names_[kCapacity] = {};
};

}  // namespace tactus
