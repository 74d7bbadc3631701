// Places the song's audio clips on blocks, and asks the stream thread for the audio ahead.
#pragma once

#include "graph/Graph.h"

namespace tactus {

// Plays the part of each clip that `segment` has in the window.
void playSegmentClips(const Segment& segment, const Song& song, const BlockWindow& window);

// Requests the next second of audio from song position `tick`, and the loop's start when the loop's end is
// that near. Returns true when all of it is loaded or has failed.
bool requestClipAudio(const Song& song, double tick, double tempoBpm, float sampleRate, uint32_t blockIndex);

// Streams one file to the output, outside the graph. Audio thread only.
class PreviewPlayer {
 public:
  explicit PreviewPlayer(float sampleRate) : sampleRate_(sampleRate), player_(sampleRate) {}

  // Call before the previous preview is freed.
  void setPreview(const Preview* preview);
  void addBlock(uint32_t blockIndex, AudioBlock& output);
  // Seconds into the file, or -1 when nothing plays.
  double getPositionSeconds() const;
  int getLastEndedId() const { return lastEndedId_; }

 private:
  void playBlock(uint32_t blockIndex);

  float sampleRate_;
  ClipPlayer player_;
  const Preview* preview_ = nullptr;
  int64_t elapsedFrames_ = 0;
  int lastEndedId_ = 0;
};

}  // namespace tactus
