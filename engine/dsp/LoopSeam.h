// Removes the click of a loop whose ends do not meet, by bending its last frames toward its first.
// The start stays untouched, so a loop keeps its attack, and a seamless loop is all but unchanged.
#pragma once

#include <algorithm>
#include <cstdint>

namespace tactus {

constexpr int64_t kLoopSeamFrames = 96;

// How far the loop's first sample is from where its last two samples were heading.
inline float measureLoopJump(float first, float last, float beforeLast) {
  return first - (last + std::clamp(last - beforeLast, -0.05f, 0.05f));
}

// The share of the jump to add to the frame that is `framesToEnd` (1 or more) before the loop's end.
inline float getLoopSeamWeight(int64_t framesToEnd, int64_t loopFrameCount) {
  const int64_t seamFrames = std::min(kLoopSeamFrames, loopFrameCount);
  return std::max(0.0f, 1 - static_cast<float>(framesToEnd) / static_cast<float>(seamFrames));
}

}  // namespace tactus
