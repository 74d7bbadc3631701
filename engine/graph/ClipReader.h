// Reads a clip's audio at the engine's rate, through its offset, loop and direction.
#pragma once

#include "dsp/AudioBlock.h"
#include "transport/Song.h"

namespace tactus {

// A short-lived view on the audio thread. The clip's file must be open.
// `elapsedFrames` counts engine frames from the clip's start.
class ClipReader {
 public:
  ClipReader(const AudioClip& clip, float sampleRate);

  // Returns true when the frames are loaded.
  bool requestFrames(int64_t elapsedFrames, int64_t frameCount, uint32_t blockIndex) const;
  // `frameCount` is at most kBlockFrames.
  void readFrames(int64_t elapsedFrames, int frameCount, AudioBlock& output) const;

 private:
  // Calls visit(frame, offset, count) for each run that is contiguous in the unlooped, possibly reversed,
  // source.
  template <typename Visitor>
  void visitRuns(int64_t startFrame, int64_t frameCount, Visitor visit) const;
  void copyRun(int channel, int64_t frame, int count, float* destination) const;
  void smoothLoopSeam(int channel, int64_t frame, int count, float* samples) const;
  int64_t getFileFrame(int64_t frame, int64_t count) const;
  bool isLooped() const { return loopEndFrame_ > loopStartFrame_ + 1; }

  StreamedFile& file_;
  bool isReversed_;
  // File frames for each engine frame.
  double rate_;
  double offsetFrames_;
  int64_t loopStartFrame_;
  int64_t loopEndFrame_;
};

}  // namespace tactus
