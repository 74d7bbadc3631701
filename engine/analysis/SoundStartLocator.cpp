#include "analysis/SoundStartLocator.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <numeric>

#include "analysis/LinearPrediction.h"
#include "dsp/Fft.h"

namespace tactus {
namespace {

constexpr double kLowBandSampleRate = 3000;
constexpr int kLowBandSamplesPerBlock = 3;
constexpr int kLowPassTapsPerDecimation = 3;
constexpr int kStartPredictionOrder = 16;

// Lengths in blocks. The prediction is fitted to the audio just before the earliest start.
constexpr int kLongestLeadBlocks = 36;
constexpr int kFullBandTrainingBlocks = 21;
constexpr int kLowBandTrainingBlocks = 64;
// The background is the median of the means of these segments before the attack.
constexpr int kBackgroundSegmentCount = 5;
constexpr int kBackgroundSegmentBlocks = 10;
constexpr int kBlocksBeforeAttack = kBackgroundSegmentCount * kBackgroundSegmentBlocks;
constexpr int kBlocksAfterAttack = 30;
constexpr int kPeakBlocks = 3;

constexpr double kFullBandPeakShare = 0.015;
constexpr double kLowBandPeakShare = 0.006;
constexpr double kBackgroundHeadroom = 1.25;
// The low band's blocks hold few samples, so chance alone gives them some evidence.
constexpr double kLowBandSmallestEvidence = 1.5;
// How much less evidence an earlier start may have than the likeliest one.
constexpr double kEvidenceTolerance = 0.6;

// A block this far above those before it starts the sound even if a gap follows, as in a hand clap.
constexpr double kBurstEnergyRatio = 2;
constexpr double kBurstPeakShare = 0.03;
constexpr int kBurstReferenceBlocks = 12;
static_assert(kLongestLeadBlocks + kBurstReferenceBlocks < kBlocksBeforeAttack);

// Energies over the background below which a sound may have been swelling unseen.
constexpr double kMaskedStartRatio = 2.5;
constexpr double kMaskedPeakRatio = 12;
constexpr int kMaskedStartBlocks = 4;
constexpr int kMaskedLeadBlocks = 24;

// Output n ends at the last frame of group n, and the filter reaches back before `input`.
void decimateSamples(const float* input, int decimation, const std::vector<float>& taps, float* output,
                     int outputCount) {
  const int tapCount = static_cast<int>(taps.size());
  for (int index = 0; index < outputCount; ++index) {
    input += decimation;
    output[index] = getDotProduct(input - tapCount, taps.data(), tapCount);
  }
}

}  // namespace

struct SoundStartLocator::BandLevels {
  std::array<double, kBlocksBeforeAttack + kBlocksAfterAttack> energies;
  double background;
  double peak;
  // Element n sums, over the n blocks before the attack, the amplitude over that of a threshold, minus 1.
  std::array<double, kLongestLeadBlocks + 1> evidence;

  // `firstBlock` counts from the attack.
  double getMeanEnergy(int firstBlock, int blockCount) const {
    const double* first = energies.data() + kBlocksBeforeAttack + firstBlock;
    return std::accumulate(first, first + blockCount, 0.0) / blockCount;
  }

  double measureBackground() const {
    std::array<double, kBackgroundSegmentCount> means;
    for (int segment = 0; segment < kBackgroundSegmentCount; ++segment)
      means[segment] = getMeanEnergy(-(segment + 1) * kBackgroundSegmentBlocks, kBackgroundSegmentBlocks);
    std::sort(means.begin(), means.end());
    return means[kBackgroundSegmentCount / 2];
  }

  void summarizeEnergies(double smallestPeakShare) {
    background = measureBackground();
    peak = 0;
    for (int block = 0; block < kBlocksAfterAttack; block += kPeakBlocks)
      peak = std::max(peak, getMeanEnergy(block, kPeakBlocks));
    const double threshold = kBackgroundHeadroom * background + smallestPeakShare * peak;
    evidence[0] = 0;
    for (int lead = 1; lead <= kLongestLeadBlocks; ++lead)
      evidence[lead] = evidence[lead - 1] + std::sqrt(getMeanEnergy(-lead, 1) / threshold) - 1;
  }

  int findBurstLead(int longestLead) const {
    for (int lead = longestLead; lead > 0; --lead) {
      const double* block = energies.data() + kBlocksBeforeAttack - lead;
      // The block just before may hold the burst's first samples.
      const double reference = *std::max_element(block - 1 - kBurstReferenceBlocks, block - 1);
      if (*block > kBurstEnergyRatio * reference + kBurstPeakShare * peak) return lead;
    }
    return 0;
  }

