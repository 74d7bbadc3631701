// The resonances of an instrument's body, applied to the mix of its strings.
#pragma once

#include "dsp/StateVariableFilter.h"

namespace tactus {

constexpr int kBodyResonanceCount = 4;

struct BodyResonance {
  float frequencyHz;
  float q;
  float gainDb;
};

struct BodyShape {
  BodyResonance resonances[kBodyResonanceCount];
};

// Air, top plate, a dip, and presence.
constexpr BodyShape kGuitarBody = {{{102, 4, 7}, {215, 2.5f, 8}, {750, 1.2f, -5}, {2600, 1, 5}}};

class InstrumentBody {
 public:
  void clearState() { *this = {}; }

  // `amount` scales the gains in dB. The filters glide to a new shape.
  void processBlock(AudioBlock& block, const BodyShape& shape, float amount, float sampleRate) {
    for (int index = 0; index < kBodyResonanceCount; ++index) {
      const BodyResonance& resonance = shape.resonances[index];
      const SvfCoefficients previous = coefficients_[index];
      coefficients_[index].moveToward(
          designBell(resonance.frequencyHz / sampleRate, resonance.q, resonance.gainDb * amount),
          isFirstBlock_ ? 1 : kGlideRatio);
      coefficients_[index].bandGain = flushToZero(coefficients_[index].bandGain);
      filterChannels(block, states_[index], isFirstBlock_ ? coefficients_[index] : previous,
                     coefficients_[index]);
    }
    isFirstBlock_ = false;
  }

 private:
  static constexpr float kGlideRatio = 0.1f;

  SvfCoefficients coefficients_[kBodyResonanceCount];
  SvfState states_[kBodyResonanceCount][2];
  bool isFirstBlock_ = true;
};

// Spreads notes from left to right as the keyboard does. `width` is 0-1.
inline float getKeyboardPan(float pitch, float width) {
  return width * clampFloat((pitch - 60) / 30, -0.9f, 0.9f);
}

}  // namespace tactus
