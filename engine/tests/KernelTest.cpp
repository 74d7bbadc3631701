// The SIMD kernels against their definitions. These also run as NEON code under emulation.
#include <doctest/doctest.h>

#include <complex>
#include <random>

#include "dsp/Fft.h"
#include "dsp/Interpolator.h"
#include "dsp/StateVariableFilter.h"
#include "dsp/StereoGain.h"

namespace tactus {
namespace {

std::vector<float> createNoise(int count) {
  std::mt19937 random(1);
  std::vector<float> samples(count);
  for (float& sample : samples) sample = std::uniform_real_distribution<float>(-1, 1)(random);
  return samples;
}

TEST_CASE("the FFT equals the discrete Fourier transform") {
  constexpr int kSize = 128;
  const std::vector<float> samples = createNoise(kSize);
  float real[kSize / 2 + 1];
  float imaginary[kSize / 2 + 1];
  Fft(kSize).transformForward(samples.data(), real, imaginary);
  for (int bin = 0; bin <= kSize / 2; ++bin) {
    std::complex<double> expected;
    for (int frame = 0; frame < kSize; ++frame)
      expected += std::polar(1.0, -2 * M_PI * bin * frame / kSize) * static_cast<double>(samples[frame]);
    CHECK(std::abs(std::complex<double>(real[bin], imaginary[bin]) - expected) < 1e-4);
  }
}

TEST_CASE("the inverse FFT restores the samples") {
  constexpr int kSize = 2048;
  const std::vector<float> samples = createNoise(kSize);
  std::vector<float> real(kSize), imaginary(kSize), restored(kSize);
  Fft fft(kSize);
  fft.transformForward(samples.data(), real.data(), imaginary.data());
  fft.transformInverse(real.data(), imaginary.data(), restored.data());
  for (int frame = 0; frame < kSize; ++frame) REQUIRE(std::abs(restored[frame] - samples[frame]) < 1e-5f);
}

// Resamples a sine from 44.1 to 48 kHz and returns the largest error in dB.
double measureInterpolationErrorDb(InterpolationQuality quality, double frequencyHz) {
  constexpr double kRate = 44100.0 / 48000;
  const auto getSample = [frequencyHz](double frame) {
    return std::sin(2 * M_PI * frequencyHz * frame / 44100);
  };
  float source[600];
  float output[501];
  for (int frame = 0; frame < 600; ++frame) source[frame] = static_cast<float>(getSample(frame - 8));
  interpolateFrames(quality, source + 8, 0, static_cast<FixedFrames>(kRate * kFixedFrameScale), 501, output);
  double error = 0;
  for (int frame = 0; frame < 501; ++frame)
    error = std::max(error, std::abs(output[frame] - getSample(frame * kRate)));
  return 20 * std::log10(error);
}

TEST_CASE("a pad's interpolation is within -60 dB up to 10 kHz") {
  for (const double hz : {100, 1000, 5000, 10000})
    CHECK(measureInterpolationErrorDb(InterpolationQuality::voice, hz) < -60);
}

TEST_CASE("a clip's interpolation is within -70 dB up to 14 kHz") {
  for (const double hz : {100, 1000, 10000, 14000})
    CHECK(measureInterpolationErrorDb(InterpolationQuality::clip, hz) < -70);
}

TEST_CASE("a Butterworth low-pass is 3 dB down at its cutoff") {
  constexpr float kCutoff = 1.0f / 32;
  const SvfCoefficients coefficients = designLowPass(kCutoff, 0.70710678f);
  SvfState states[2];
  AudioBlock block;
  for (int index = 0; index < 8; ++index) {
    for (int frame = 0; frame < kBlockFrames; ++frame)
      block.channels[0][frame] = getSine(kCutoff * static_cast<float>(frame));
    filterChannels(block, states, coefficients, coefficients);
  }
  CHECK(*std::max_element(block.channels[0], block.channels[0] + kBlockFrames) ==
        doctest::Approx(0.7071).epsilon(0.001));
}

TEST_CASE("the vector exponential and logarithm match libm") {
  for (const float noise : createNoise(200)) {
    CHECK(exponentiate4(broadcast4(20 * noise))[3] / std::exp2(20 * noise) ==
          doctest::Approx(1).epsilon(1e-5));
    CHECK(std::abs(getLogarithm4(broadcast4(std::exp2(20 * noise)))[1] - 20 * noise) < 4e-4f);
  }
}

TEST_CASE("pan keeps the power of a mono signal") {
  for (const float pan : {-1.0f, -0.3f, 0.0f, 0.8f, 1.0f}) {
    StereoGain gain;
    gain.setTarget(1, pan);
    gain.jumpToTarget();
    AudioBlock block;
    block.channels[0][9] = 1;
    gain.applyGain(block, block, /*keepsMono=*/false);
    CHECK(std::hypot(block.channels[0][9], block.channels[1][9]) == doctest::Approx(1));
  }
}

}  // namespace
}  // namespace tactus
