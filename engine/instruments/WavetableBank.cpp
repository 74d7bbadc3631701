// The spectrum of each wavetable family, as a function of harmonic number and position.
#include "instruments/WavetableBank.h"

namespace tactus {
namespace {

constexpr int kWavetableFamilyCount = 8;
constexpr float kSawRms = 0.577f;
// The vowel tables have their formants in the right place at this pitch.
constexpr float kVowelFundamentalHz = 196;

float getResonancePeak(float distance, float width) {
  return 1 / (1 + distance * distance / (width * width));
}

// Sine, triangle, saw, square and two ever narrower pulses.
float getClassicAmplitude(int harmonic, int frameIndex) {
  const auto number = static_cast<float>(harmonic);
  const float oddness = harmonic % 2 == 1 ? 1 : 0;
  switch (frameIndex) {
    case 0: return harmonic == 1 ? 1 : 0;
    case 1: return oddness / (number * number);
    case 2: return 1 / number;
    case 3: return oddness / number;
    default: return std::fabs(getSine(number * (frameIndex == 4 ? 0.125f : 0.05f))) / number;
  }
}

// Each frame is a registration of six drawbars and two mixtures.
float getOrganAmplitude(int harmonic, int frameIndex) {
  constexpr int kHarmonics[] = {1, 2, 3, 4, 6, 8, 12, 16};
  constexpr float kDrawbars[WavetableBank::kFrameCount][8] = {
      {8, 3, 0, 1, 0, 0, 0, 0}, {8, 7, 8, 0, 0, 0, 0, 0}, {8, 8, 6, 5, 0, 2, 0, 0},
      {8, 2, 6, 0, 0, 5, 0, 3}, {8, 8, 6, 7, 5, 6, 2, 1}, {7, 7, 6, 7, 6, 7, 5, 5}};
  for (int index = 0; index < 8; ++index) {
    if (kHarmonics[index] == harmonic) return kDrawbars[frameIndex][index];
  }
  return 0;
}

float getVowelAmplitude(float number, float position) {
  const Float4 distancesHz = getVowelFormantsHz(position) - number * kVowelFundamentalHz;
  const float formants = getResonancePeak(distancesHz[0], 120) +
                         0.6f * getResonancePeak(distancesHz[1], 140) +
                         0.25f * getResonancePeak(distancesHz[2], 220);
  return formants + 0.4f / (number * number);
}

// A saw at `ratio` times the pitch that restarts on every cycle has its energy around multiples of `ratio`.
float getSyncAmplitude(float number, float position) {
  const float ratio = mixLinear(1.4f, 7.6f, position);
  const float multiple = maxFloat(1, std::floor(number / ratio + 0.5f));
  return getResonancePeak(number - multiple * ratio, 0.55f) / multiple + 0.4f / number;
}

// Sparse partials at the square numbers and the octaves, as in struck glass.
float getGlassAmplitude(int harmonic, float position) {
  const auto number = static_cast<float>(harmonic);
  const int root = static_cast<int>(std::sqrt(number));
  const bool isPresent = root * root == harmonic || harmonic == 2 || harmonic == 6 || harmonic == 12;
  return isPresent && harmonic <= 64 ? std::pow(number, mixLinear(-1.8f, -0.35f, position)) : 0;
}

float getFamilyAmplitude(WavetableFamily family, int harmonic, int frameIndex) {
  const auto number = static_cast<float>(harmonic);
  const float position = static_cast<float>(frameIndex) / (WavetableBank::kFrameCount - 1);
  switch (family) {
    case WavetableFamily::classic: return getClassicAmplitude(harmonic, frameIndex);
    case WavetableFamily::organ: return getOrganAmplitude(harmonic, frameIndex);
    case WavetableFamily::vowels: return getVowelAmplitude(number, position);
    case WavetableFamily::sync: return getSyncAmplitude(number, position);
    case WavetableFamily::glass: return getGlassAmplitude(harmonic, position);
    case WavetableFamily::resonant: {
      const float peak = std::exp2(1 + 3.5f * position);
      return (getResonancePeak(number, peak) + 5 * getResonancePeak(number - peak, 0.18f * peak)) / number;
    }
    case WavetableFamily::digital: {
      // A comb whose teeth crowd together toward the treble.
      const float comb = getSine(0.25f + (number - 1) * (number - 1) * mixLinear(0.013f, 0.094f, position));
      return comb * comb * comb * comb * std::pow(number, mixLinear(-1.2f, -0.7f, position)) *
             getResonancePeak(number, 90);
    }
    default:
      return (harmonic % 2 == 1 ? 1 : 0.7f * position * position) *
             getResonancePeak(number, mixLinear(4, 20, position)) / std::sqrt(number);
  }
}

}  // namespace

Float4 getVowelFormantsHz(float position) {
  constexpr Float4 kVowels[] = {
      {325, 700, 2530}, {450, 800, 2830}, {760, 1150, 2750}, {420, 1750, 2600}, {290, 2200, 2950}};
  const float scaled = clampFloat(position, 0, 1) * 4;
  const int index = static_cast<int>(minFloat(scaled, 3));
  return kVowels[index] + (kVowels[index + 1] - kVowels[index]) * (scaled - static_cast<float>(index));
}

const WavetableBank& WavetableBank::getInstance() {
  static const WavetableBank bank;
  return bank;
}

WavetableBank::WavetableBank() {
  for (int index = 0; index < kWavetableFamilyCount * kFrameCount; ++index) {
    float amplitudes[Wavetable::kHarmonicCount];
    float power = 0;
    for (int harmonic = 1; harmonic <= Wavetable::kHarmonicCount; ++harmonic) {
      const float amplitude = getFamilyAmplitude(static_cast<WavetableFamily>(index / kFrameCount), harmonic,
                                                 index % kFrameCount);
      // Signs that follow the square of the harmonic number spread the energy over the cycle and lower the
      // peak.
      amplitudes[harmonic - 1] =
          (harmonic * harmonic / 16) % 2 == 0 || index < kFrameCount ? amplitude : -amplitude;
      power += amplitude * amplitude / 2;
    }
    for (float& amplitude : amplitudes) amplitude *= kSawRms / std::sqrt(power);
    frames_.emplace_back(amplitudes);
  }
}

}  // namespace tactus
