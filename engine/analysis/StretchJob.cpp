// Changes a file's length and pitch independently: a phase vocoder, then resampling by the pitch ratio.
#include <algorithm>
#include <cmath>

#include "analysis/PhaseVocoder.h"
#include "dsp/Interpolator.h"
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
// Drums get a short window, which fits between their hits; other sounds a long one, which separates low
// partials.
constexpr double kPercussiveAttacksPerSecond = 1.5;
constexpr double kPercussiveWindowSeconds = 0.046;
constexpr double kTonalWindowSeconds = 0.09;
// Audio on each side of a range, so that it sounds as it would in a stretch of the whole file.
constexpr double kRangeContextSeconds = 3;
// A sound that starts this soon after an edge of the range is taken to start there.
constexpr double kCutToleranceSeconds = 0.003;
constexpr int kStretchHopsPerStep = 32;

std::vector<Onset> choosePreservedOnsets(const std::vector<Onset>& onsets, int sampleRate) {
  std::vector<Onset> preserved;
  for (const Onset& onset : onsets) {
    if (onset.strength < kPreservedOnsetStrength) continue;
    const bool isCrowded = !preserved.empty() && static_cast<double>(onset.frame - preserved.back().frame) <
                                                     kSmallestAttackGapSeconds * sampleRate;
    if (isCrowded && onset.strength <= preserved.back().strength) continue;
    if (isCrowded) preserved.pop_back();
    preserved.push_back(onset);
  }
  return preserved;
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
    info_ = reader_.getInfo();
    if (!request["range"].isNull()) selectRange(request["range"]);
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
      TACTUS_RETURN_ON_ERROR(
          vocoder_->appendHop(timeMap_->mapFrame(originFrame_ + centreFrame_), stretched_));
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

  void selectRange(const Json& range) {
    const auto startFrame = static_cast<int64_t>(range["startFrame"].getNumber());
    const auto endFrame = static_cast<int64_t>(range["endFrame"].getNumber());
    const auto contextFrames = static_cast<int64_t>(kRangeContextSeconds * info_.sampleRate);
    const int64_t firstReadFrame = std::max<int64_t>(0, startFrame - contextFrames);
    reader_.limitRange(firstReadFrame, endFrame + contextFrames);
    cutFrames_ = {startFrame - firstReadFrame, endFrame - firstReadFrame};
    originFrame_ = std::llround(static_cast<double>(cutFrames_[0]) * ratio_ * pitchRatio_);
    info_.frameCount = endFrame - startFrame;
  }

  // Anchored at its attack, a sound that starts at a cut would move its first milliseconds across the cut.
  StretchAttack anchorAttack(const Onset& onset) const {
    const auto toleranceFrames = static_cast<int64_t>(kCutToleranceSeconds * info_.sampleRate);
    for (const int64_t cutFrame : cutFrames_) {
      if (cutFrame >= onset.startFrame - toleranceFrames && cutFrame <= onset.frame)
        return {onset.frame, cutFrame};
    }
    return {onset.frame, onset.frame};
  }

  ErrorCode findAttacks() {
    progress = kDetectionShare * detector_->getProgress();
    TACTUS_RETURN_ON_ERROR(detector_->runStep());
    const AudioFileInfo input = reader_.getInfo();
    std::vector<StretchAttack> attacks;
    for (const Onset& onset : choosePreservedOnsets(detector_->getOnsets(), input.sampleRate))
      attacks.push_back(anchorAttack(onset));
    const double attacksPerSecond =
        static_cast<double>(attacks.size()) * input.sampleRate / static_cast<double>(input.frameCount);
    const int fftSize = chooseFftSize(
        attacksPerSecond > kPercussiveAttacksPerSecond ? kPercussiveWindowSeconds : kTonalWindowSeconds,
        input.sampleRate);
    timeMap_ = std::make_unique<TimeMap>(attacks, input.frameCount, ratio_ * pitchRatio_, fftSize / 2);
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
  // The start and end of a requested range among the reader's frames. Empty for the whole file.
  std::vector<int64_t> cutFrames_;
  // Where the output starts in a stretch of all the reader's frames.
  int64_t originFrame_ = 0;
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
