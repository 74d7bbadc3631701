// Voice allocation and expression, on an analog synth that plays plain sines.
#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>
#include <map>
#include <string>
#include <vector>

#include "instruments/VoicePool.h"

namespace tactus {
namespace {

constexpr float kSynthTestRate = 48000;
// Close to 100 Hz.
constexpr float kLowTestPitch = 43;

std::unique_ptr<Instrument> createSineSynth(VoiceMode mode = VoiceMode::poly) {
  std::map<std::string, float> values = {{"wave1", 3},
                                         {"cutoff", 20000},
                                         {"attack", 1},
                                         {"sustain", 1},
                                         {"release", 10},
                                         {"vibratoRate", 5},
                                         {"voiceMode", static_cast<float>(mode)}};
  auto synth = createSynth("va");
  const ParameterNames names = synth->getParameterNames();
  std::vector<float> orderedValues(static_cast<size_t>(names.count));
  for (size_t index = 0; index < orderedValues.size(); ++index)
    orderedValues[index] = values[names.names[index]];
  synth->prepareBuffers(kSynthTestRate, 1);
  synth->setParameters(orderedValues.data());
  return synth;
}

std::vector<float> renderSynthBlocks(Instrument& synth, int blockCount, std::vector<float> samples = {}) {
  for (int index = 0; index < blockCount; ++index) {
    AudioBlock block;
    if (synth.getActiveVoiceCount() > 0) synth.renderBlock(block, {});
    samples.insert(samples.end(), block.channels[0], block.channels[0] + kBlockFrames);
  }
  return samples;
}

// Counts rising zero crossings over `blockCount` blocks.
double measureSynthFrequency(Instrument& synth, int blockCount = 750) {
  const std::vector<float> samples = renderSynthBlocks(synth, blockCount);
  int crossingCount = 0;
  for (size_t frame = 1; frame < samples.size(); ++frame)
    crossingCount += samples[frame - 1] < 0 && samples[frame] >= 0 ? 1 : 0;
  return crossingCount * kSynthTestRate / static_cast<double>(samples.size());
}

// In units of the largest step of one sine at kLowTestPitch.
float measureRelativeStep(const std::vector<float>& samples) {
  const auto findLargestStep = [](const std::vector<float>& signal) {
    float largestStep = 0;
    for (size_t frame = 1; frame < signal.size(); ++frame)
      largestStep = std::max(largestStep, std::fabs(signal[frame] - signal[frame - 1]));
    return largestStep;
  };
  const auto synth = createSineSynth();
  synth->startNote({1, kLowTestPitch, 1, 0});
  renderSynthBlocks(*synth, 4);
  return findLargestStep(samples) / findLargestStep(renderSynthBlocks(*synth, 20));
}

}  // namespace

TEST_CASE("a synth note starts on its frame offset") {
  const auto early = createSineSynth();
  const auto late = createSineSynth();
  early->startNote({1, 60, 1, 0});
  late->startNote({1, 60, 1, 37});
  const std::vector<float> expected = renderSynthBlocks(*early, 4, std::vector<float>(37));
  const std::vector<float> actual = renderSynthBlocks(*late, 4);
  CHECK(std::equal(actual.begin(), actual.end(), expected.begin()));
}

TEST_CASE("a synth note that is released in its first block still sounds") {
  const auto synth = createSineSynth();
  synth->startNote({1, 72, 1, 0});
  synth->releaseNote(1, 10);
  const std::vector<float> samples = renderSynthBlocks(*synth, 10);
  CHECK(*std::max_element(samples.begin(), samples.end()) > 0.1f);
}

TEST_CASE("a synth has no active voice after its release time") {
  const auto synth = createSineSynth();
  synth->startNote({1, 60, 1, 0});
  renderSynthBlocks(*synth, 10);
  synth->releaseNote(1, 0);
  renderSynthBlocks(*synth, 10);
  CHECK(synth->getActiveVoiceCount() == 0);
}

TEST_CASE("overlapping synth notes of one pitch end separately") {
  const auto synth = createSineSynth();
  synth->startNote({1, 60, 1, 0});
  synth->startNote({2, 60, 1, 0});
  synth->releaseNote(1, 0);
  renderSynthBlocks(*synth, 20);
  CHECK(synth->getActiveVoiceCount() == 1);
}

TEST_CASE("a synth keeps its polyphony when more notes are held") {
  const auto synth = createSineSynth();
  for (uint32_t noteId = 0; noteId < 100; ++noteId) synth->startNote({noteId, 60, 1, 0});
  renderSynthBlocks(*synth, 10);
  CHECK(synth->getActiveVoiceCount() == VoicePool::kPolyphony);
}

TEST_CASE("a stolen synth voice makes no click") {
  const auto synth = createSineSynth();
  synth->startNote({0, kLowTestPitch, 1, 0});
  // Two blocks end near the sine's crest. The other notes are too low to move by much.
  const std::vector<float> start = renderSynthBlocks(*synth, 2);
  for (uint32_t noteId = 1; noteId <= VoicePool::kPolyphony; ++noteId) synth->startNote({noteId, -100, 1, 0});
  const std::vector<float> samples = renderSynthBlocks(*synth, 10, start);
  CHECK(std::fabs(samples.back()) < 0.1f * start.back());
  CHECK(measureRelativeStep(samples) < 4);
}

TEST_CASE("fading out a synth's voices makes no click") {
  const auto synth = createSineSynth();
  synth->startNote({1, kLowTestPitch, 1, 0});
  const std::vector<float> start = renderSynthBlocks(*synth, 2);
  synth->fadeOutVoices(0);
  CHECK(measureRelativeStep(renderSynthBlocks(*synth, 6, start)) < 4);
  CHECK(synth->getActiveVoiceCount() == 0);
}

TEST_CASE("a single-voice synth returns to the key that is still down") {
  for (const VoiceMode mode : {VoiceMode::mono, VoiceMode::legato}) {
    const auto synth = createSineSynth(mode);
    synth->startNote({1, 69, 1, 0});
    synth->startNote({2, 81, 1, 0});
    CHECK(measureSynthFrequency(*synth) == doctest::Approx(880).epsilon(0.005));
    synth->releaseNote(2, 0);
    CHECK(measureSynthFrequency(*synth) == doctest::Approx(440).epsilon(0.005));
  }
}

TEST_CASE("fading out a synth's voices clears the mono note stack") {
  const auto synth = createSineSynth(VoiceMode::legato);
  synth->startNote({1, 60, 1, 0});
  synth->fadeOutVoices(0);
  synth->startNote({2, 64, 1, 0});
  synth->releaseNote(2, 0);
  renderSynthBlocks(*synth, 20);
  CHECK(synth->getActiveVoiceCount() == 0);
}

TEST_CASE("pitch bend moves a held synth note") {
  const auto synth = createSineSynth();
  synth->startNote({1, 69, 1, 0});
  renderSynthBlocks(*synth, 10);
  synth->setExpression({12, 0});
  renderSynthBlocks(*synth, 50);
  CHECK(measureSynthFrequency(*synth) == doctest::Approx(880).epsilon(0.005));
}

TEST_CASE("the modulation wheel adds vibrato") {
  const auto synth = createSineSynth();
  synth->setExpression({0, 1});
  synth->startNote({1, 105, 1, 0});
  // 75 blocks are half a cycle of the 5 Hz vibrato.
  const double risingHz = measureSynthFrequency(*synth, 75);
  CHECK(risingHz > 1.03 * measureSynthFrequency(*synth, 75));
}

}  // namespace tactus
