// The generated wavetables that the wavetable, pad and experimental engines share.
#pragma once

#include "dsp/Wavetable.h"

namespace tactus {

// In the order of the wavetable engine's `table` choice.
enum class WavetableFamily { classic, resonant, vowels, organ, sync, glass, digital, reed };

// The first three formants of a sung vowel. `position` 0-1 moves through U, O, A, E and I.
Float4 getVowelFormantsHz(float position);

class WavetableBank {
 public:
  static constexpr int kFrameCount = 6;

  // The first call builds the bank, so make it off the audio thread.
  static const WavetableBank& getInstance();

  // Every frame has the RMS level of a saw.
  const Wavetable& getFrame(WavetableFamily family, int frameIndex) const {
    return frames_[static_cast<size_t>(family) * kFrameCount + static_cast<size_t>(frameIndex)];
  }

 private:
  WavetableBank();

  std::vector<Wavetable> frames_;
};

}  // namespace tactus
