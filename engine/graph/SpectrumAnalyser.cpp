#include "graph/SpectrumAnalyser.h"

#include "dsp/StereoGain.h"

namespace tactus {

void SpectrumAnalyser::addBlock(const AudioBlock& block) {
  const float gain = 1 / static_cast<float>(block.channelCount);
  for (int channel = 0; channel < block.channelCount; ++channel)
    addScaledSamples(block.channels[channel], gain, gain, blockSum_);
}

void SpectrumAnalyser::finishBlock() {
  const uint32_t start = frameIndex_.load(std::memory_order_relaxed);
  for (int frame = 0; frame < kBlockFrames; ++frame) {
    ring_[(start + frame) % kRingFrames].store(blockSum_[frame], std::memory_order_relaxed);
    blockSum_[frame] = 0;
  }
  frameIndex_.store(start + kBlockFrames, std::memory_order_release);
}

void SpectrumAnalyser::appendBands(float sampleRate, std::vector<double>& values) {
  const uint32_t start = frameIndex_.load(std::memory_order_acquire) - kFftSize;
  std::vector<float> samples(kFftSize);
  for (int frame = 0; frame < kFftSize; ++frame)
    samples[frame] = ring_[(start + frame) % kRingFrames].load(std::memory_order_relaxed) * window_[frame];
  std::vector<float> real(fft_.getBinCount());
  std::vector<float> imaginary(fft_.getBinCount());
  fft_.transformForward(samples.data(), real.data(), imaginary.data());

  const auto getBinPower = [&](int bin) {
    return bin < fft_.getBinCount() ? real[bin] * real[bin] + imaginary[bin] * imaginary[bin] : 0.0f;
  };
  const auto getEdgeBin = [&](int band) {
    return 20 * std::pow(1000.0f, static_cast<float>(band) / kBandCount) * kFftSize / sampleRate;
  };
  // Under a Hann window, a full-scale sine peaks at a quarter of the size.
  constexpr float kFullScalePower = kFftSize / 4.0f * (kFftSize / 4.0f);
  for (int band = 0; band < kBandCount; ++band) {
    const float lowBin = getEdgeBin(band);
    const float highBin = getEdgeBin(band + 1);
    // A low band is narrower than a bin, so it reads between the two nearest.
    const float centreBin = (lowBin + highBin) / 2;
    const int lowerBin = static_cast<int>(centreBin);
    float power =
        std::lerp(getBinPower(lowerBin), getBinPower(lowerBin + 1), centreBin - static_cast<float>(lowerBin));
    for (int bin = static_cast<int>(lowBin) + 1; static_cast<float>(bin) <= highBin; ++bin)
      power = std::max(power, getBinPower(bin));
    values.push_back(10 * std::log10(std::max(power / kFullScalePower, 1e-12f)));
  }
}

}  // namespace tactus
