#include "analysis/OnsetDetector.h"

#include <algorithm>
#include <cmath>

#include "dsp/FastMath.h"
#include "files/SampleBuffer.h"

namespace tactus {
namespace {

constexpr double kOnsetWindowSeconds = 0.023;
constexpr int kOnsetHopsPerWindow = 4;
constexpr int kOnsetHopsPerStep = 256;
constexpr double kOnsetBandsPerOctave = 8;
constexpr double kHighestOnsetHz = 16000;
// Magnitudes count for little below these fractions of the file's peak.
constexpr float kBinLevelFloor = 0.001f;
constexpr float kBandLevelFloor = 0.002f;
constexpr float kBandFluxWeight = 0.3f;
// A peak of the flux is the largest within this many hops (about 30 ms), and is measured against the mean
// around it.
constexpr int kFluxPeakHops = 5;
constexpr int kFluxMeanHops = 14;
constexpr float kMinimumOnsetStrength = 0.02f;
// Not 1, so that a hit with opposite polarity in the two channels does not cancel.
constexpr float kRightChannelWeight = 0.5f;
// Hops before the file's start, so that a hit on the first frame rises out of silence.
constexpr int kLeadInHops = 2;

// The search for the attack, around the centre of the window with the most flux.
constexpr double kAttackSearchBeforeSeconds = 0.02;
constexpr double kAttackSearchAfterSeconds = 0.016;
constexpr double kAttackPastSeconds = 0.008;
constexpr double kAttackFutureSeconds = 0.003;
constexpr double kAttackEnergyShare = 0.01;
// A ratio of energies that the cycles of a low tone do not reach.
constexpr double kClearRiseRatio = 10;
constexpr double kAttackMarginSeconds = 0.0005;
// Added to the margin above, it ends the fade-in of a slice before the sound starts.
constexpr double kStartMarginSeconds = kCutFadeSeconds - kAttackMarginSeconds;
// An onset this much weaker than the next may be the start of the same sound.
constexpr float kPrecursorStrengthRatio = 0.5f;

}  // namespace

int chooseFftSize(double seconds, int sampleRate) {
  return std::max(64, 1 << static_cast<int>(std::lround(std::log2(seconds * sampleRate))));
}

OnsetDetector::OnsetDetector(AudioFileReader& reader)
    : reader_(reader),
      info_(reader.getInfo()),
      fft_(chooseFftSize(kOnsetWindowSeconds, info_.sampleRate)),
      startLocator_(info_.sampleRate),
      hopFrames_(fft_.getSize() / kOnsetHopsPerWindow),
      // Windows that reach past the end would hear the cut as an attack.
      hopCount_(std::max<int64_t>(2, (info_.frameCount - fft_.getSize() / 2) / hopFrames_) + kLeadInHops),
      window_(createHannWindow(fft_.getSize())),
      windowed_(fft_.getSize()),
      real_(fft_.getBinCount()),
      imaginary_(fft_.getBinCount()) {
  const double lastBin =
      std::min<double>(fft_.getBinCount() - 2, kHighestOnsetHz * fft_.getSize() / info_.sampleRate);
  for (double bin = 1; bin <= lastBin; bin = std::max(bin + 1, bin * std::exp2(1 / kOnsetBandsPerOctave)))
    bandEdges_.push_back(static_cast<int>(bin));
  for (std::vector<float>& levels : levels_)
    levels.resize(fft_.getBinCount() + bandEdges_.size() + kLaneCount);
}

double OnsetDetector::getProgress() const {
  return static_cast<double>(flux_.size()) / static_cast<double>(hopCount_);
}

ErrorCode OnsetDetector::runStep() {
  if (scannedFrames_ < info_.frameCount) return measurePeak();
  if (peak_ == 0) return ErrorCode::none;
  return static_cast<int64_t>(flux_.size()) < hopCount_ ? measureFlux() : pickOnsets();
}

ErrorCode OnsetDetector::readMono(int64_t startFrame, int frameCount) {
  for (std::vector<float>& samples : samples_) samples.resize(frameCount);
  TACTUS_RETURN_ON_ERROR(reader_.readFrames(startFrame, frameCount, samples_[0].data(), samples_[1].data()));
  for (int frame = 0; frame < frameCount && info_.channelCount == 2; ++frame)
    samples_[0][frame] += kRightChannelWeight * samples_[1][frame];
  return ErrorCode::none;
}

ErrorCode OnsetDetector::measurePeak() {
  const int frameCount = kOnsetHopsPerStep * hopFrames_;
  TACTUS_RETURN_ON_ERROR(readMono(scannedFrames_, frameCount));
  Float4 peaks = broadcast4(peak_);
  for (int frame = 0; frame < frameCount; frame += kLaneCount)
    peaks = max4(peaks, abs4(load4(samples_[0].data() + frame)));
  peak_ = getMaximumLane(peaks);
  scannedFrames_ += frameCount;
  return ErrorCode::pending;
}

ErrorCode OnsetDetector::measureFlux() {
  const auto firstHop = static_cast<int64_t>(flux_.size());
  const int hopCount = static_cast<int>(std::min<int64_t>(kOnsetHopsPerStep, hopCount_ - firstHop));
  TACTUS_RETURN_ON_ERROR(readMono((firstHop - kLeadInHops) * hopFrames_ - fft_.getSize() / 2,
                                  hopCount * hopFrames_ + fft_.getSize()));
  for (ptrdiff_t hop = 0; hop < hopCount; ++hop) appendFlux(samples_[0].data() + hop * hopFrames_);
  return ErrorCode::pending;
}

void OnsetDetector::applyWindow(const float* samples) {
  for (int frame = 0; frame < fft_.getSize(); frame += kLaneCount)
    store4(windowed_.data() + frame, load4(samples + frame) * load4(window_.data() + frame));
}

void OnsetDetector::appendFlux(const float* samples) {
  applyWindow(samples);
  fft_.transformForward(windowed_.data(), real_.data(), imaginary_.data());

  const float scale = 4 / (static_cast<float>(fft_.getSize()) * peak_);
  const int binCount = bandEdges_.back() / kLaneCount * kLaneCount;
  std::vector<float>& levels = levels_[flux_.size() % kLevelHistoryHops];
  for (int bin = 0; bin <= binCount; bin += kLaneCount) {
    const Float4 real = load4(real_.data() + bin) * scale;
    const Float4 imaginary = load4(imaginary_.data() + bin) * scale;
    const Float4 powers = real * real + imaginary * imaginary;
    store4(real_.data() + bin, powers);
    store4(levels.data() + bin, 0.5f * getLogarithm4(1 + powers * (1 / (kBinLevelFloor * kBinLevelFloor))));
  }
  const int bandCount = static_cast<int>(bandEdges_.size()) - 1;
  float* bandLevels = levels.data() + binCount;
  for (int band = 0; band < bandCount; ++band) {
    float power = 0;
    for (int bin = bandEdges_[band]; bin < bandEdges_[band + 1]; ++bin) power += real_[bin];
    bandLevels[band] = getLogarithm4(broadcast4(1 + std::sqrt(power) / kBandLevelFloor))[0];
  }
  flux_.push_back(measureRise(0, binCount) + kBandFluxWeight * measureRise(binCount, bandCount));

  // Later hops compare with the loudest of neighbouring bands, so that vibrato is not a rise.
  float lowerLevel = 0;
  for (int band = 0; band < bandCount; ++band) {
    const float level = bandLevels[band];
    bandLevels[band] = std::max({lowerLevel, level, bandLevels[band + 1]});
    lowerLevel = level;
  }
}

// The mean rise of this hop's levels above the highest of those two to four hops earlier.
float OnsetDetector::measureRise(int firstIndex, int count) const {
  const auto getLevels = [&](size_t hopsAgo) {
    return levels_[(flux_.size() + kLevelHistoryHops - hopsAgo) % kLevelHistoryHops].data() + firstIndex;
  };
  const float* levels[] = {getLevels(0), getLevels(2), getLevels(3), getLevels(4)};
  Float4 rises = {};
  for (int index = 0; index < count; index += kLaneCount) {
    const Float4 earlier =
        max4(load4(levels[1] + index), max4(load4(levels[2] + index), load4(levels[3] + index)));
    rises += max4(load4(levels[0] + index) - earlier, Float4{});
  }
  return sumLanes(rises) / static_cast<float>(count);
}

float OnsetDetector::getPeakStrength(int64_t hopIndex) const {
  const auto getFlux = [this](int64_t index) {
    return index >= 0 && index < hopCount_ ? flux_[index] : 0.0f;
  };
  const float flux = flux_[hopIndex];
  for (int distance = 1; distance <= kFluxPeakHops; ++distance) {
    if (getFlux(hopIndex - distance) >= flux || getFlux(hopIndex + distance) > flux) return 0;
  }
  float sum = 0;
  for (int distance = -kFluxMeanHops; distance <= kFluxMeanHops; ++distance)
    sum += getFlux(hopIndex + distance);
  return flux - sum / (2 * kFluxMeanHops + 1);
}

ErrorCode OnsetDetector::pickOnsets() {
  const int64_t endHop = std::min(hopCount_, pickedHops_ + int64_t{16} * kOnsetHopsPerStep);
  for (; pickedHops_ < endHop; ++pickedHops_) {
    Onset onset{0, 0, getPeakStrength(pickedHops_)};
    if (onset.strength < kMinimumOnsetStrength) continue;
    TACTUS_RETURN_ON_ERROR(locateAttack((pickedHops_ - kLeadInHops) * hopFrames_, onset.frame));
    if (!onsets_.empty() && onset.frame <= onsets_.back().frame) continue;
    TACTUS_RETURN_ON_ERROR(locateStart(onset));
    onsets_.push_back(onset);
  }
  return pickedHops_ < hopCount_ ? ErrorCode::pending : ErrorCode::none;
}

// Finds where the filtered energy just after a frame most exceeds the energy just before it. The search
// starts at `samples`, and the result counts from there.
OnsetDetector::EnergyRise OnsetDetector::findEnergyRise(const float* samples,
                                                        const AttackFilter& filter) const {
  const int pastFrames = convertToFrames(kAttackPastSeconds);
  const int futureFrames = convertToFrames(kAttackFutureSeconds);
  const int searchFrames = convertToFrames(kAttackSearchBeforeSeconds + kAttackSearchAfterSeconds);
  const int frameCount = pastFrames + searchFrames + futureFrames + 1;
  std::vector<double> energySums(frameCount + kLaneCount);
  for (int frame = 1; frame < frameCount; frame += kLaneCount) {
    const Float4 errors = getPredictionErrors(filter, samples - pastFrames + frame);
    for (int lane = 0; lane < kLaneCount; ++lane)
      energySums[frame + lane] = energySums[frame + lane - 1] + errors[lane] * errors[lane];
  }
  const double floorEnergy = 1e-3 * energySums[frameCount - 1] / frameCount;
  double bestRatio = 0;
  int bestFrame = pastFrames;
  for (int frame = pastFrames; frame < pastFrames + searchFrames; ++frame) {
    const double futureEnergy = (energySums[frame + futureFrames] - energySums[frame]) / futureFrames;
    const double pastEnergy =
        (energySums[frame] - energySums[frame - pastFrames]) / pastFrames + floorEnergy + 1e-30;
    if (futureEnergy <= bestRatio * pastEnergy) continue;
    bestRatio = futureEnergy / pastEnergy;
    bestFrame = frame;
  }
  // Out of silence, every frame up to the attack scores alike.
  const double attackEnergy =
      std::lerp(energySums[bestFrame], energySums[bestFrame + futureFrames], kAttackEnergyShare);
  while (energySums[bestFrame + 1] < attackEnergy) ++bestFrame;
  return {bestFrame - pastFrames, bestRatio};
}

// The attack is the rise of what the earlier audio does not predict, so that neither a ringing bass nor a
// cymbal hides it. That favours treble, so a clear rise of the whole signal wins when it comes first, as a
// kick's just before a hi-hat.
ErrorCode OnsetDetector::locateAttack(int64_t centreFrame, int64_t& attackFrame) {
  const int64_t firstFrame = centreFrame - convertToFrames(kAttackSearchBeforeSeconds);
  const int laterFrames =
      convertToFrames(kAttackSearchBeforeSeconds + kAttackSearchAfterSeconds + kAttackFutureSeconds) +
      kLaneCount;
  TACTUS_RETURN_ON_ERROR(readMono(firstFrame - fft_.getSize(), fft_.getSize() + laterFrames));
  applyWindow(samples_[0].data());
  const float* samples = samples_[0].data() + fft_.getSize();
  const EnergyRise unpredicted = findEnergyRise(
      samples, fitPredictionErrorFilter<kAttackPredictionOrder>(windowed_.data(), fft_.getSize()));
  const EnergyRise whole = findEnergyRise(samples, AttackFilter{});
  const int frame =
      whole.ratio >= kClearRiseRatio ? std::min(whole.frame, unpredicted.frame) : unpredicted.frame;
  attackFrame = std::clamp<int64_t>(firstFrame + frame - convertToFrames(kAttackMarginSeconds), 0,
                                    info_.frameCount - 1);
  return ErrorCode::none;
}

// In a roll, the decay of the previous hit would pass for a swell, so the search stops halfway to it.
ErrorCode OnsetDetector::locateStart(Onset& onset) {
  int64_t earliestFrame = 0;
  if (!onsets_.empty()) {
    const Onset& previous = onsets_.back();
    const bool isPrecursor = previous.strength < kPrecursorStrengthRatio * onset.strength;
    earliestFrame = 1 + (isPrecursor ? previous.startFrame : (previous.frame + onset.frame) / 2);
  }
  const int pastFrames = startLocator_.getPastFrames();
  TACTUS_RETURN_ON_ERROR(readMono(onset.frame - pastFrames, pastFrames + startLocator_.getFutureFrames()));
  const int leadFrames =
      startLocator_.measureLeadFrames(samples_[0].data() + pastFrames, onset.frame - earliestFrame);
  onset.startFrame = std::max(earliestFrame, onset.frame - leadFrames - convertToFrames(kStartMarginSeconds));
  return ErrorCode::none;
}

}  // namespace tactus
