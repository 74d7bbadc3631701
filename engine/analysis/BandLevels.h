// The level of a spectrum in a few bands, for the features that Idea Rec learns from.
#pragma once

#include <algorithm>
#include <cmath>
#include <span>
#include <vector>

namespace tactus {

inline float convertPowerToLevelDb(float power) { return 10 * std::log10(power + 1e-12f); }

// Appends one level in dB for each pair of neighbouring edges. A band above the spectrum's top is silent.
inline void appendBandLevels(std::span<const float> powers, float binHz, std::span<const float> edgesHz,
                             std::vector<float>& values) {
  for (size_t band = 0; band + 1 < edgesHz.size(); ++band) {
    const auto firstBin = static_cast<size_t>(std::lround(edgesHz[band] / binHz));
    const size_t endBin = std::min(
        powers.size(), std::max(firstBin + 1, static_cast<size_t>(std::lround(edgesHz[band + 1] / binHz))));
    float power = 0;
    for (size_t bin = firstBin; bin < endBin; ++bin) power += powers[bin];
    values.push_back(convertPowerToLevelDb(power));
  }
}

}  // namespace tactus
