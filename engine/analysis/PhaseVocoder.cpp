#include "analysis/PhaseVocoder.h"

#include <algorithm>
#include <cmath>

namespace tactus {
namespace {

// A bin belongs to an attack when its power rises by 3 dB across it.
constexpr float kAttackPowerRise = 2;
// Squared Hann windows at a quarter-window hop sum to 1.5.
constexpr float kOverlapGain = 1 / 1.5f;

}  // namespace

PhaseVocoder::PhaseVocoder(AudioFileReader& reader, int fftSize, double bandwidth)
    : reader_(reader),
      channelCount_(reader.getInfo().channelCount),
      fft_(fftSize),
      usedBinCount_(static_cast<int>(std::min(1.0, bandwidth) * fft_.getBinCount())),
      window_(createHannWindow(fftSize)),
      powers_(fft_.getBinCount()),
      attackPowers_(fft_.getBinCount()),
      isAttackBin_(fft_.getBinCount()) {
  for (int channel = 0; channel < 2; ++channel) {
    samples_[channel] = overlap_[channel] = std::vector<float>(fftSize);
    for (Spectrum* spectrum : {&input_, &earlierInput_, &output_})
      spectrum->real[channel] = spectrum->imaginary[channel] = powers_;
  }
}

ErrorCode PhaseVocoder::analyseWindow(int64_t centreFrame, Spectrum& spectrum) {
  const int size = fft_.getSize();
  TACTUS_RETURN_ON_ERROR(
      reader_.readFrames(centreFrame - size / 2, size, samples_[0].data(), samples_[1].data()));
  for (int channel = 0; channel < channelCount_; ++channel) {
    float* samples = samples_[channel].data();
    for (int frame = 0; frame < size; ++frame) samples[frame] *= window_[frame];
    fft_.transformForward(samples, spectrum.real[channel].data(), spectrum.imaginary[channel].data());
  }
  return ErrorCode::none;
}

void PhaseVocoder::measurePowers(const Spectrum& spectrum, std::vector<float>& powers) const {
  std::fill(powers.begin(), powers.end(), 0.0f);
  for (int channel = 0; channel < channelCount_; ++channel) {
    const float* real = spectrum.real[channel].data();
    const float* imaginary = spectrum.imaginary[channel].data();
    for (int bin = 0; bin < usedBinCount_; ++bin)
      powers[bin] += real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
  }
}

// Compares the window that ends at the attack with one that has it near its centre.
ErrorCode PhaseVocoder::findAttackBins(int64_t attackFrame) {
  attackFrame_ = attackFrame;
  TACTUS_RETURN_ON_ERROR(analyseWindow(attackFrame - fft_.getSize() / 2, earlierInput_));
  measurePowers(earlierInput_, powers_);
  TACTUS_RETURN_ON_ERROR(analyseWindow(attackFrame + fft_.getSize() / 8, earlierInput_));
  measurePowers(earlierInput_, attackPowers_);
  for (int bin = 0; bin < usedBinCount_; ++bin)
    isAttackBin_[bin] = attackPowers_[bin] >= kAttackPowerRise * powers_[bin];
  return ErrorCode::none;
}

ErrorCode PhaseVocoder::appendHop(const MappedPosition& position, std::vector<float> (&output)[2]) {
  const bool isAtAttack = position.attackFrame >= 0;
  if (isAtAttack && position.attackFrame != attackFrame_)
    TACTUS_RETURN_ON_ERROR(findAttackBins(position.attackFrame));
  if (position.inputFrame - getHopFrames() == inputFrame_) {
    std::swap(input_, earlierInput_);
  } else {
    TACTUS_RETURN_ON_ERROR(analyseWindow(position.inputFrame - getHopFrames(), earlierInput_));
  }
  inputFrame_ = position.inputFrame;
  TACTUS_RETURN_ON_ERROR(analyseWindow(inputFrame_, input_));
  rotatePeaks(isAtAttack);
  overlapWindow(output);
  return ErrorCode::none;
}

// Each peak owns the bins from the trough before it to the trough after it.
void PhaseVocoder::rotatePeaks(bool isAtAttack) {
  measurePowers(input_, powers_);
  for (int firstBin = 0; firstBin < usedBinCount_;) {
    int peakBin = firstBin;
    while (peakBin + 1 < usedBinCount_ && powers_[peakBin + 1] >= powers_[peakBin]) ++peakBin;
    int endBin = peakBin + 1;
    while (endBin < usedBinCount_ && powers_[endBin] < powers_[endBin - 1]) ++endBin;
    rotateBins(firstBin, endBin, peakBin, isAtAttack && isAttackBin_[peakBin]);
    firstBin = endBin;
  }
}

// The rotation takes the input of one hop ago to the previous output, so the new output continues that one.
void PhaseVocoder::rotateBins(int firstBin, int endBin, int peakBin, bool keepsPhase) {
  float cosine = 0;
  float sine = 0;
  for (int channel = 0; channel < channelCount_ && !keepsPhase; ++channel) {
    const float outputReal = output_.real[channel][peakBin];
    const float outputImaginary = output_.imaginary[channel][peakBin];
    cosine += outputReal * earlierInput_.real[channel][peakBin] +
              outputImaginary * earlierInput_.imaginary[channel][peakBin];
    sine += outputImaginary * earlierInput_.real[channel][peakBin] -
            outputReal * earlierInput_.imaginary[channel][peakBin];
  }
  const float length = std::sqrt(cosine * cosine + sine * sine);
  cosine = length > 1e-15f ? cosine / length : 1;
  sine = length > 1e-15f ? sine / length : 0;
  for (int channel = 0; channel < channelCount_; ++channel) {
    for (int bin = firstBin; bin < endBin; ++bin) {
      const float real = input_.real[channel][bin];
      const float imaginary = input_.imaginary[channel][bin];
      output_.real[channel][bin] = real * cosine - imaginary * sine;
      output_.imaginary[channel][bin] = real * sine + imaginary * cosine;
    }
  }
}

void PhaseVocoder::overlapWindow(std::vector<float> (&output)[2]) {
  const int hopFrames = getHopFrames();
  for (int channel = 0; channel < channelCount_; ++channel) {
    float* samples = samples_[channel].data();
    std::vector<float>& overlap = overlap_[channel];
    fft_.transformInverse(output_.real[channel].data(), output_.imaginary[channel].data(), samples);
    for (int frame = 0; frame < fft_.getSize(); ++frame)
      overlap[frame] += samples[frame] * window_[frame] * kOverlapGain;
    output[channel].insert(output[channel].end(), overlap.begin(), overlap.begin() + hopFrames);
    std::fill(std::copy(overlap.begin() + hopFrames, overlap.end(), overlap.begin()), overlap.end(), 0.0f);
  }
}

}  // namespace tactus
