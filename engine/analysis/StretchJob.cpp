// Changes a file's length and pitch independently: a phase vocoder, then resampling by the pitch ratio.
#include <algorithm>
#include <cmath>

#include "analysis/PhaseVocoder.h"
#include "dsp/Interpolator.h"
#include "files/SampleBuffer.h"
#include "files/WavOutput.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

// Tempo following spans 20-600 BPM onto 40-300 BPM, on top of a clip's own stretch.
constexpr double kLargestStretchRatio = 64;
constexpr double kLargestStretchSemitones = 24;
constexpr float kPreservedOnsetStrength = 0.2f;
// A weaker attack this near a stronger one is left to the stronger one's lock.
constexpr double kSmallestAttackGapSeconds = 0.06;
constexpr double kLongestSliceLeadSeconds = 0.04;
// Drums get a short window, which fits between their hits; other sounds a long one, which separates low
// partials.
constexpr double kPercussiveAttacksPerSecond = 1.5;
constexpr double kPercussiveWindowSeconds = 0.046;
constexpr double kTonalWindowSeconds = 0.09;
constexpr int kStretchHopsPerStep = 32;

std::vector<int64_t> chooseAttackFrames(const std::vector<Onset>& onsets, int sampleRate) {
  std::vector<int64_t> frames;
  Onset previous{};
  for (const Onset& onset : onsets) {
    if (onset.strength < kPreservedOnsetStrength) continue;
    const bool isCrowded = !frames.empty() && static_cast<double>(onset.frame - previous.frame) <
                                                  kSmallestAttackGapSeconds * sampleRate;
    if (isCrowded && onset.strength <= previous.strength) continue;
    if (isCrowded) frames.pop_back();
    frames.push_back(onset.frame);
    previous = onset;
  }
  return frames;
}

class StretchJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    ratio_ = request["ratio"].getNumber();
    const double semitones = request["semitones"].getNumber();
    if (ratio_ > kLargestStretchRatio || ratio_ < 1 / kLargestStretchRatio ||
        std::abs(semitones) > kLargestStretchSemitones)
      return ErrorCode::invalidRequest;
    pitchRatio_ = std::exp2(semitones / 12);
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["inputPath"].getString()));
    const Json& range = request["range"];
    isSlice_ = !range.isNull();
    if (isSlice_) {
      const auto startFrame = static_cast<int64_t>(range["startFrame"].getNumber());
      reader_.limitRange(startFrame, static_cast<int64_t>(range["endFrame"].getNumber()));
      if (startFrame > 0) fadeInFrames_ = static_cast<int>(kCutFadeSeconds * reader_.getInfo().sampleRate);
    }
    info_ = reader_.getInfo();
    info_.frameCount = std::max<int64_t>(1, std::llround(static_cast<double>(info_.frameCount) * ratio_));
    if (info_.frameCount * info_.channelCount * 4 > UINT32_MAX) return ErrorCode::tooLong;
    detector_ = std::make_unique<OnsetDetector>(reader_);
    prepareInterpolator();
    // Floating point, because new phases can raise the peaks past full scale.
    return output_.createFile(files, request["outputPath"].getString(),
                              {info_.channelCount, info_.sampleRate, 32});
  }

  ErrorCode runStep() override {
    if (!vocoder_) return findAttacks();
    for (int hop = 0; hop < kStretchHopsPerStep; ++hop, centreFrame_ += vocoder_->getHopFrames()) {
      TACTUS_RETURN_ON_ERROR(vocoder_->appendHop(timeMap_->mapFrame(centreFrame_), stretched_));
    }
    TACTUS_RETURN_ON_ERROR(writeResampledFrames());
    const int64_t writtenFrames = output_.getWriter().getFrameCount();
    progress = kDetectionShare + (1 - kDetectionShare) * static_cast<double>(writtenFrames) /
                                     static_cast<double>(info_.frameCount);
    if (writtenFrames < info_.frameCount) return ErrorCode::pending;
    setAudioInfoResult(info_);
    return output_.commitFile();
  }

 private:
  static constexpr double kDetectionShare = 0.2;

  ErrorCode findAttacks() {
    progress = kDetectionShare * detector_->getProgress();
    TACTUS_RETURN_ON_ERROR(detector_->runStep());
    const AudioFileInfo input = reader_.getInfo();
    std::vector<int64_t> attackFrames = chooseAttackFrames(detector_->getOnsets(), input.sampleRate);
    const double attacksPerSecond =
        static_cast<double>(attackFrames.size()) * input.sampleRate / static_cast<double>(input.frameCount);
    const int fftSize = chooseFftSize(
        attacksPerSecond > kPercussiveAttacksPerSecond ? kPercussiveWindowSeconds : kTonalWindowSeconds,
        input.sampleRate);
    // A slice starts with its sound, so all that leads up to the attack stays at the original speed.
    if (isSlice_ && !attackFrames.empty() &&
        static_cast<double>(attackFrames[0]) < kLongestSliceLeadSeconds * input.sampleRate)
      attackFrames[0] = 0;
    timeMap_ = std::make_unique<TimeMap>(attackFrames, input.frameCount, ratio_ * pitchRatio_, fftSize / 2);
    // Raising the pitch would fold the top of the spectrum back, so that part is removed first.
    vocoder_ = std::make_unique<PhaseVocoder>(reader_, fftSize, 1 / pitchRatio_);
    centreFrame_ = -fftSize / 2;
    firstStretchedFrame_ = -fftSize;
    return ErrorCode::pending;
  }

  // Writes every output frame whose interpolation taps have been synthesized.
  ErrorCode writeResampledFrames() {
    const int64_t writtenFrames = output_.getWriter().getFrameCount();
    const double position =
        static_cast<double>(writtenFrames) * pitchRatio_ - static_cast<double>(firstStretchedFrame_);
    const double usableFrames =
        static_cast<double>(stretched_[0].size()) - kInterpolatorMarginFrames - 1 - position;
    const int frameCount = static_cast<int>(
        std::min(usableFrames / pitchRatio_, static_cast<double>(info_.frameCount - writtenFrames)));
    const int consumedFrames =
        static_cast<int>(position + frameCount * pitchRatio_) - kInterpolatorMarginFrames;
    std::vector<float> resampled[2];
    for (int channel = 0; channel < info_.channelCount; ++channel) {
      resampled[channel].resize(frameCount);
      interpolateFrames(InterpolationQuality::clip, stretched_[channel].data(),
                        static_cast<FixedFrames>(position * kFixedFrameScale),
                        static_cast<FixedFrames>(pitchRatio_ * kFixedFrameScale), frameCount,
                        resampled[channel].data());
      for (int frame = 0; frame < frameCount && writtenFrames + frame < fadeInFrames_; ++frame)
        resampled[channel][frame] *=
            static_cast<float>(writtenFrames + frame + 1) / static_cast<float>(fadeInFrames_);
      stretched_[channel].erase(stretched_[channel].begin(), stretched_[channel].begin() + consumedFrames);
    }
    firstStretchedFrame_ += consumedFrames;
    return output_.getWriter().writeFrames(resampled[0].data(), resampled[1].data(), frameCount);
  }

  AudioFileReader reader_;
  // Of the output.
  AudioFileInfo info_;
  double ratio_ = 1;
  double pitchRatio_ = 1;
  bool isSlice_ = false;
  int fadeInFrames_ = 0;
  std::unique_ptr<OnsetDetector> detector_;
  std::unique_ptr<TimeMap> timeMap_;
  std::unique_ptr<PhaseVocoder> vocoder_;
  // The vocoder's output, from firstStretchedFrame_ on, and the centre of its next window.
  std::vector<float> stretched_[2];
  int64_t firstStretchedFrame_ = 0;
  int64_t centreFrame_ = 0;
  WavOutput output_;
};

}  // namespace

std::unique_ptr<Job> createStretchJob() { return std::make_unique<StretchJob>(); }

}  // namespace tactus
