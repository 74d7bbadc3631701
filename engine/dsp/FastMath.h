// Approximations for inner loops, where a libm call per sample would cost more than the rest of the work.
#pragma once

#include <cmath>

#include "dsp/Simd.h"

namespace tactus {

constexpr float kHalfTurnRadians = 3.14159265f;
constexpr float kTurnRadians = 2 * kHalfTurnRadians;
constexpr float kDbPerOctave = 6.0205999f;
// -180 dBFS. Smaller values become 0, so that tails end and never turn subnormal.
constexpr float kFlushThreshold = 1e-9f;

inline float clampFloat(float value, float minimum, float maximum) {
  return value < minimum ? minimum : (value > maximum ? maximum : value);
}
inline float minFloat(float a, float b) { return a < b ? a : b; }
inline float maxFloat(float a, float b) { return a > b ? a : b; }
inline float mixLinear(float start, float end, float ratio) { return start + (end - start) * ratio; }
inline float mixByRatio(float start, float end, float ratio) {
  return start == end ? start : start * std::pow(end / start, ratio);
}
inline float getFraction(float value) { return value - std::floor(value); }
inline float convertDbToAmplitude(float levelDb) { return std::exp2(levelDb / kDbPerOctave); }
inline float convertSemitonesToRatio(float semitones) { return std::exp2(semitones * (1.0f / 12)); }

// The gain per step of something that falls by 60 dB in `stepCount` steps.
inline float getDecayFactor(float stepCount) { return convertDbToAmplitude(-60 / stepCount); }

inline float flushToZero(float value) { return std::fabs(value) < kFlushThreshold ? 0 : value; }
inline Float4 flushToZero4(Float4 values) {
  return (Float4)((Int4)values & ~(abs4(values) < kFlushThreshold));
}

inline Float4 clamp4(Float4 values, float limit) {
  return min4(max4(values, broadcast4(-limit)), broadcast4(limit));
}

// For magnitudes below 2 ** 22: the sum has no bits left for a fraction.
inline Float4 round4(Float4 values) {
  constexpr float kRoundingOffset = 12582912.0f;
  return (values + kRoundingOffset) - kRoundingOffset;
}

// 2 ** exponents for exponents from -126 to 126. Exact at integers; relative error below 4e-6.
inline Float4 exponentiate4(Float4 exponents) {
  const Float4 whole = round4(exponents);
  const Float4 x = exponents - whole;
  const Float4 power =
      1.0f + x * (0.69314718f + x * (0.24022650f + x * (0.05550411f + x * (0.00967077f + x * 0.00133336f))));
  return (Float4)((Int4)power + convertToInt4(whole) * (1 << 23));
}

// log2 of non-negative `values`, within 3e-4. Zero gives -127.
inline Float4 getLogarithm4(Float4 values) {
  const Float4 exponents = convertToFloat4(((Int4)values >> 23) - 127);
  const Float4 x = (Float4)(((Int4)values & 0x007fffff) | 0x3f800000) - 1.0f;
  return exponents + x * (1.4385482f + x * (-0.6780915f + x * (0.3236504f - x * 0.0842971f)));
}

// sin(2 pi turns), within 1e-5.
inline Float4 getSine4(Float4 turns) {
  const Float4 x = turns - round4(turns);
  const Float4 square = x * x;
  return x * (0.25f - square) *
         (25.132366f + square * (-64.787454f + square * (66.094779f - square * 32.026798f)));
}

inline float getSine(float turns) { return getSine4(broadcast4(turns))[0]; }

// Close to tanh; reaches 1 with zero slope at 3.
inline Float4 saturate4(Float4 values) {
  const Float4 x = clamp4(values, 3);
  return x * (27.0f + x * x) / (27.0f + 9.0f * x * x);
}

inline float saturateSample(float value) { return saturate4(broadcast4(value))[0]; }

// Swaps rows and columns.
inline void transposeRows(Float4 (&rows)[kLaneCount]) {
  const Float4 low01 = __builtin_shufflevector(rows[0], rows[1], 0, 4, 1, 5);
  const Float4 high01 = __builtin_shufflevector(rows[0], rows[1], 2, 6, 3, 7);
  const Float4 low23 = __builtin_shufflevector(rows[2], rows[3], 0, 4, 1, 5);
  const Float4 high23 = __builtin_shufflevector(rows[2], rows[3], 2, 6, 3, 7);
  rows[0] = __builtin_shufflevector(low01, low23, 0, 1, 4, 5);
  rows[1] = __builtin_shufflevector(low01, low23, 2, 3, 6, 7);
  rows[2] = __builtin_shufflevector(high01, high23, 0, 1, 4, 5);
  rows[3] = __builtin_shufflevector(high01, high23, 2, 3, 6, 7);
}

}  // namespace tactus
