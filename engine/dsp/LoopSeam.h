// Removes the click of a loop whose ends do not meet, by bending its last frames toward its first.
// The start stays untouched, so a loop keeps its attack, and a seamless loop is all but unchanged.
#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

namespace tactus {

constexpr int64_t kLoopSeamFrames = 96;

// The part of the step from the loop's last sample to its first that the signal's own slope does not explain.
inline float measureLoopJump(float first, float last, float beforeLast) {
  const float naturalStep = 1.5f * std::abs(last - beforeLast);
  return first - last - std::clamp(first - last, -naturalStep, naturalStep);
}

// The share of the jump to add to the frame that is `framesToEnd` (1 or more) before the loop's end.
inline float getLoopSeamWeight(int64_t framesToEnd, int64_t loopFrameCount) {
  const int64_t seamFrames = std::min(kLoopSeamFrames, loopFrameCount);
  return std::max(0.0f, 1 - static_cast<float>(framesToEnd) / static_cast<float>(seamFrames));
}

}  // namespace tactus
