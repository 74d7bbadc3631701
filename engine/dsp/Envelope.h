// An ADSR envelope that advances once a block. The attack is linear; decay and release are cubic curves,
// which sound exponential but end exactly on time.
#pragma once

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"

namespace tactus {

// Each step is the share of its stage that one block covers.
struct EnvelopeShape {
  float attackStep = 1;
  float decayStep = 1;
  float sustain = 1;
  float releaseStep = 1;

  static float convertMsToStep(float milliseconds, float sampleRate) {
    return kBlockFrames / maxFloat(kBlockFrames, milliseconds * 0.001f * sampleRate);
  }

  static EnvelopeShape create(float attackMs, float decayMs, float sustain, float releaseMs,
                              float sampleRate) {
    return {convertMsToStep(attackMs, sampleRate), convertMsToStep(decayMs, sampleRate), sustain,
            convertMsToStep(releaseMs, sampleRate)};
  }
};

class Envelope {
 public:
  // Returns the level at the end of the block. The first block is always attack, so the shortest note sounds.
  float advanceBlock(const EnvelopeShape& shape, bool isHeld) {
    if (!isHeld && attackProgress_ > 0) {
      releaseRemainder_ = maxFloat(0, releaseRemainder_ - shape.releaseStep);
      return heldLevel_ * cubeValue(releaseRemainder_);
    }
    if (attackProgress_ < 1) {
      attackProgress_ = minFloat(1, attackProgress_ + shape.attackStep);
      heldLevel_ = attackProgress_;
    } else {
      decayRemainder_ = maxFloat(0, decayRemainder_ - shape.decayStep);
      heldLevel_ = mixLinear(shape.sustain, 1, cubeValue(decayRemainder_));
    }
    return heldLevel_;
  }

  bool hasEnded() const { return releaseRemainder_ == 0; }

 private:
  static float cubeValue(float value) { return value * value * value; }

  float attackProgress_ = 0;
  float decayRemainder_ = 1;
  float releaseRemainder_ = 1;
  float heldLevel_ = 0;
};

}  // namespace tactus
