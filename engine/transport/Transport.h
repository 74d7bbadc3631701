// The musical clock. Its timeline counts ticks without ever wrapping; segments place a pattern or the song on
// it.
#pragma once

#include <cmath>
#include <span>

#include "dsp/AudioBlock.h"
#include "transport/Song.h"

namespace tactus {

// The numbers are part of the status layout and of the real-time events.
enum class TransportPhase { stopped, starting, playing };
enum class LaunchQuantize { none, beat, bar };

constexpr int kSongHandle = 0;

// The ticks that fall on one block. Consecutive windows share their edge, so each tick is in exactly one.
struct BlockWindow {
  double startTick = 0;
  double endTick = 0;
  double ticksPerFrame = 1;

  // The frame nearest to `tick`, counted from the block's first; it may lie outside the block.
  int64_t getFrame(double tick) const {
    return static_cast<int64_t>(std::floor((tick - startTick) / ticksPerFrame));
  }
  int getFrameOffset(double tick) const {
    return static_cast<int>(std::clamp((tick - startTick) / ticksPerFrame, 0.0, kBlockFrames - 1.0));
  }
  double getFirstFrameTick() const { return startTick + ticksPerFrame / 2; }
};

// One stretch of the timeline that plays a pattern over and over, or one pass of the song.
struct Segment {
  uint32_t id = 0;
  int patternHandle = kSongHandle;
  // The timeline tick of the pattern's or song's tick 0.
  double originTick = 0;
  double startTick = 0;
  double endTick = INFINITY;
  // Events before this have been scheduled. It starts early enough for a first step that is nudged forward.
  double cursorTick = 0;
  bool hasStarted = false;
};

struct PlayRequest {
  bool isSong = false;
  double startTick = 0;
  int countInBars = 0;
  // For recording: the song runs on past its last clip, and is heard during the count-in.
  bool runsPastEnd = false;
  // A finite end makes one pass that ignores the loop range, as export needs.
  double endTick = INFINITY;
};

// Audio thread only.
class Transport {
 public:
  explicit Transport(float sampleRate) : sampleRate_(sampleRate) { setTempo(120); }

  void setTempo(double tempoBpm);
  void startPlaying(const PlayRequest& request, const Timing& timing);
  void stopPlaying();
  void schedulePattern(int patternHandle, LaunchQuantize quantize, const Timing& timing);

  // Moves to the next block, queues the song's next loop pass and stops after the song's end.
  void advanceBlock(const Timing& timing);

  // Until the next start.
  void runPastEnd() { runsPastEnd_ = true; }

  bool isRunning() const { return segmentCount_ > 0; }
  bool isCountingIn() const { return window_.endTick <= countInEndTick_; }
  double getCountInEndTick() const { return countInEndTick_; }
  double getTempoBpm() const { return tempoBpm_; }
  const BlockWindow& getWindow() const { return window_; }
  // Oldest first. A finished segment stays for as long as its late steps may sound.
  std::span<Segment> getSegments() { return {segments_, static_cast<size_t>(segmentCount_)}; }
  // Only while running.
  const Segment& getSegmentAt(double tick) const;
  const Segment& getCurrentSegment() const { return getSegmentAt(window_.endTick); }
  int getPatternHandle() const;
  // The song position, or the ticks since the pattern's first pass, of the block's first frame.
  double getPositionTick() const;

 private:
  static constexpr int kMaximumSegments = 8;

  void appendSegment(int patternHandle, double originTick, double startTick);
  void removeOldestSegment();
  void updateSongSegments(const Timing& timing);
  double getTimelineTick() const {
    return anchorTick_ + static_cast<double>(framesSinceAnchor_) * window_.ticksPerFrame;
  }

  float sampleRate_;
  double tempoBpm_ = 0;
  // Ticks are computed from the last tempo change, never accumulated, so they do not drift.
  double anchorTick_ = 0;
  int64_t framesSinceAnchor_ = 0;
  BlockWindow window_;
  double countInEndTick_ = -INFINITY;
  bool runsPastEnd_ = false;
  int selectedPatternHandle_ = -1;
  Segment segments_[kMaximumSegments];
  int segmentCount_ = 0;
  uint32_t lastSegmentId_ = 0;
};

}  // namespace tactus
