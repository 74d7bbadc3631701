// Builds band-limited cycles by adding harmonics.
#include "dsp/Wavetable.h"

namespace tactus {
namespace {

// Half an octave apart, so the highest harmonic played is always above 0.7 of Nyquist or the last one there
// is.
constexpr int kCycleHarmonicCounts[] = {1,  2,  3,  4,  6,   8,   11,  16,  23,
                                        32, 45, 64, 91, 128, 181, 256, 362, Wavetable::kHarmonicCount};
constexpr int kCycleCount = sizeof kCycleHarmonicCounts / sizeof(int);
// The first sample is repeated at the end for interpolation.
constexpr size_t kCycleStride = Wavetable::kLength + 1;

Wavetable createBasicWavetable(float (*getAmplitude)(int harmonic)) {
  float amplitudes[Wavetable::kHarmonicCount];
  for (int index = 0; index < Wavetable::kHarmonicCount; ++index) amplitudes[index] = getAmplitude(index + 1);
  return Wavetable(amplitudes);
}

}  // namespace

Wavetable::Wavetable(const float* amplitudes) : cycles_(kCycleCount * kCycleStride) {
  float sine[kLength];
  for (int index = 0; index < kLength; ++index)
    sine[index] = std::sin(kTurnRadians * static_cast<float>(index) / kLength);
  // A sum of sines is odd, so half a cycle determines the rest.
  float halfCycle[kLength / 2] = {};
  float* cycle = cycles_.data();
  int harmonic = 1;
  for (const int harmonicCount : kCycleHarmonicCounts) {
    for (; harmonic <= harmonicCount; ++harmonic) {
      const float amplitude = amplitudes[harmonic - 1];
      if (flushToZero(amplitude) == 0) continue;
      for (int index = 0; index < kLength / 2; ++index)
        halfCycle[index] += amplitude * sine[(index * harmonic) & (kLength - 1)];
    }
    for (int index = 0; index < kLength / 2; ++index) {
      cycle[index] = halfCycle[index];
      cycle[kLength - index] = -halfCycle[index];
    }
    cycle += kCycleStride;
  }
}

const float* Wavetable::selectCycle(float increment) const {
  const int allowedCount = static_cast<int>(minFloat(0.5f / increment, kHarmonicCount));
  // The highest bit of the squared count is the count in half octaves, which is the index or just above it.
  int index = 31 - __builtin_clz(static_cast<uint32_t>(allowedCount * allowedCount) | 2);
  index = index < kCycleCount ? index : kCycleCount - 1;
  while (index > 0 && kCycleHarmonicCounts[index] > allowedCount) --index;
  return cycles_.data() + static_cast<size_t>(index) * kCycleStride;
}

const Wavetable& getTriangleWavetable() {
  static const Wavetable table = createBasicWavetable([](int harmonic) {
    constexpr float kSigns[] = {0, 1, 0, -1};
    return kSigns[harmonic % 4] * 8 /
           (kHalfTurnRadians * kHalfTurnRadians * static_cast<float>(harmonic * harmonic));
  });
  return table;
}

const Wavetable& getSineWavetable() {
  static const Wavetable table =
      createBasicWavetable([](int harmonic) { return harmonic == 1 ? 1.0f : 0.0f; });
  return table;
}

}  // namespace tactus
