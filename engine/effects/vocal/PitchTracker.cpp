#include "effects/vocal/PitchTracker.h"

#include <algorithm>

#include "dsp/StereoGain.h"

namespace tactus {
namespace {

constexpr float kTrackerRateHz = 12000;
constexpr float kHighestTrackedHz = 1200;
constexpr float kTrackerLowPassHz = 1800;
constexpr float kTrackerHighPassHz = 50;
// The low-pass filters' group delay, in decimated frames.
constexpr int kTrackerDelayFrames = 3;
constexpr int kShortestTrackerWindow = 96;
// Starting a pitch takes a clearer period than continuing one.
constexpr float kVoicingSimilarity = 0.75f;
constexpr float kContinuingSimilarity = 0.4f;
// The shortest period this near the best one wins, which keeps the estimate from dropping an octave.
constexpr float kPeakSimilarityShare = 0.9f;
constexpr float kContinuityBonus = 0.08f;
// -70 dBFS.
constexpr float kSilentTrackerPower = 1e-7f;

}  // namespace

void PitchTracker::prepareBuffers(float sampleRate) {
  decimation_ = std::max(1, static_cast<int>(std::lround(sampleRate / kTrackerRateHz)));
  const float rate = sampleRate / static_cast<float>(decimation_);
  shortestLag_ = static_cast<int>(rate / kHighestTrackedHz);
  longestLag_ = static_cast<int>(rate / kLowestPitchHz) + 1;
  similarities_.resize(longestLag_ + 2);
  filters_[0] = designHighPass(kTrackerHighPassHz / sampleRate, 0.7f);
  filters_[1] = designLowPass(kTrackerLowPassHz / sampleRate, 0.54f);
  filters_[2] = designLowPass(kTrackerLowPassHz / sampleRate, 1.3f);
}

void PitchTracker::resetState() {
  std::fill(std::begin(history_), std::end(history_), 0.0f);
  std::fill(std::begin(filterStates_), std::end(filterStates_), SvfState{});
  decimationPhase_ = 0;
  previousLag_ = 0;
}

void PitchTracker::addBlock(const AudioBlock& block) {
  AudioBlock mono = block;
  if (mono.channelCount == 2) addScaledSamples(mono.channels[1], 1, 1, mono.channels[0]);
  mono.channelCount = 1;
  for (int stage = 0; stage < 3; ++stage)
    filterChannels(mono, &filterStates_[stage], filters_[stage], filters_[stage]);
  const int count = (kBlockFrames - decimationPhase_ + decimation_ - 1) / decimation_;
  float* destination = std::copy(history_ + count, std::end(history_), history_);
  for (; decimationPhase_ < kBlockFrames; decimationPhase_ += decimation_)
    *destination++ = mono.channels[0][decimationPhase_];
  decimationPhase_ -= kBlockFrames;
}

// 1 for a signal that repeats exactly after `lag`.
float PitchTracker::measureSimilarity(int lag, int centreIndex) const {
  const int length = std::max(kShortestTrackerWindow, lag + lag / 4) / kLaneCount * kLaneCount;
  const float* earlier =
      history_ + std::clamp(centreIndex - (length + lag) / 2, 0, kHistoryLength - length - lag);
  Float4 products = {};
  Float4 powers = {};
  for (int index = 0; index < length; index += kLaneCount) {
    const Float4 first = load4(earlier + index);
    const Float4 second = load4(earlier + index + lag);
    products += first * second;
    powers += first * first + second * second;
  }
  const float power = sumLanes(powers);
  return power > kSilentTrackerPower * static_cast<float>(2 * length) ? 2 * sumLanes(products) / power : 0;
}

int PitchTracker::choosePeakLag() const {
  const auto getScore = [this](int lag) {
    if (similarities_[lag] <= similarities_[lag - 1] || similarities_[lag] < similarities_[lag + 1])
      return 0.0f;
    const bool isContinued = std::abs(static_cast<float>(lag) - previousLag_) < 0.1f * previousLag_;
    if (similarities_[lag] < (isContinued ? kContinuingSimilarity : kVoicingSimilarity)) return 0.0f;
    return similarities_[lag] + (isContinued ? kContinuityBonus : 0);
  };
  float bestScore = 0;
  for (int lag = shortestLag_; lag <= longestLag_; ++lag) bestScore = std::max(bestScore, getScore(lag));
  for (int lag = shortestLag_; lag <= longestLag_ && bestScore > 0; ++lag) {
    if (getScore(lag) >= kPeakSimilarityShare * bestScore) return lag;
  }
  return 0;
}

// A parabola through the peak and its neighbours.
float PitchTracker::refineLag(int lag, int centreIndex) const {
  const float before = measureSimilarity(lag - 1, centreIndex);
  const float after = measureSimilarity(lag + 1, centreIndex);
  const float curvature = before + after - 2 * measureSimilarity(lag, centreIndex);
  return static_cast<float>(lag) +
         (curvature < 0 ? clampFloat(0.5f * (before - after) / curvature, -1, 1) : 0);
}

float PitchTracker::measurePeriod(float delayFrames) {
  const int centreIndex = kHistoryLength + kTrackerDelayFrames - static_cast<int>(delayFrames) / decimation_;
  for (int lag = shortestLag_ - 1; lag <= longestLag_ + 1; ++lag)
    similarities_[lag] = measureSimilarity(lag, centreIndex);
  const int lag = choosePeakLag();
  previousLag_ = 0;
  if (lag == 0) return 0;
  // A short period is measured over several cycles, which divides the error.
  const int cycleCount = std::max(1, kShortestTrackerWindow / 2 / lag);
  const auto cycles = static_cast<float>(cycleCount);
  previousLag_ =
      refineLag(static_cast<int>(std::lround(refineLag(lag, centreIndex) * cycles)), centreIndex) / cycles;
  return previousLag_ * static_cast<float>(decimation_);
}

}  // namespace tactus
