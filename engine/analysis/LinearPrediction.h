// Linear prediction. Its error is small while a sound only rings on, and rises when a new one starts.
#pragma once

#include <array>

#include "dsp/Simd.h"

namespace tactus {

// Weight `lag` is for the sample `lag` frames earlier. The default changes nothing.
template <int Order>
struct PredictionErrorFilter {
  std::array<float, Order + 1> weights = {1};
};

// The Levinson-Durbin recursion. `windowed` holds `frameCount` samples that fade in and out. For silence, the
// filter changes nothing.
template <int Order>
PredictionErrorFilter<Order> fitPredictionErrorFilter(const float* windowed, int frameCount) {
  // White noise at -50 dB, which keeps the recursion stable for a pure tone.
  constexpr double kNoiseShare = 1e-5;
  double correlations[Order + 1];
  for (int lag = 0; lag <= Order; ++lag)
    correlations[lag] = getDotProduct(windowed + lag, windowed, frameCount - lag);

  PredictionErrorFilter<Order> filter;
  double errorEnergy = correlations[0] * (1 + kNoiseShare);
  for (int order = 1; order <= Order && errorEnergy > 0; ++order) {
    double residualCorrelation = 0;
    for (int lag = 0; lag < order; ++lag)
      residualCorrelation += filter.weights[lag] * correlations[order - lag];
    const double reflection = -residualCorrelation / errorEnergy;
    const auto previous = filter.weights;
    for (int lag = 1; lag <= order; ++lag)
      filter.weights[lag] += static_cast<float>(reflection * previous[order - lag]);
    errorEnergy *= 1 - reflection * reflection;
  }
  return filter;
}

// The errors at four consecutive frames. Reads the `Order` samples before `samples`.
template <int Order>
Float4 getPredictionErrors(const PredictionErrorFilter<Order>& filter, const float* samples) {
  Float4 errors = {};
  for (int lag = 0; lag <= Order; ++lag) errors += filter.weights[lag] * load4(samples - lag);
  return errors;
}

}  // namespace tactus
