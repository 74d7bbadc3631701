#include "transport/Transport.h"

#include "dsp/Processor.h"

namespace tactus {

void Transport::setTempo(double tempoBpm) {
  if (tempoBpm == tempoBpm_ || !(tempoBpm > 0)) return;
  anchorTick_ = getTimelineTick();
  framesSinceAnchor_ = 0;
  tempoBpm_ = tempoBpm;
  window_.ticksPerFrame = tempoBpm * kTicksPerQuarter / (60.0 * sampleRate_);
}

// The timeline restarts at the start position, so what plays depends on that position alone.
void Transport::startPlaying(const PlayRequest& request, const Timing& timing) {
  anchorTick_ = request.startTick - request.countInBars * timing.getTicksPerBar();
  framesSinceAnchor_ = 0;
  window_.startTick = window_.endTick = anchorTick_ - window_.ticksPerFrame / 2;
  countInEndTick_ = request.countInBars > 0 ? request.startTick : -INFINITY;
  runsPastEnd_ = request.runsPastEnd || std::isfinite(request.endTick);
  segmentCount_ = 0;
  appendSegment(request.isSong ? kSongHandle : selectedPatternHandle_, 0,
                request.isSong && request.runsPastEnd ? std::max(0.0, anchorTick_) : request.startTick);
  segments_[0].endTick = request.endTick;
}

void Transport::stopPlaying() {
  segmentCount_ = 0;
  countInEndTick_ = -INFINITY;
}

void Transport::schedulePattern(int patternHandle, LaunchQuantize quantize, const Timing& timing) {
  selectedPatternHandle_ = patternHandle;
  if (!isRunning() || segments_[0].patternHandle == kSongHandle) return;
  // A switch that is still queued gives way to this one.
  while (segmentCount_ > 1 && segments_[segmentCount_ - 1].startTick >= window_.endTick) --segmentCount_;
  Segment& current = segments_[segmentCount_ - 1];
  current.endTick = INFINITY;
  if (current.patternHandle == patternHandle) return;
  if (current.startTick >= window_.endTick) {
    current.patternHandle = patternHandle;
    return;
  }
  const double gridTicks = quantize == LaunchQuantize::bar    ? timing.getTicksPerBar()
                           : quantize == LaunchQuantize::beat ? timing.ticksPerBeat
                                                              : 1;
  const double switchTick =
      current.originTick + std::ceil((window_.endTick - current.originTick) / gridTicks) * gridTicks;
  current.endTick = switchTick;
  appendSegment(patternHandle, switchTick, switchTick);
}

void Transport::appendSegment(int patternHandle, double originTick, double startTick) {
  if (segmentCount_ == kMaximumSegments) removeOldestSegment();
  segments_[segmentCount_++] = {.id = ++lastSegmentId_,
                                .patternHandle = patternHandle,
                                .originTick = originTick,
                                .startTick = startTick,
                                .cursorTick = startTick - kMaximumEarlyTicks};
}

void Transport::removeOldestSegment() { std::copy(segments_ + 1, segments_ + segmentCount_--, segments_); }

void Transport::advanceBlock(const Timing& timing) {
  framesSinceAnchor_ += kBlockFrames;
  window_.startTick = window_.endTick;
  window_.endTick = getTimelineTick() - window_.ticksPerFrame / 2;
  while (segmentCount_ > 1 && segments_[0].endTick + kMaximumLateTicks < window_.startTick)
    removeOldestSegment();
  if (isRunning() && segments_[0].patternHandle == kSongHandle) updateSongSegments(timing);
}

void Transport::updateSongSegments(const Timing& timing) {
  Segment& last = segments_[segmentCount_ - 1];
  if (std::isfinite(last.endTick)) return;
  const double wrapTick = last.originTick + timing.loopEndTick;
  const bool isLoopAhead = timing.loopEndTick > timing.loopStartTick && wrapTick >= window_.startTick &&
                           wrapTick > std::max(last.startTick, countInEndTick_);
  if (isLoopAhead) {
    if (wrapTick - kMaximumEarlyTicks >= window_.endTick || last.startTick >= window_.endTick) return;
    last.endTick = wrapTick;
    appendSegment(kSongHandle, wrapTick - timing.loopStartTick, wrapTick);
  } else if (!runsPastEnd_ &&
             window_.startTick >
                 std::max(last.originTick + timing.songEndTick, last.startTick) + kMaximumLateTicks) {
    stopPlaying();
  }
}

const Segment& Transport::getSegmentAt(double tick) const {
  int index = segmentCount_ - 1;
  while (index > 0 && segments_[index].startTick >= tick) --index;
  return segments_[index];
}

int Transport::getPatternHandle() const {
  const int handle = isRunning() ? getCurrentSegment().patternHandle : kSongHandle;
  return handle == kSongHandle ? selectedPatternHandle_ : handle;
}

double Transport::getPositionTick() const {
  if (!isRunning()) return window_.getFirstFrameTick();
  const Segment& segment = getCurrentSegment();
  const double tick = window_.getFirstFrameTick();
  return (isCountingIn()
              ? tick
              : std::clamp(tick, segment.startTick, std::max(segment.startTick, segment.endTick))) -
         segment.originTick;
}

}  // namespace tactus
