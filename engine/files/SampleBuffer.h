// One range of an audio file, held in memory for the pads that play it.
#pragma once

#include "files/AudioFileReader.h"
#include "files/StreamTask.h"

namespace tactus {

// The shortest fade that keeps a cut in the middle of a wave from clicking.
constexpr float kCutFadeSeconds = 0.001f;

struct SampleRange {
  // Fractions of the file's length.
  double start = 0;
  double end = 1;
  bool isReversed = false;
  bool isLooped = false;
  // The file itself was cut from the middle of another.
  bool isExcerpt = false;
};

class SampleBuffer : public StreamTask {
 public:
  SampleBuffer(std::string path, const SampleRange& range) : StreamTask(std::move(path)), range_(range) {}

  // Any thread. The getters below are valid only once this is true.
  bool isLoaded() const { return isLoaded_.load(std::memory_order_acquire); }
  // The range's own frame count, which may be 0.
  const AudioFileInfo& getInfo() const { return info_; }
  // In playing order, with readable margins on both sides for the interpolator.
  const float* getChannel(int channel) const { return channels_[channel].data() + kMarginFrames; }
  // True when playback starts on a recording's first frame, whose attack needs no fade.
  bool startsAtFileStart() const { return startFrame_ == 0 && !range_.isReversed && !range_.isExcerpt; }

 protected:
  ErrorCode serviceFile(FileSystem& files, uint32_t blockIndex) override;

 private:
  static constexpr int kMarginFrames = 8;

  ErrorCode openRange(FileSystem& files);
  void finishChannel(float* samples) const;

  SampleRange range_;
  AudioFileReader reader_;
  AudioFileInfo info_;
  int64_t startFrame_ = 0;
  int64_t loadedFrameCount_ = 0;
  std::vector<float> channels_[2];
  std::atomic<bool> isLoaded_{false};
};

}  // namespace tactus
