// The two-pole filter behind the equalizer, the filter effect and the synths: a trapezoidal state variable
// filter, which stays stable and quiet while its coefficients move.
#pragma once

#include "dsp/AudioBlock.h"
#include "dsp/FastMath.h"

namespace tactus {

// The default passes its input unchanged.
struct SvfCoefficients {
  // tan(pi * cutoff), with the cutoff in cycles per frame.
  float warpedCutoff = 1;
  // 1 / Q.
  float damping = 1;
  float inputGain = 1;
  float bandGain = 0;
  float lowGain = 0;

  bool isNeutral() const { return inputGain == 1 && bandGain == 0 && lowGain == 0; }

  // `ratio` 1 gives exactly `target`.
  void moveToward(const SvfCoefficients& target, float ratio) {
    warpedCutoff = mixByRatio(target.warpedCutoff, warpedCutoff, 1 - ratio);
    damping = mixLinear(target.damping, damping, 1 - ratio);
    inputGain = mixLinear(target.inputGain, inputGain, 1 - ratio);
    bandGain = mixLinear(target.bandGain, bandGain, 1 - ratio);
    lowGain = mixLinear(target.lowGain, lowGain, 1 - ratio);
  }
};

struct SvfState {
  float band = 0;
  float low = 0;
};

// `cutoff` is in cycles per frame and is limited to just below Nyquist. A Pade approximant of tan.
inline float warpCutoff(float cutoff) {
  const float x = kHalfTurnRadians * clampFloat(cutoff, 1e-4f, 0.48f);
  const float square = x * x;
  return x * (945 + square * (square - 105)) / (945 + square * (15 * square - 420));
}

inline SvfCoefficients designLowPass(float cutoff, float q) { return {warpCutoff(cutoff), 1 / q, 0, 0, 1}; }
inline SvfCoefficients designHighPass(float cutoff, float q) {
  return {warpCutoff(cutoff), 1 / q, 1, -1 / q, -1};
}

inline SvfCoefficients designBell(float cutoff, float q, float gainDb) {
  const float root = convertDbToAmplitude(gainDb / 2);
  return {warpCutoff(cutoff), 1 / (q * root), 1, (root * root - 1) / (q * root), 0};
}

enum class FilterMode { lowPass12, lowPass24, bandPass, highPass, notch };

// The resonant stage of a musical filter, for the caller to set warpedCutoff on. `resonance` 0-1 is Q 0.5-16;
// above Q 2 the level is turned down.
SvfCoefficients designResonantStage(FilterMode mode, float resonance);

// The stage that follows it in the lowPass24 mode.
constexpr float kSecondStageQ = 0.70710678f;

// Four filters, one a lane, in the form with the shortest chain of dependent operations.
struct SvfKernel4 {
  Float4 bandDecay;
  Float4 coupling;
  Float4 lowCoupling;
  Float4 inputGain;
  Float4 halfBandGain;
  Float4 halfLowGain;

  static SvfKernel4 create(const SvfCoefficients& a, const SvfCoefficients& b, const SvfCoefficients& c,
                           const SvfCoefficients& d) {
    const Float4 cutoffs = {a.warpedCutoff, b.warpedCutoff, c.warpedCutoff, d.warpedCutoff};
    const Float4 scale =
        2.0f / (1.0f + cutoffs * (cutoffs + Float4{a.damping, b.damping, c.damping, d.damping}));
    return {scale - 1.0f,
            scale * cutoffs,
            scale * cutoffs * cutoffs,
            Float4{a.inputGain, b.inputGain, c.inputGain, d.inputGain},
            0.5f * Float4{a.bandGain, b.bandGain, c.bandGain, d.bandGain},
            0.5f * Float4{a.lowGain, b.lowGain, c.lowGain, d.lowGain}};
  }

  static SvfKernel4 create(const SvfCoefficients& all) { return create(all, all, all, all); }

  Float4 filterFrame(Float4 input, Float4& band, Float4& low) const {
    const Float4 difference = input - low;
    const Float4 nextBand = bandDecay * band + coupling * difference;
    const Float4 nextLow = (low + coupling * band) + lowCoupling * difference;
    const Float4 output =
        inputGain * input + halfBandGain * (band + nextBand) + halfLowGain * (low + nextLow);
    band = nextBand;
    low = nextLow;
    return output;
  }
};

// One block of one signal, filtered in place while the coefficients move from `start` to `end`.
struct SvfJob {
  float* samples;
  SvfState* state;
  SvfCoefficients start;
  SvfCoefficients end;
};

// Runs four jobs at a time, so no job may depend on another.
void runSvfJobs(const SvfJob* jobs, int jobCount);

// Filters each channel of `block`; `states` has two elements.
void filterChannels(AudioBlock& block, SvfState* states, const SvfCoefficients& start,
                    const SvfCoefficients& end);

}  // namespace tactus
