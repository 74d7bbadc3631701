#include "analysis/TimeMap.h"

#include <algorithm>
#include <cmath>

namespace tactus {

TimeMap::TimeMap(const std::vector<StretchAttack>& attacks, int64_t inputFrameCount, double ratio,
                 double lockFrames) {
  // Two locked sides leave at least a tenth of the gap between their anchors to stretch.
  constexpr double kLargestGapShare = 0.45;
  const auto addAnchor = [&](int64_t frame, int64_t attackFrame) {
    Anchor& previous = anchors_.back();
    const auto inputFrame = static_cast<double>(frame);
    const double longestLock = kLargestGapShare * (inputFrame - previous.inputFrame) * std::min(ratio, 1.0);
    const double leadFrames = static_cast<double>(previous.attackFrame) - previous.inputFrame;
    previous.lockAfter = std::min(leadFrames + lockFrames, longestLock);
    anchors_.push_back(
        {inputFrame, inputFrame * ratio, std::min(lockFrames, longestLock), INFINITY, attackFrame});
  };
  anchors_.push_back({0, 0, INFINITY, INFINITY, 0});
  for (const auto [frame, anchorFrame] : attacks) {
    if (anchorFrame == 0)
      anchors_.front().attackFrame = frame;
    else if (static_cast<double>(anchorFrame) > anchors_.back().inputFrame && anchorFrame < inputFrameCount)
      addAnchor(anchorFrame, frame);
  }
  addAnchor(inputFrameCount, -1);
}

MappedPosition TimeMap::mapFrame(int64_t outputFrame) const {
  const auto frame = static_cast<double>(outputFrame);
  const auto next = std::partition_point(anchors_.begin(), anchors_.end(), [frame](const Anchor& anchor) {
    return anchor.outputFrame + anchor.lockAfter < frame;
  });
  if (frame >= next->outputFrame - next->lockBefore) {
    const int64_t inputFrame = outputFrame + std::llround(next->inputFrame - next->outputFrame);
    return {inputFrame, next->attackFrame};
  }
  const Anchor& previous = *(next - 1);
  const double outputStart = previous.outputFrame + previous.lockAfter;
  const double share = (frame - outputStart) / (next->outputFrame - next->lockBefore - outputStart);
  return {std::llround(std::lerp(previous.inputFrame + previous.lockAfter,
                                 next->inputFrame - next->lockBefore, share)),
          -1};
}

}  // namespace tactus
