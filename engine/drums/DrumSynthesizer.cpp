// Mixes a recipe's layers and passes them through saturation, a room and an early sampler.
#include "drums/DrumSynthesizer.h"

#include "drums/DrumLayer.h"
#include "dsp/FastMath.h"
#include "effects/EffectFactories.h"

namespace tactus {
namespace {

constexpr float kDrumPeak = 0.891f;
constexpr float kMaximumDrumSeconds = 8;
// The last tenth of a sound fades out.
constexpr float kDrumFadeRatio = 0.1f;

struct DrumEffectValue {
  std::string_view name;
  float value;
};

// Returns the left channel of `samples` after `effect`. Parameters that `values` does not name are 0.
std::vector<float> applyDrumEffect(Effect& effect, std::initializer_list<DrumEffectValue> values,
                                   float sampleRate, std::vector<float> samples) {
  const ParameterNames names = effect.getParameterNames();
  std::vector<float> orderedValues(static_cast<size_t>(names.count));
  for (size_t index = 0; index < orderedValues.size(); ++index) {
    for (const DrumEffectValue& entry : values) {
      if (entry.name == names.names[index]) orderedValues[index] = entry.value;
    }
  }
  effect.prepareBuffers(sampleRate, 0);
  effect.setParameters(orderedValues.data());
  for (size_t frame = 0; frame < samples.size(); frame += kBlockFrames) {
    AudioBlock block;
    __builtin_memcpy(block.channels[0], &samples[frame], sizeof block.channels[0]);
    effect.processBlock(block, {});
    __builtin_memcpy(&samples[frame], block.channels[0], sizeof block.channels[0]);
  }
  return samples;
}

void saturateDrum(float drive, std::vector<float>& samples) {
  scaleDrumToPeak(drive, samples);
  for (size_t frame = 0; frame < samples.size(); frame += kLaneCount)
    store4(&samples[frame], saturate4(load4(&samples[frame])));
}

void addDrumRoom(float level, float decaySeconds, float sampleRate, std::vector<float>& samples) {
  const std::vector<float> room = applyDrumEffect(*createReverb(),
                                                  {{"size", 0.12f},
                                                   {"decay", decaySeconds},
                                                   {"damping", 0.3f},
                                                   {"preDelay", 5},
                                                   {"lowCut", 200},
                                                   {"width", 1},
                                                   {"mix", 1}},
                                                  sampleRate, samples);
  for (size_t frame = 0; frame < samples.size(); ++frame)
    samples[frame] += room[frame] * level / kMonoToStereoGain;
}

void fadeOutDrum(std::vector<float>& samples) {
  const float fadeFrames = kDrumFadeRatio * static_cast<float>(samples.size());
  for (size_t frame = 0; frame < samples.size(); ++frame) {
    samples[frame] *= minFloat(1, static_cast<float>(samples.size() - 1 - frame) / fadeFrames);
  }
}

}  // namespace

std::vector<float> synthesizeDrum(const Json& recipe, int sampleRate) {
  const auto rate = static_cast<float>(sampleRate);
  const float roomSeconds = recipe["roomMs"].getFloat() * 0.001f;
  float seconds = roomSeconds;
  for (const Json& layer : recipe["layers"].getItems())
    seconds = maxFloat(seconds, getDrumLayerSeconds(layer));
  const auto frameCount =
      static_cast<size_t>(clampFloat(seconds * (1 + kDrumFadeRatio), 0, kMaximumDrumSeconds) * rate);
  std::vector<float> samples((frameCount / kBlockFrames + 1) * kBlockFrames);

  NoiseSource noise(static_cast<uint32_t>(clampFloat(seconds, 0, kMaximumDrumSeconds) * 1000));
  for (const Json& layer : recipe["layers"].getItems()) addDrumLayer(layer, rate, noise, samples);
  if (!recipe["drive"].isNull()) saturateDrum(recipe["drive"].getFloat(), samples);
  if (roomSeconds > 0) addDrumRoom(recipe["roomLevel"].getFloat(), roomSeconds, rate, samples);
  if (!recipe["bitDepth"].isNull()) {
    scaleDrumToPeak(1, samples);
    samples = applyDrumEffect(
        *createBitcrusher(),
        {{"bits", recipe["bitDepth"].getFloat()}, {"rate", recipe["holdRateHz"].getFloat(rate)}, {"mix", 1}},
        rate, samples);
  }
  if (!recipe["lowPassHz"].isNull()) applyDrumLowPass(recipe["lowPassHz"].getFloat(), rate, samples);
  fadeOutDrum(samples);
  scaleDrumToPeak(kDrumPeak, samples);
  return samples;
}

}  // namespace tactus