  int findSustainedLead(int longestLead, double smallestEvidence) const {
    const double* best = std::max_element(evidence.data(), evidence.data() + longestLead + 1);
    return *best > smallestEvidence ? static_cast<int>(best - evidence.data()) : 0;
  }

  int findLongestPlausibleLead(int likeliestLead, int longestLead) const {
    int lead = longestLead;
    while (evidence[lead] < evidence[likeliestLead] - kEvidenceTolerance) --lead;
    return lead;
  }

  bool isMasked(int lead) const {
    return peak < kMaskedPeakRatio * background &&
           getMeanEnergy(-lead, kMaskedStartBlocks) < kMaskedStartRatio * background;
  }
};

SoundStartLocator::SoundStartLocator(int sampleRate) {
  const int decimation = std::max(1, static_cast<int>(std::lround(sampleRate / kLowBandSampleRate)));
  blockFrames_ = kLowBandSamplesPerBlock * decimation;
  lowPassTaps_ = createHannWindow(kLowPassTapsPerDecimation * decimation);
  fullBand_ = {1, createHannWindow(kFullBandTrainingBlocks * blockFrames_), kFullBandPeakShare};
  lowBand_ = {decimation, createHannWindow(kLowBandTrainingBlocks * kLowBandSamplesPerBlock),
              kLowBandPeakShare};
}

// The extra block is for the low-pass filter.
int SoundStartLocator::getPastFrames() const {
  return (kLowBandTrainingBlocks + kLongestLeadBlocks + 1) * blockFrames_;
}

int SoundStartLocator::getFutureFrames() const { return kBlocksAfterAttack * blockFrames_; }

SoundStartLocator::BandLevels SoundStartLocator::measureLevels(const Band& band, const float* attack) const {
  const int blockSamples = blockFrames_ / band.decimation;
  const int trainingSamples = static_cast<int>(band.trainingWindow.size());
  const int attackIndex = trainingSamples + kLongestLeadBlocks * blockSamples;
  const int sampleCount = attackIndex + kBlocksAfterAttack * blockSamples;
  std::vector<float> samples(sampleCount + kLaneCount);
  const float* input = attack - static_cast<std::ptrdiff_t>(attackIndex) * band.decimation;
  if (band.decimation == 1)
    std::copy_n(input, sampleCount, samples.data());
  else
    decimateSamples(input, band.decimation, lowPassTaps_, samples.data(), sampleCount);

  std::vector<float> windowed = band.trainingWindow;
  for (int index = 0; index < trainingSamples; ++index) windowed[index] *= samples[index];
  const auto filter = fitPredictionErrorFilter<kStartPredictionOrder>(windowed.data(), trainingSamples);

  const int firstIndex = attackIndex - kBlocksBeforeAttack * blockSamples;
  std::vector<float> errors(sampleCount - firstIndex + kLaneCount);
  for (int index = firstIndex; index < sampleCount; index += kLaneCount)
    store4(errors.data() + index - firstIndex, getPredictionErrors(filter, samples.data() + index));

  BandLevels levels;
  const float* block = errors.data();
  for (double& energy : levels.energies) {
    // The constant keeps ratios finite in digital silence.
    energy = 1e-30 + getDotProduct(block, block, blockSamples);
    block += blockSamples;
  }
  levels.summarizeEnergies(band.smallestPeakShare);
  return levels;
}

int SoundStartLocator::measureLeadFrames(const float* attack, int64_t maximumLeadFrames) const {
  const int longestLead =
      static_cast<int>(std::min<int64_t>(kLongestLeadBlocks, maximumLeadFrames / blockFrames_));
  const BandLevels full = measureLevels(fullBand_, attack);
  const BandLevels low = measureLevels(lowBand_, attack);
  // Either band can show an earlier start, and either can show that nothing sounded before it.
  const int likeliestLead = std::max({full.findBurstLead(longestLead), full.findSustainedLead(longestLead, 0),
                                      low.findSustainedLead(longestLead, kLowBandSmallestEvidence)});
  int lead = std::min(full.findLongestPlausibleLead(likeliestLead, longestLead),
                      low.findLongestPlausibleLead(likeliestLead, longestLead));
  if (full.isMasked(lead) && low.isMasked(lead)) lead = std::min(lead + kMaskedLeadBlocks, longestLead);
  return lead * blockFrames_;
}

}  // namespace tactus
