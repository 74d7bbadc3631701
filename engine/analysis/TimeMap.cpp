#include "analysis/TimeMap.h"

#include <algorithm>
#include <cmath>

namespace tactus {

TimeMap::TimeMap(const std::vector<int64_t>& attackFrames, int64_t inputFrameCount, double ratio,
                 double lockFrames) {
  // Two locked sides leave at least a tenth of the gap between their anchors to stretch.
  constexpr double kLargestGapShare = 0.45;
  const auto addAnchor = [&](int64_t frame) {
    const auto inputFrame = static_cast<double>(frame);
    const double lock = std::min(
        lockFrames, kLargestGapShare * (inputFrame - anchors_.back().inputFrame) * std::min(ratio, 1.0));
    anchors_.back().lockAfter = lock;
    anchors_.push_back({inputFrame, inputFrame * ratio, lock, INFINITY});
  };
  anchors_.push_back({0, 0, INFINITY, INFINITY});
  for (const int64_t frame : attackFrames) {
    if (frame > 0 && frame < inputFrameCount) addAnchor(frame);
  }
  addAnchor(inputFrameCount);
}

MappedPosition TimeMap::mapFrame(int64_t outputFrame) const {
  const auto frame = static_cast<double>(outputFrame);
  const auto next = std::partition_point(anchors_.begin(), anchors_.end(), [frame](const Anchor& anchor) {
    return anchor.outputFrame + anchor.lockAfter < frame;
  });
  if (frame >= next->outputFrame - next->lockBefore) {
    const int64_t inputFrame = outputFrame + std::llround(next->inputFrame - next->outputFrame);
    return {inputFrame, next + 1 == anchors_.end() ? -1 : static_cast<int64_t>(next->inputFrame)};
  }
  const Anchor& previous = *(next - 1);
  const double outputStart = previous.outputFrame + previous.lockAfter;
  const double share = (frame - outputStart) / (next->outputFrame - next->lockBefore - outputStart);
  return {std::llround(std::lerp(previous.inputFrame + previous.lockAfter,
                                 next->inputFrame - next->lockBefore, share)),
          -1};
}

}  // namespace tactus
