// Reads samples at fractional positions with a windowed sinc.
#pragma once

#include <cstdint>

namespace tactus {

// A frame position with 32 fractional bits.
using FixedFrames = uint64_t;
constexpr int kFractionBits = 32;
constexpr double kFixedFrameScale = 4294967296.0;

// Frames that the longest kernel reads on each side of a position.
constexpr int kInterpolatorMarginFrames = 8;

enum class InterpolationQuality {
  // 8 taps: errors stay below -60 dB up to 10 kHz at 44.1 kHz. For the many voices of the sampler.
  voice,
  // 16 taps: below -70 dB up to 14 kHz. For clips, which may be whole mixes.
  clip,
};

// Call off the audio thread before the first interpolateFrames.
void prepareInterpolator();

// Writes source[position + i * increment] for each i. A whole position with an increment of 1 copies exactly.
void interpolateFrames(InterpolationQuality quality, const float* source, FixedFrames position,
                       FixedFrames increment, int frameCount, float* destination);

}  // namespace tactus
