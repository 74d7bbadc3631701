// The modelled instruments that sound for as long as a bow or a breath drives them.
#pragma once

#include "dsp/NoiseSource.h"
#include "dsp/OnePoleFilter.h"
#include "instruments/Waveguide.h"

namespace tactus {

// Every value but `increment` (cycles per frame) is 0-1.
struct Playing {
  float increment;
  // Bow pressure, or the strength of the air jet.
  float force;
  // The bow's distance from the bridge, or the jet's offset from the edge.
  float character;
  float noiseLevel;
};

// Two waveguides meet at a bow that sticks and slips.
class BowedString {
 public:
  void allocateFrames(float sampleRate);
  void startNote(const Playing& playing);
  void renderBlock(const Playing& playing, NoiseSource& noise, float* output);

 private:
  Waveguide bridgeSide_;
  Waveguide nutSide_;
  OnePoleFilter dcBlocker_;
  float sampleRate_ = 48000;
  // The bow's distance from the bridge, as a share of the string.
  float position_ = 0;
  // In cycles, until the first one is complete.
  float startPhase_ = 0;
};

// An open tube, driven by an air jet that the tube's own wave deflects across an edge.
class Flute {
 public:
  void allocateFrames(float sampleRate);
  void startNote();
  void renderBlock(const Playing& playing, NoiseSource& noise, float* output);

 private:
  Waveguide bore_;
  OnePoleFilter dcBlocker_;
  float sampleRate_ = 48000;
  float jetBand_ = 0;
  float jetLow_ = 0;
  // The extra turbulence of the tongued attack, which decays from 1.
  float chiff_ = 0;
};

}  // namespace tactus
