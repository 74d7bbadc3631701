#include "dsp/Interpolator.h"

#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"

namespace tactus {
namespace {

constexpr int kSincPhaseBits = 6;
constexpr int kSincPhaseCount = 1 << kSincPhaseBits;
// A window slightly wider than the kernel gives its outer taps more weight, which lowers the error by 3 to 6
// dB.
constexpr double kWindowOverhangFrames = 0.25;

double computeBesselI0(double x) {
  double sum = 1;
  double term = 1;
  for (int order = 1; order < 32; ++order) {
    term *= x * x / (4.0 * order * order);
    sum += term;
  }
  return sum;
}

// Kaiser-windowed sinc taps at kSincPhaseCount fractions, with the slope to the next fraction.
template <int TapCount>
class SincTable {
 public:
  explicit SincTable(double kaiserBeta) {
    for (int phase = 0; phase < kSincPhaseCount; ++phase) {
      computeTaps(static_cast<double>(phase) / kSincPhaseCount, kaiserBeta, phases_[phase].taps);
      computeTaps(static_cast<double>(phase + 1) / kSincPhaseCount, kaiserBeta, phases_[phase].slopes);
      for (int tap = 0; tap < TapCount; ++tap) phases_[phase].slopes[tap] -= phases_[phase].taps[tap];
    }
  }

  void interpolateFrames(const float* source, FixedFrames position, FixedFrames increment, int frameCount,
                         float* destination) const {
    int frame = 0;
    for (; frame + kLaneCount <= frameCount; frame += kLaneCount, position += kLaneCount * increment) {
      const Unsigned4 fractions =
          static_cast<uint32_t>(position) + Unsigned4{0, 1, 2, 3} * static_cast<uint32_t>(increment);
      const Float4 blends = convertToFloat4((Int4)(fractions & kBlendMask)) * kBlendScale;
      store4(
          destination + frame,
          sumLanesOfEach(
              multiplyTaps(source, position, __builtin_shufflevector(blends, blends, 0, 0, 0, 0)),
              multiplyTaps(source, position + increment, __builtin_shufflevector(blends, blends, 1, 1, 1, 1)),
              multiplyTaps(source, position + 2 * increment,
                           __builtin_shufflevector(blends, blends, 2, 2, 2, 2)),
              multiplyTaps(source, position + 3 * increment,
                           __builtin_shufflevector(blends, blends, 3, 3, 3, 3))));
    }
    for (; frame < frameCount; ++frame, position += increment) {
      const float blend = static_cast<float>(position & kBlendMask) * kBlendScale;
      destination[frame] = sumLanes(multiplyTaps(source, position, broadcast4(blend)));
    }
  }

 private:
  static constexpr int kBlendBits = kFractionBits - kSincPhaseBits;
  static constexpr uint32_t kBlendMask = (1u << kBlendBits) - 1;
  static constexpr float kBlendScale = 1.0f / (1u << kBlendBits);
  static constexpr int kLeadingTaps = TapCount / 2 - 1;

  struct Phase {
    alignas(16) float taps[TapCount];
    alignas(16) float slopes[TapCount];
  };

  static void computeTaps(double fraction, double kaiserBeta, float* taps) {
    double values[TapCount];
    double sum = 0;
    for (int tap = 0; tap < TapCount; ++tap) {
      const double distance = tap - kLeadingTaps - fraction;
      const double ratio = distance / (TapCount / 2.0 + kWindowOverhangFrames);
      const double sinc = distance == 0 ? 1 : std::sin(M_PI * distance) / (M_PI * distance);
      sum += values[tap] = sinc * computeBesselI0(kaiserBeta * std::sqrt(std::max(0.0, 1 - ratio * ratio)));
    }
    for (int tap = 0; tap < TapCount; ++tap)
      taps[tap] = std::abs(values[tap] / sum) < 1e-12 ? 0 : static_cast<float>(values[tap] / sum);
  }

  Float4 multiplyTaps(const float* source, FixedFrames position, Float4 blend) const {
    const Phase& phase = phases_[static_cast<uint32_t>(position) >> kBlendBits];
    const float* samples = source + (position >> kFractionBits) - kLeadingTaps;
    Float4 sum = load4(samples) * (load4(phase.taps) + blend * load4(phase.slopes));
    for (int tap = kLaneCount; tap < TapCount; tap += kLaneCount) {
      sum += load4(samples + tap) * (load4(phase.taps + tap) + blend * load4(phase.slopes + tap));
    }
    return sum;
  }

  Phase phases_[kSincPhaseCount];
};

struct SincTables {
  SincTable<8> voice{7.3};
  SincTable<2 * kInterpolatorMarginFrames> clip{9.5};
};

const SincTables& getSincTables() {
  static const SincTables kTables;
  return kTables;
}

}  // namespace

void prepareInterpolator() { getSincTables(); }

void interpolateFrames(InterpolationQuality quality, const float* source, FixedFrames position,
                       FixedFrames increment, int frameCount, float* destination) {
  if (increment == FixedFrames{1} << kFractionBits && static_cast<uint32_t>(position) == 0) {
    std::copy_n(source + (position >> kFractionBits), frameCount, destination);
  } else if (quality == InterpolationQuality::voice) {
    getSincTables().voice.interpolateFrames(source, position, increment, frameCount, destination);
  } else {
    getSincTables().clip.interpolateFrames(source, position, increment, frameCount, destination);
  }
}

}  // namespace tactus
