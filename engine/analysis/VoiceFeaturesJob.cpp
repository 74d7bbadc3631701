// Pitch and spectrum of a voice every 10 ms. `values` holds, for each moment: MIDI pitch (0 for none),
// clarity (0-1), level in dB, the level of the unfiltered signal's slope in dB, and eight band levels in dB.
#include "analysis/BandLevels.h"
#include "dsp/Fft.h"
#include "dsp/Simd.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

constexpr double kVoiceHopSeconds = 0.01;
constexpr double kVoiceWindowSeconds = 0.042;
constexpr int kVoiceRateHz = 11025;
constexpr int kVoiceHopsPerStep = 200;
constexpr float kLowestVoiceHz = 62;
constexpr float kHighestSungHz = 1400;
// A tone above this, with nearly all of its power in one peak, is a whistle, whose period is too short to
// measure.
constexpr float kLowestWhistleHz = 700;
constexpr float kWhistlePowerShare = 0.9f;
// Favours the shortest of the periods that fit about equally well.
constexpr float kOctaveCost = 0.04f;
constexpr float kVoiceBandEdgesHz[] = {60, 300, 550, 850, 1250, 1800, 2600, 3600, 5000};

struct PitchEstimate {
  float frequencyHz = 0;
  float clarity = 0;
};

// The offset of a parabola's vertex from the middle one of three points.
float findVertexOffset(float before, float middle, float after) {
  const float curvature = before + after - 2 * middle;
  return curvature < 0 ? 0.5f * (before - after) / curvature : 0;
}

class VoiceFeaturesJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["path"].getString()));
    info_ = reader_.getInfo();
    hopCount_ = static_cast<int>(std::min(static_cast<double>(info_.frameCount) / info_.sampleRate,
                                          request["maximumSeconds"].getNumber()) /
                                 kVoiceHopSeconds);
    decimation_ = std::max(1, info_.sampleRate / kVoiceRateHz);
    rate_ = static_cast<float>(info_.sampleRate) / static_cast<float>(decimation_);
    window_ = createHannWindow(static_cast<int>(kVoiceWindowSeconds * rate_));
    // Padded, so that the correlation does not wrap around within the longest period.
    int fftSize = 64;
    while (static_cast<float>(fftSize) < static_cast<float>(window_.size()) + rate_ / kLowestVoiceHz + 2)
      fftSize *= 2;
    fft_ = std::make_unique<Fft>(fftSize);
    padded_ = correlation_ = std::vector<float>(fftSize);
    powers_ = imaginary_ = std::vector<float>(fft_->getBinCount());
    designDecimator();
    std::copy(window_.begin(), window_.end(), padded_.begin());
    correlatePadded();
    windowCorrelation_ = correlation_;
    return ErrorCode::none;
  }

  ErrorCode runStep() override {
    const int endHop = std::min(hopCount_, hop_ + kVoiceHopsPerStep);
    const int64_t firstIndex = getWindowStart(hop_);
    TACTUS_RETURN_ON_ERROR(
        readDecimated(firstIndex, static_cast<int>(getWindowStart(endHop) - firstIndex + window_.size())));
    for (; hop_ < endHop; ++hop_) appendFeatures(static_cast<size_t>(getWindowStart(hop_) - firstIndex));
    progress = static_cast<double>(hop_) / std::max(1, hopCount_);
    if (hop_ < hopCount_) return ErrorCode::pending;
    setAudioInfoResult(info_);
    return ErrorCode::none;
  }

 private:
  int64_t getWindowStart(int hop) const {
    return std::llround(hop * kVoiceHopSeconds * rate_) - static_cast<int64_t>(window_.size() / 2);
  }

  // A Hann-windowed sinc that passes 4 kHz.
  void designDecimator() {
    taps_ = createHannWindow(12 * decimation_);
    for (size_t tap = 0; tap < taps_.size(); ++tap) {
      const double distance = M_PI * (static_cast<double>(tap) - 6 * decimation_) / decimation_;
      taps_[tap] *= static_cast<float>((distance == 0 ? 1 : std::sin(distance) / distance) / decimation_);
    }
  }

  ErrorCode readDecimated(int64_t firstIndex, int count) {
    const int tapCount = static_cast<int>(taps_.size());
    const int frameCount = count * decimation_ + tapCount;
    for (std::vector<float>& channel : input_) channel.resize(frameCount);
    TACTUS_RETURN_ON_ERROR(reader_.readFrames(firstIndex * decimation_ - tapCount / 2, frameCount,
                                              input_[0].data(), input_[1].data()));
    for (int frame = 0; frame < frameCount && info_.channelCount == 2; ++frame)
      input_[0][frame] = 0.5f * (input_[0][frame] + input_[1][frame]);
    decimated_.resize(count);
    for (int index = 0; index < count; ++index)
      decimated_[index] = getDotProduct(&input_[0][index * decimation_], taps_.data(), tapCount);
    return ErrorCode::none;
  }

  // Leaves the power spectrum in powers_ and the autocorrelation in correlation_. Rumble is left out of both.
  void correlatePadded(float highPassHz = 0) {
    fft_->transformForward(padded_.data(), powers_.data(), imaginary_.data());
    for (size_t bin = 0; bin < powers_.size(); ++bin) {
      powers_[bin] = powers_[bin] * powers_[bin] + imaginary_[bin] * imaginary_[bin];
      imaginary_[bin] = 0;
    }
    std::fill_n(powers_.begin(), static_cast<int>(highPassHz / getBinHz()), 0.0f);
    fft_->transformInverse(powers_.data(), imaginary_.data(), correlation_.data());
  }

  float getBinHz() const { return rate_ / static_cast<float>(fft_->getSize()); }

  // Boersma's method: the signal's autocorrelation divided by the window's.
  PitchEstimate measurePeriod() const {
    const float scale = windowCorrelation_[0] / correlation_[0];
    const auto getSimilarity = [&](int lag) { return scale * correlation_[lag] / windowCorrelation_[lag]; };
    PitchEstimate best;
    float bestScore = -INFINITY;
    for (int lag = std::max(2, static_cast<int>(rate_ / kHighestSungHz));
         static_cast<float>(lag) <= rate_ / kLowestVoiceHz; ++lag) {
      if (correlation_[lag] <= 0 ||
          correlation_[lag] < 0.95f * std::max(correlation_[lag - 1], correlation_[lag + 1]))
        continue;
      const float before = getSimilarity(lag - 1);
      const float middle = getSimilarity(lag);
      const float after = getSimilarity(lag + 1);
      if (middle <= before || middle < after) continue;
      const float offset = findVertexOffset(before, middle, after);
      const float clarity = std::min(1.0f, middle + 0.25f * (after - before) * offset);
      const float score = clarity - kOctaveCost * std::log2(static_cast<float>(lag));
      if (score <= bestScore) continue;
      bestScore = score;
      best = {rate_ / (static_cast<float>(lag) + offset), clarity};
    }
    return best;
  }

  PitchEstimate measureWhistle() const {
    const int peakBin = static_cast<int>(std::max_element(powers_.begin(), powers_.end()) - powers_.begin());
    const int reach = static_cast<int>(static_cast<float>(peakBin) * 0.03f +
                                       2.5f / static_cast<float>(kVoiceWindowSeconds) / getBinHz());
    if (static_cast<float>(peakBin) * getBinHz() < kLowestWhistleHz || peakBin + reach >= fft_->getBinCount())
      return {};
    float peakPower = 0;
    for (int bin = peakBin - reach; bin <= peakBin + reach; ++bin) peakPower += powers_[bin];
    const float share = 2 * peakPower / (correlation_[0] * static_cast<float>(fft_->getSize()));
    const float offset =
        findVertexOffset(convertPowerToLevelDb(powers_[peakBin - 1]), convertPowerToLevelDb(powers_[peakBin]),
                         convertPowerToLevelDb(powers_[peakBin + 1]));
    return {(static_cast<float>(peakBin) + offset) * getBinHz(), std::min(1.0f, share)};
  }

  // Over the middle half of the window. It hears the consonants that decimation removes.
  float measureSlopePower(size_t start) const {
    const int count = static_cast<int>(window_.size()) / 2 * decimation_ / kLaneCount * kLaneCount;
    const float* samples = &input_[0][(start + window_.size() / 4) * decimation_ + taps_.size() / 2];
    Float4 sum = {};
    for (int frame = 0; frame < count; frame += kLaneCount) {
      const Float4 slopes = load4(samples + frame + (decimation_ + 1) / 2) - load4(samples + frame);
      sum += slopes * slopes;
    }
    return sumLanes(sum) / static_cast<float>(count);
  }

  void appendFeatures(size_t start) {
    for (size_t index = 0; index < window_.size(); ++index)
      padded_[index] = decimated_[start + index] * window_[index];
    correlatePadded(0.7f * kLowestVoiceHz);
    const float power = correlation_[0] / windowCorrelation_[0];
    PitchEstimate pitch;
    if (power > 1e-12f) {
      const PitchEstimate whistle = measureWhistle();
      pitch = whistle.clarity >= kWhistlePowerShare ? whistle : measurePeriod();
    }
    values.insert(values.end(),
                  {pitch.frequencyHz > 0 ? 69 + 12 * std::log2(pitch.frequencyHz / 440) : 0, pitch.clarity,
                   convertPowerToLevelDb(power), convertPowerToLevelDb(measureSlopePower(start))});
    appendBandLevels(powers_, getBinHz(), kVoiceBandEdgesHz, values);
  }

  AudioFileReader reader_;
  AudioFileInfo info_;
  int hopCount_ = 0;
  int hop_ = 0;
  int decimation_ = 1;
  // Of the decimated signal.
  float rate_ = 0;
  std::unique_ptr<Fft> fft_;
  std::vector<float> taps_;
  std::vector<float> window_;
  std::vector<float> windowCorrelation_;
  std::vector<float> input_[2];
  std::vector<float> decimated_;
  std::vector<float> padded_;
  std::vector<float> powers_;
  std::vector<float> imaginary_;
  std::vector<float> correlation_;
};

}  // namespace

std::unique_ptr<Job> createVoiceFeaturesJob() { return std::make_unique<VoiceFeaturesJob>(); }

}  // namespace tactus
