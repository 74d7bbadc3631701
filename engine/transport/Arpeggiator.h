// Chooses the next note of an arpeggio and the tick of the next step.
#pragma once

#include <cstdint>

namespace tactus {

enum class ArpeggiatorMode { up, down, upDown, random };

struct ArpeggiatorSettings {
  ArpeggiatorMode mode = ArpeggiatorMode::up;
  // 0 turns the arpeggiator off.
  double rateTicks = 0;
  int octaveCount = 1;
  // Note length as a fraction of the rate.
  double gate = 0.9;
  bool latches = false;
};

class Arpeggiator {
 public:
  // The next step is the chord's first.
  void restartChord() { stepCount_ = 0; }
  void forgetLastStep();

  // The first grid tick at or after `fromTick` that has not been played.
  double findNextStepTick(const ArpeggiatorSettings& settings, double gridOriginTick, double fromTick) const;

  // Plays the step at `tick`. Returns octave * keyCount + key index, with keys sorted by pitch.
  // The random mode depends only on `seed` and `positionTick`, so playback and export agree.
  int takeStep(const ArpeggiatorSettings& settings, int keyCount, double tick, double positionTick,
               uint32_t seed);

 private:
  int64_t stepCount_ = 0;
  double lastStepTick_ = -1e18;
};

// Ticks closer than this count as simultaneous.
constexpr double kTickTolerance = 1e-6;

}  // namespace tactus
