// The correction is the difference between a band-limited step and an ideal one.
#include "dsp/SawOscillator.h"

namespace tactus {
namespace {

// In cycles per frame. With this window, everything above Nyquist is at least 80 dB down.
constexpr double kStepCutoff = 0.42;
constexpr double kStepKaiserBeta = 8.2;
// A fast sweep of the pulse width can stop or reverse a very low saw, whose edges then go uncorrected.
constexpr uint32_t kSmallestSawIncrement = 1u << 10;

// The modified Bessel function I0.
double getStepBessel(double x) {
  double sum = 1;
  double term = 1;
  for (int order = 1; order < 24; ++order) {
    term *= x * x / (4.0 * order * order);
    sum += term;
  }
  return sum;
}

// A Kaiser-windowed sinc. `time` is in frames and is never 0.
double getStepSlope(double time, double reach) {
  return std::sin(kTurnRadians * kStepCutoff * time) / time *
         getStepBessel(kStepKaiserBeta * std::sqrt(1 - time * time / (reach * reach)));
}

// From 1 down to -1 over a cycle. A signed 32-bit counter wraps at the saw's edge by itself.
void addFallingRamp(uint32_t phase, uint32_t increment, float startGain, float endGain, float* output) {
  constexpr float kCounterScale = 0x1p-31f;
  Unsigned4 counters = 0x7fffffffu - phase - increment * Unsigned4{0, 1, 2, 3};
  const auto addFrames = [&](int frame, Float4 gains) {
    store4(output + frame, load4(output + frame) + convertToFloat4((Int4)counters) * gains);
    counters -= increment * kLaneCount;
  };
  if (startGain == endGain) {
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
      addFrames(frame, broadcast4(endGain * kCounterScale));
    return;
  }
  Ramp4 gains(startGain * kCounterScale, endGain * kCounterScale, kBlockFrames);
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) addFrames(frame, gains.getNextValues());
}

}  // namespace

const SawOscillator& SawOscillator::getInstance() {
  static const SawOscillator oscillator;
  return oscillator;
}

SawOscillator::SawOscillator() {
  constexpr int kPointCount = 2 * kReachFrames * kFractionCount;
  std::vector<double> step(kPointCount + 1);
  for (size_t point = 0; point < kPointCount; ++point) {
    step[point + 1] =
        step[point] +
        getStepSlope((static_cast<double>(point) + 0.5) / kFractionCount - kReachFrames, kReachFrames);
  }
  for (int fraction = 0; fraction <= kFractionCount; ++fraction) {
    for (int frame = -kReachFrames; frame < kReachFrames; ++frame) {
      const int point = (frame + kReachFrames) * kFractionCount + fraction;
      // The saw's edge is 2 high.
      corrections_[fraction][kRowCentre + frame] =
          static_cast<float>(2 * (step[static_cast<size_t>(point)] / step.back() - (frame >= 0 ? 1 : 0)));
    }
  }
}

void SawOscillator::addCorrection(int edgeFrame, float fraction, float gain, float* output) const {
  const float position = fraction * kFractionCount;
  const int row = static_cast<int>(minFloat(position, kFractionCount - 1));
  const float nextGain = gain * (position - static_cast<float>(row));
  const int startFrame = edgeFrame > kReachFrames ? (edgeFrame - kReachFrames) / kLaneCount * kLaneCount : 0;
  const int endFrame = edgeFrame + kReachFrames < kBlockFrames ? edgeFrame + kReachFrames : kBlockFrames;
  for (int frame = startFrame; frame < endFrame; frame += kLaneCount) {
    const int column = kRowCentre + frame - edgeFrame;
    store4(output + frame, load4(output + frame) + load4(corrections_[row] + column) * (gain - nextGain) +
                               load4(corrections_[row + 1] + column) * nextGain);
  }
}

void SawOscillator::addCycles(uint32_t phase, uint32_t increment, float startGain, float endGain,
                              float* output) const {
  addFallingRamp(phase, increment, startGain, endGain, output);
  if (static_cast<int32_t>(increment) < static_cast<int32_t>(kSmallestSawIncrement)) return;

  // Edges just outside the block reach into it. The phase tells where they are, so no state is needed.
  int edgeFrame = -kReachFrames;
  uint32_t edgePhase = phase - increment * kReachFrames;
  // A multiplication tells whether another edge is in reach, which saves most blocks a division.
  while (~edgePhase <
         uint64_t{increment} * static_cast<uint32_t>(kBlockFrames + kReachFrames - 1 - edgeFrame)) {
    const uint32_t frameCount = ~edgePhase / increment + 1;
    edgeFrame += static_cast<int>(frameCount);
    edgePhase += frameCount * increment;
    const float gain = mixLinear(startGain, endGain, static_cast<float>(edgeFrame) / kBlockFrames);
    addCorrection(edgeFrame, static_cast<float>(edgePhase) / static_cast<float>(increment), gain, output);
  }
}

}  // namespace tactus
