// Linear prediction. Its error is small while a sound only rings on, and rises when a new one starts.
#pragma once

#include <array>

#include "dsp/Simd.h"

namespace tactus {

constexpr int kPredictionOrder = 8;

// Element `lag` weighs the sample `lag` frames earlier. Element 0 is 1.
using PredictionErrorFilter = std::array<float, kPredictionOrder + 1>;
constexpr PredictionErrorFilter kIdentityFilter = {1};

// `windowed` holds `frameCount` samples that fade in and out.
inline double measureAutocorrelation(const float* windowed, int frameCount, int lag) {
  Float4 sums = {};
  for (int frame = lag; frame + kLaneCount <= frameCount; frame += kLaneCount)
    sums += load4(windowed + frame) * load4(windowed + frame - lag);
  return sumLanes(sums);
}

// The Levinson-Durbin recursion. For silence, the filter changes nothing.
inline PredictionErrorFilter fitPredictionErrorFilter(const float* windowed, int frameCount) {
  // White noise at -50 dB, which keeps the recursion stable for a pure tone.
  constexpr double kNoiseShare = 1e-5;
  double correlations[kPredictionOrder + 1];
  for (int lag = 0; lag <= kPredictionOrder; ++lag)
    correlations[lag] = measureAutocorrelation(windowed, frameCount, lag);

  PredictionErrorFilter filter = kIdentityFilter;
  double errorEnergy = correlations[0] * (1 + kNoiseShare);
  for (int order = 1; order <= kPredictionOrder && errorEnergy > 0; ++order) {
    double residualCorrelation = 0;
    for (int lag = 0; lag < order; ++lag) residualCorrelation += filter[lag] * correlations[order - lag];
    const double reflection = -residualCorrelation / errorEnergy;
    const PredictionErrorFilter previous = filter;
    for (int lag = 1; lag <= order; ++lag)
      filter[lag] += static_cast<float>(reflection * previous[order - lag]);
    errorEnergy *= 1 - reflection * reflection;
  }
  return filter;
}

// The errors at four consecutive frames. Reads the kPredictionOrder samples before `samples`.
inline Float4 getPredictionErrors(const PredictionErrorFilter& filter, const float* samples) {
  Float4 errors = {};
  for (int lag = 0; lag <= kPredictionOrder; ++lag) errors += filter[lag] * load4(samples - lag);
  return errors;
}

}  // namespace tactus
