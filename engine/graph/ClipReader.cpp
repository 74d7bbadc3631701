#include "graph/ClipReader.h"

#include <cmath>

#include "dsp/Interpolator.h"
#include "dsp/LoopSeam.h"

namespace tactus {
namespace {

// A 384 kHz file on a 16 kHz Bluetooth route.
constexpr int kMaximumClipRate = 24;
constexpr int kClipScratchFrames = kBlockFrames * kMaximumClipRate + 2 * kInterpolatorMarginFrames + 2;

}  // namespace

ClipReader::ClipReader(const AudioClip& clip, float sampleRate)
    : file_(*clip.file), isReversed_(clip.isReversed) {
  const double fileRate = file_.getInfo().sampleRate;
  rate_ = std::min<double>(fileRate / sampleRate, kMaximumClipRate);
  // At equal rates, whole frames are copied untouched.
  offsetFrames_ = rate_ == 1 ? std::round(clip.offsetSeconds * fileRate) : clip.offsetSeconds * fileRate;
  loopStartFrame_ = std::llround(clip.loopStartSeconds * fileRate);
  loopEndFrame_ = std::llround(clip.loopEndSeconds * fileRate);
}

template <typename Visitor>
void ClipReader::visitRuns(int64_t startFrame, int64_t frameCount, Visitor visit) const {
  for (int64_t offset = 0; offset < frameCount;) {
    int64_t frame = startFrame + offset;
    int64_t count = frameCount - offset;
    if (isLooped()) {
      if (frame >= loopEndFrame_)
        frame = loopStartFrame_ + (frame - loopStartFrame_) % (loopEndFrame_ - loopStartFrame_);
      count = std::min(count, loopEndFrame_ - frame);
    }
    visit(frame, offset, count);
    offset += count;
  }
}

int64_t ClipReader::getFileFrame(int64_t frame, int64_t count) const {
  return isReversed_ ? file_.getInfo().frameCount - frame - count : frame;
}

bool ClipReader::requestFrames(int64_t elapsedFrames, int64_t frameCount, uint32_t blockIndex) const {
  bool isLoaded = true;
  const auto requestRun = [&](int64_t frame, int64_t /*offset*/, int64_t count) {
    const int64_t fileFrame = getFileFrame(frame, count);
    isLoaded &= file_.requestFrames(fileFrame, fileFrame + count, blockIndex);
  };
  const auto startFrame = static_cast<int64_t>(offsetFrames_ + static_cast<double>(elapsedFrames) * rate_) -
                          kInterpolatorMarginFrames;
  int64_t sourceFrameCount =
      static_cast<int64_t>(static_cast<double>(frameCount) * rate_) + 2 * kInterpolatorMarginFrames + 2;
  if (isLooped()) {
    // One pass covers every later one, and the seam reads the loop's first frame.
    sourceFrameCount = std::min(sourceFrameCount, std::max<int64_t>(0, loopStartFrame_ - startFrame) +
                                                      loopEndFrame_ - loopStartFrame_);
    requestRun(loopStartFrame_, 0, 1);
  }
  visitRuns(startFrame, sourceFrameCount, requestRun);
  return isLoaded;
}

void ClipReader::copyRun(int channel, int64_t frame, int count, float* destination) const {
  file_.copyFrames(channel, getFileFrame(frame, count), count, destination);
  if (isReversed_) std::reverse(destination, destination + count);
}

void ClipReader::smoothLoopSeam(int channel, int64_t frame, int count, float* samples) const {
  if (!isLooped() || frame + count <= loopEndFrame_ - kLoopSeamFrames) return;
  float first = 0;
  float ending[2] = {};
  copyRun(channel, loopStartFrame_, 1, &first);
  copyRun(channel, loopEndFrame_ - 2, 2, ending);
  const float jump = measureLoopJump(first, ending[1], ending[0]);
  for (int index = 0; index < count; ++index)
    samples[index] +=
        jump * getLoopSeamWeight(loopEndFrame_ - frame - index, loopEndFrame_ - loopStartFrame_);
}

void ClipReader::readFrames(int64_t elapsedFrames, int frameCount, AudioBlock& output) const {
  const double position = offsetFrames_ + static_cast<double>(elapsedFrames) * rate_;
  const double wholeFrames = std::floor(position);
  const int64_t startFrame = static_cast<int64_t>(wholeFrames) - kInterpolatorMarginFrames;
  const int sourceFrameCount = static_cast<int>(frameCount * rate_) + 2 * kInterpolatorMarginFrames + 2;
  output.channelCount = file_.getInfo().channelCount;
  for (int channel = 0; channel < output.channelCount; ++channel) {
    float source[kClipScratchFrames];
    visitRuns(startFrame, sourceFrameCount, [&](int64_t frame, int64_t offset, int64_t count) {
      copyRun(channel, frame, static_cast<int>(count), source + offset);
      smoothLoopSeam(channel, frame, static_cast<int>(count), source + offset);
    });
    interpolateFrames(InterpolationQuality::clip, source + kInterpolatorMarginFrames,
                      static_cast<FixedFrames>((position - wholeFrames) * kFixedFrameScale),
                      static_cast<FixedFrames>(rate_ * kFixedFrameScale), frameCount,
                      output.channels[channel]);
  }
}

}  // namespace tactus
