// A struck object as a sum of decaying modes, four to a vector.
#pragma once

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"

namespace tactus {

class ModeBank {
 public:
  void clearModes() { *this = {}; }

  // `ratio` is relative to the note's pitch; `decayFrames` is to -60 dB. Add the longest modes first: the
  // bank stops computing modes from its end as they die away.
  void addMode(float ratio, float amplitude, float decayFrames) {
    if (modeCount_ == kCapacity) return;
    Group& group = groups_[modeCount_ / kLaneCount];
    const int lane = modeCount_++ % kLaneCount;
    group.ratios[lane] = ratio;
    group.cosines[lane] = amplitude;
    group.decayFactors[lane] = getDecayFactor(decayFrames);
  }

  // Adds one block to `output`. `increment` is the note's pitch in cycles per frame.
  void renderBlock(float increment, float* output) {
    const int groupCount = (modeCount_ + kPassModeCount - 1) / kPassModeCount * kPassGroupCount;
    if (increment != tunedIncrement_) {
      for (int index = 0; index < groupCount; ++index) groups_[index].tuneModes(increment);
      tunedIncrement_ = increment;
    }
    Float4 sums[kBlockFrames] = {};
    for (int index = 0; index < groupCount; index += kPassGroupCount) {
      Group first = groups_[index];
      Group second = groups_[index + 1];
      for (Float4& sum : sums) sum += first.advanceFrame() + second.advanceFrame();
      const Float4 levels = max4(first.silenceFadedModes(), second.silenceFadedModes());
      groups_[index] = first;
      groups_[index + 1] = second;
      if (index + kPassGroupCount == groupCount && getMaximumLane(levels) < kSilentLevel)
        modeCount_ = index * kLaneCount;
    }
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      store4(output + frame, load4(output + frame) + sumLanesOfEach(sums[frame], sums[frame + 1],
                                                                    sums[frame + 2], sums[frame + 3]));
    }
  }

 private:
  static constexpr int kCapacity = 48;
  // Two groups run together, so that one works while the other waits for its previous frame.
  static constexpr int kPassGroupCount = 2;
  static constexpr int kPassModeCount = kPassGroupCount * kLaneCount;
  static constexpr float kSilentLevel = 1e-4f;
  // In cycles per frame. Higher modes are silenced.
  static constexpr float kHighestMode = 0.45f;

  // Each mode is a point that rotates and shrinks.
  struct Group {
    Float4 ratios = {};
    Float4 decayFactors = {};
    Float4 sines = {};
    Float4 cosines = {};
    Float4 stepSines = {};
    Float4 stepCosines = {};

    void tuneModes(float increment) {
      const Float4 turns = ratios * increment;
      const Float4 sine = getSine4(turns);
      const Float4 cosine = getSine4(turns + 0.25f);
      // The approximation's error in magnitude would act as decay or growth, so it is divided out.
      const Float4 scale = decayFactors * (1.5f - 0.5f * (sine * sine + cosine * cosine));
      stepSines = turns < kHighestMode ? sine * scale : Float4{};
      stepCosines = turns < kHighestMode ? cosine * scale : Float4{};
    }

    Float4 advanceFrame() {
      const Float4 nextSines = sines * stepCosines + cosines * stepSines;
      cosines = cosines * stepCosines - sines * stepSines;
      sines = nextSines;
      return sines;
    }

    // Returns the level of each mode.
    Float4 silenceFadedModes() {
      const Float4 levels = abs4(sines) + abs4(cosines);
      sines = levels < kSilentLevel ? Float4{} : sines;
      cosines = levels < kSilentLevel ? Float4{} : cosines;
      return levels;
    }
  };

  Group groups_[kCapacity / kLaneCount];
  int modeCount_ = 0;
  float tunedIncrement_ = 0;
};

}  // namespace tactus
