// One cycle of a waveform at several bandwidths, and the oscillator that reads it without aliasing.
#pragma once

#include <vector>

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"

namespace tactus {

// In cycles per frame.
constexpr float kMaximumIncrement = 0.49f;

class Wavetable {
 public:
  static constexpr int kLengthBits = 11;
  static constexpr int kLength = 1 << kLengthBits;
  static constexpr int kHarmonicCount = 512;

  // `amplitudes[n]` is the amplitude of the sine at harmonic n + 1; there are kHarmonicCount of them.
  explicit Wavetable(const float* amplitudes);

  // The richest version whose harmonics all stay below Nyquist at `increment` cycles per frame.
  const float* selectCycle(float increment) const;

 private:
  std::vector<float> cycles_;
};

// Both peak at 1. The first call builds the table, so make it off the audio thread.

const Wavetable& getTriangleWavetable();
const Wavetable& getSineWavetable();

// A phase is a fraction of a cycle in 32 bits, so it wraps by itself.
inline uint32_t convertToPhase(float turns) {
  return static_cast<uint32_t>(static_cast<int64_t>(turns * 4294967296.0f));
}

inline uint32_t convertToPhaseIncrement(float increment) {
  return convertToPhase(minFloat(increment, kMaximumIncrement));
}

// Walks through one block of phases, four frames at a time.
class PhaseCursor {
 public:
  PhaseCursor(uint32_t phase, uint32_t increment)
      : phases_(phase + increment * Unsigned4{0, 1, 2, 3}), phase_(phase), increment_(increment) {}

  // Starts at `phase` and moves it on to the start of the next block. `increment` is in cycles per frame.
  static PhaseCursor takeBlock(uint32_t& phase, float increment) {
    const PhaseCursor cursor(phase, convertToPhaseIncrement(increment));
    phase += cursor.increment_ * kBlockFrames;
    return cursor;
  }

  // A cursor that is ahead of this one by an offset that moves across the block, in turns.
  PhaseCursor createOffsetCursor(float startOffset, float endOffset) const {
    return {phase_ + convertToPhase(startOffset),
            increment_ + convertToPhase((endOffset - startOffset) / kBlockFrames)};
  }

  void advanceFrames() {
    phases_ += increment_ * kLaneCount;
    phase_ += increment_ * kLaneCount;
  }

  uint32_t getPhase() const { return phase_; }
  uint32_t getIncrement() const { return increment_; }

  // From -0.5 to 0.5.
  Float4 getTurns() const { return convertToFloat4((Int4)phases_) * (1.0f / 4294967296.0f); }

  // Linear interpolation. Each frame's two neighbours are fetched with one 64-bit load.
  Float4 readCycle(const float* cycle) const {
    using Pair2 = uint64_t __attribute__((vector_size(16)));
    constexpr int kFractionBits = 32 - Wavetable::kLengthBits;
    const auto loadPair = [&](uint32_t frame) {
      uint64_t pair = 0;
      __builtin_memcpy(&pair, cycle + ((phase_ + frame * increment_) >> kFractionBits), sizeof pair);
      return pair;
    };
    const auto firstPairs = (Float4)Pair2{loadPair(0), loadPair(1)};
    const auto lastPairs = (Float4)Pair2{loadPair(2), loadPair(3)};
    const Float4 before = __builtin_shufflevector(firstPairs, lastPairs, 0, 2, 4, 6);
    const Float4 after = __builtin_shufflevector(firstPairs, lastPairs, 1, 3, 5, 7);
    const Float4 fractions =
        convertToFloat4((Int4)(phases_ & ((1u << kFractionBits) - 1))) * (1.0f / (1 << kFractionBits));
    return before + (after - before) * fractions;
  }

 private:
  Unsigned4 phases_;
  // Lane 0 again, because addresses are computed in scalar registers.
  uint32_t phase_;
  uint32_t increment_;
};

// Adds one block of `cycle` to `output`.
inline void addCycle(const float* cycle, PhaseCursor cursor, Ramp4 gains, float* output) {
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    store4(output + frame, load4(output + frame) + cursor.readCycle(cycle) * gains.getNextValues());
    cursor.advanceFrames();
  }
}

// Adds one block of an oscillator at `increment` cycles per frame to `output`, and advances `phase`.
inline void addOscillator(const Wavetable& table, uint32_t& phase, float increment, Ramp4 gains,
                          float* output) {
  addCycle(table.selectCycle(increment), PhaseCursor::takeBlock(phase, increment), gains, output);
}

}  // namespace tactus
