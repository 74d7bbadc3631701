// Four-lane vectors. The compiler lowers them to NEON, SSE or WebAssembly SIMD.
#pragma once

#include <cstdint>

namespace tactus {

using Float4 = float __attribute__((vector_size(16)));
using Int4 = int32_t __attribute__((vector_size(16)));
using Unsigned4 = uint32_t __attribute__((vector_size(16)));

constexpr int kLaneCount = 4;

inline Float4 broadcast4(float value) { return Float4{value, value, value, value}; }

// `source` needs no alignment.
inline Float4 load4(const float* source) {
  Float4 vector;
  __builtin_memcpy(&vector, source, sizeof vector);
  return vector;
}

inline void store4(float* destination, Float4 vector) {
  __builtin_memcpy(destination, &vector, sizeof vector);
}

inline Float4 min4(Float4 a, Float4 b) { return a < b ? a : b; }
inline Float4 max4(Float4 a, Float4 b) { return a > b ? a : b; }
inline Float4 abs4(Float4 vector) { return (Float4)((Int4)vector & 0x7fffffff); }
inline Float4 convertToFloat4(Int4 vector) { return __builtin_convertvector(vector, Float4); }
// Truncates toward zero.
inline Int4 convertToInt4(Float4 vector) { return __builtin_convertvector(vector, Int4); }

inline float sumLanes(Float4 vector) { return (vector[0] + vector[1]) + (vector[2] + vector[3]); }

inline float getMaximumLane(Float4 vector) {
  const Float4 pairs = max4(vector, __builtin_shufflevector(vector, vector, 2, 3, 0, 1));
  return pairs[0] > pairs[1] ? pairs[0] : pairs[1];
}

inline float getDotProduct(const float* first, const float* second, int count) {
  Float4 sums = {};
  int index = 0;
  for (; index + kLaneCount <= count; index += kLaneCount)
    sums += load4(first + index) * load4(second + index);
  float sum = sumLanes(sums);
  for (; index < count; ++index) sum += first[index] * second[index];
  return sum;
}

// Returns {sumLanes(a), sumLanes(b), sumLanes(c), sumLanes(d)} with three additions.
inline Float4 sumLanesOfEach(Float4 a, Float4 b, Float4 c, Float4 d) {
  const Float4 ab = __builtin_shufflevector(a, b, 0, 4, 1, 5) + __builtin_shufflevector(a, b, 2, 6, 3, 7);
  const Float4 cd = __builtin_shufflevector(c, d, 0, 4, 1, 5) + __builtin_shufflevector(c, d, 2, 6, 3, 7);
  return __builtin_shufflevector(ab, cd, 0, 1, 4, 5) + __builtin_shufflevector(ab, cd, 2, 3, 6, 7);
}

// Values that move linearly from `start` toward `end` over `frameCount` frames, four frames at a time.
class Ramp4 {
 public:
  Ramp4(float start, float end, int frameCount) {
    const float increment = (end - start) / static_cast<float>(frameCount);
    values_ = start + increment * Float4{1, 2, 3, 4};
    increments_ = broadcast4(increment * kLaneCount);
  }

  Float4 getNextValues() {
    const Float4 current = values_;
    values_ += increments_;
    return current;
  }

 private:
  Float4 values_;
  Float4 increments_;
};

}  // namespace tactus
