// One file of an offline render: a node's signal, without its latency.
#pragma once

#include <optional>

#include "dsp/AudioBlock.h"
#include "files/WavOutput.h"

namespace tactus {

class RenderOutput {
 public:
  // With `wrapFrames` above 0 the file has that length, and later frames are added to its start.
  ErrorCode createFile(FileSystem& files, const std::string& path, const WavSettings& settings,
                       int latencyFrames, int64_t wrapFrames);

  // `block` is null for silence.
  void addBlock(const AudioBlock* block);
  // The end of the last block that was louder than -80 dBFS, in frames of the file.
  int64_t getAudibleEndFrame() const { return audibleEndFrame_; }
  // Writes the frames before `endFrame`. Later ones stay in memory, because a silent tail is left out.
  ErrorCode writeFramesUpTo(int64_t endFrame);
  // Fades out over the `fadeFrames` before `endFrame`, which have not been written yet, and completes the
  // file. The first output sets `loopGain` and the later ones use it, so that stems keep their balance.
  ErrorCode finishFile(int64_t endFrame, int64_t fadeFrames, std::optional<float>& loopGain);
  ErrorCode commitFile() { return output_.commitFile(); }
  const WavWriter& getWriter() { return output_.getWriter(); }

 private:
  int64_t getAddedFrameCount() const { return firstPendingFrame_ + static_cast<int64_t>(pending_[0].size()); }

  WavOutput output_;
  bool isMono_ = false;
  int latencyFramesLeft_ = 0;
  int64_t wrapFrames_ = 0;
  int64_t audibleEndFrame_ = 0;
  int64_t firstPendingFrame_ = 0;
  std::vector<float> pending_[2];
  // While wrapping: the whole loop.
  std::vector<float> loop_[2];
};

}  // namespace tactus
