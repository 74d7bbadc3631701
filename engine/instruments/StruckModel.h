// The modelled instruments that a hammer, a mallet or a thumb sets ringing.
#pragma once

#include "instruments/ModeBank.h"

namespace tactus {

enum class StruckKind { piano, electricPiano, marimba, vibraphone, kalimba, bell };

struct Strike {
  float frequencyHz;
  // 0-1, from the velocity and the hardness of the hammer.
  float force;
  // 0-1: the hammer's position, the pickup's offset or the level of a bar's overtones.
  float character;
  // Multiplies every decay time.
  float ringRatio;
};

class StruckModel {
 public:
  void startNote(StruckKind kind, const Strike& strike, float sampleRate);
  // Fills the cleared `output`. `increment` is in cycles per frame.
  void renderBlock(float increment, float* output);

 private:
  void addPianoModes(const Strike& strike, float sampleRate);
  void addBarModes(const Strike& strike, float sampleRate);
  void applyPickup(float increment, float* samples);

  ModeBank modes_;
  StruckKind kind_ = StruckKind::piano;
  // The electric piano's tine, in widths of its pickup's field.
  float pickupOffset_ = 0;
  float tineSwing_ = 0;
  float previousFlux_ = 0;
};

}  // namespace tactus
