// The spectrum around each of the request's `frames`. `values` holds, for each: twelve band levels in dB for
// each of five windows, one just before the frame and four after it.
#include "analysis/BandLevels.h"
#include "analysis/OnsetDetector.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

constexpr double kHitWindowSeconds = 0.03;
constexpr double kHitWindowCentresSeconds[] = {-0.02, 0.008, 0.028, 0.055, 0.09};
constexpr float kHitBandEdgesHz[] = {30, 100, 170, 280, 450, 750, 1200, 1900, 3000, 4500, 6500, 9000, 14000};
constexpr size_t kHitsPerStep = 64;

class HitFeaturesJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["path"].getString()));
    frames_ = request["frames"].getItems();
    const int sampleRate = reader_.getInfo().sampleRate;
    window_ = createHannWindow(static_cast<int>(kHitWindowSeconds * sampleRate));
    fft_ = std::make_unique<Fft>(chooseFftSize(M_SQRT2 * kHitWindowSeconds, sampleRate));
    channels_[0] = channels_[1] = std::vector<float>(fft_->getSize());
    powers_ = imaginary_ = std::vector<float>(fft_->getBinCount());
    return ErrorCode::none;
  }

  ErrorCode runStep() override {
    for (const size_t endIndex = std::min(frames_.size(), index_ + kHitsPerStep); index_ < endIndex;
         ++index_) {
      for (const double seconds : kHitWindowCentresSeconds) {
        TACTUS_RETURN_ON_ERROR(
            appendWindow(std::llround(frames_[index_].getNumber() + seconds * reader_.getInfo().sampleRate)));
      }
    }
    if (index_ < frames_.size()) return ErrorCode::pending;
    setAudioInfoResult(reader_.getInfo());
    return ErrorCode::none;
  }

 private:
  ErrorCode appendWindow(int64_t centreFrame) {
    const AudioFileInfo info = reader_.getInfo();
    const auto frameCount = static_cast<int64_t>(window_.size());
    TACTUS_RETURN_ON_ERROR(reader_.readFrames(centreFrame - frameCount / 2, frameCount, channels_[0].data(),
                                              channels_[1].data()));
    for (int64_t frame = 0; frame < frameCount; ++frame)
      channels_[0][frame] =
          0.5f * (channels_[0][frame] + channels_[info.channelCount - 1][frame]) * window_[frame];
    fft_->transformForward(channels_[0].data(), powers_.data(), imaginary_.data());
    // The same sound gives the same levels at any sample rate.
    const float scale = 1 / (static_cast<float>(frameCount) * static_cast<float>(fft_->getSize()));
    for (size_t bin = 0; bin < powers_.size(); ++bin)
      powers_[bin] = scale * (powers_[bin] * powers_[bin] + imaginary_[bin] * imaginary_[bin]);
    appendBandLevels(powers_, static_cast<float>(info.sampleRate) / static_cast<float>(fft_->getSize()),
                     kHitBandEdgesHz, values);
    return ErrorCode::none;
  }

  AudioFileReader reader_;
  std::vector<Json> frames_;
  size_t index_ = 0;
  std::unique_ptr<Fft> fft_;
  std::vector<float> window_;
  std::vector<float> channels_[2];
  std::vector<float> powers_;
  std::vector<float> imaginary_;
};

}  // namespace

std::unique_ptr<Job> createHitFeaturesJob() { return std::make_unique<HitFeaturesJob>(); }

}  // namespace tactus
