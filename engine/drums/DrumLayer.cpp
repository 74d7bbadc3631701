// The sources, filters and envelope of a drum layer.
#include "drums/DrumLayer.h"

#include "dsp/StateVariableFilter.h"

namespace tactus {
namespace {

// In cycles per frame.
constexpr float kHighestDrumPartial = 0.46f;
constexpr float kDefaultDrumQ = 0.7071f;
// A layer is rendered until it has fallen by 1.3 times 60 dB.
constexpr float kRenderedDecayRatio = 1.3f;
// Each burst of a clap falls this far before the next one.
constexpr float kBurstFallDb = -20;
// 0 spaces a plate's modes evenly in pitch, 1 evenly in frequency as on a flat plate.
constexpr float kPlateSpacing = 0.6f;

struct DrumPartial {
  float frequencyHz;
  float level;
  // How many times faster than the layer's envelope it decays.
  float decayRatio;
  float startPhase;
};

float getLayerSeconds(const Json& layer, const char* key) { return layer[key].getFloat() * 0.001f; }

float getDecayStartSeconds(const Json& layer) {
  return layer["burstCount"].getFloat() * getLayerSeconds(layer, "burstMs") +
         getLayerSeconds(layer, "attackMs") + getLayerSeconds(layer, "holdMs");
}

float getDecaySeconds(const Json& layer) { return maxFloat(0.001f, getLayerSeconds(layer, "decayMs")); }

// Gives the frequency ratio of a layer's sweep at a time in seconds.
struct DrumSweep {
  explicit DrumSweep(const Json& layer)
      : octaves(layer["sweepOctaves"].getFloat()),
        timeConstant(maxFloat(0.0005f, getLayerSeconds(layer, "sweepMs"))) {}

  float getRatio(float seconds) const {
    return octaves == 0 ? 1 : std::exp2(octaves * std::exp(-seconds / timeConstant));
  }

  float octaves;
  float timeConstant;
};

std::vector<DrumPartial> listModePartials(const Json& layer) {
  const float frequencyHz = layer["frequencyHz"].getFloat();
  std::vector<DrumPartial> partials;
  for (const Json& item : layer["ratios"].getItems()) {
    const float ratio = item.getFloat(1);
    partials.push_back({frequencyHz * ratio, std::pow(ratio, -layer["rolloff"].getFloat()),
                        std::pow(ratio, layer["damping"].getFloat()), 0});
  }
  if (partials.empty()) partials.push_back({frequencyHz, 1, 1, 0});
  return partials;
}

std::vector<DrumPartial> listSquarePartials(const Json& layer, float sampleRate, NoiseSource& noise) {
  std::vector<DrumPartial> partials;
  for (const Json& item : layer["ratios"].getItems()) {
    const float frequencyHz = maxFloat(20, layer["frequencyHz"].getFloat() * item.getFloat(1));
    const float startPhase = noise.getNextFraction();
    const int harmonicCount = static_cast<int>(kHighestDrumPartial * sampleRate / frequencyHz);
    for (int harmonic = 1; harmonic <= harmonicCount; harmonic += 2) {
      const auto number = static_cast<float>(harmonic);
      partials.push_back({frequencyHz * number, 1 / number, 1, getFraction(startPhase * number)});
    }
  }
  return partials;
}

std::vector<DrumPartial> listPlatePartials(const Json& layer, NoiseSource& noise) {
  const float lowestHz = layer["frequencyHz"].getFloat(1);
  const float topRatio = layer["topHz"].getFloat(1) / lowestHz;
  const int modeCount = layer["modeCount"].getInt();
  std::vector<DrumPartial> partials;
  for (int index = 0; index < modeCount; ++index) {
    const float position =
        (static_cast<float>(index) + noise.getNextFraction()) / static_cast<float>(modeCount);
    const float ratio =
        mixLinear(std::pow(topRatio, position), mixLinear(1, topRatio, position), kPlateSpacing);
    // Uneven levels and decays leave a few modes ringing, which is heard as metal rather than noise.
    const float strength = noise.getNextFraction();
    const float decayRatio =
        std::pow(ratio, layer["damping"].getFloat()) * (1 + 0.4f * noise.getNextFraction());
    partials.push_back(
        {lowestHz * ratio, 0.15f + strength * strength * strength, decayRatio, noise.getNextFraction()});
  }
  return partials;
}

// `times` holds each frame's time in seconds, stretched by the pitch sweep.
void addDrumPartial(const DrumPartial& partial, const std::vector<double>& times, float decayFrames,
                    std::vector<float>& samples) {
  // The layer's envelope applies the rest of the decay.
  const float factor = convertDbToAmplitude(-60 * (partial.decayRatio - 1) / decayFrames);
  const float vectorFactor = factor * factor * factor * factor;
  const double frequencyHz = partial.frequencyHz;
  Float4 levels = partial.level * Float4{1, factor, factor * factor, factor * factor * factor};
  for (size_t frame = 0; frame < samples.size() && levels[0] > kFlushThreshold; frame += kLaneCount) {
    const double turns = times[frame] * frequencyHz;
    const auto phase = static_cast<float>(turns - static_cast<int>(turns));
    const auto increment = static_cast<float>((times[frame + kLaneCount] - times[frame]) * frequencyHz);
    const Float4 phases = partial.startPhase + phase + increment * Float4{0, 0.25f, 0.5f, 0.75f};
    store4(&samples[frame], load4(&samples[frame]) + getSine4(phases) * levels);
    levels *= vectorFactor;
  }
}

void renderDrumSource(const Json& layer, float sampleRate, NoiseSource& noise, std::vector<float>& samples) {
  const std::string& source = layer["source"].getString();
  if (source == "noise") {
    for (size_t frame = 0; frame < samples.size(); frame += kLaneCount)
      store4(&samples[frame], noise.getNextSamples());
    return;
  }
  const DrumSweep sweep(layer);
  std::vector<double> times(samples.size() + 1);
  for (size_t frame = 0; frame < samples.size(); ++frame) {
    times[frame + 1] = times[frame] + sweep.getRatio(static_cast<float>(frame) / sampleRate) /
                                          static_cast<double>(sampleRate);
  }
  std::vector<DrumPartial> partials;
  if (source == "modes") partials = listModePartials(layer);
  if (source == "squares") partials = listSquarePartials(layer, sampleRate, noise);
  if (source == "plate") partials = listPlatePartials(layer, noise);
  for (const DrumPartial& partial : partials) {
    if (partial.frequencyHz < kHighestDrumPartial * sampleRate)
      addDrumPartial(partial, times, getDecaySeconds(layer) * sampleRate, samples);
  }
}

// `designFilter` gives the coefficients at a frame.
template <typename DesignFilter>
void filterDrumSamples(std::vector<float>& samples, DesignFilter designFilter) {
  SvfState state;
  for (size_t frame = 0; frame < samples.size(); frame += kBlockFrames) {
    const SvfJob job = {&samples[frame], &state, designFilter(static_cast<float>(frame)),
                        designFilter(static_cast<float>(frame + kBlockFrames))};
    runSvfJobs(&job, 1);
  }
}

void filterDrumLayer(const Json& layer, float sampleRate, std::vector<float>& samples) {
  const float q = layer["q"].getFloat(kDefaultDrumQ);
  const float highPass = layer["highPassHz"].getFloat() / sampleRate;
  const float lowPass = layer["lowPassHz"].getFloat() / sampleRate;
  const DrumSweep sweep(layer);
  if (highPass > 0) filterDrumSamples(samples, [&](float) { return designHighPass(highPass, q); });
  // The harmonics of a square fall toward the cutoff, so a second pass is needed to remove the fundamentals.
  if (highPass > 0 && layer["source"].getString() == "squares")
    filterDrumSamples(samples, [&](float) { return designHighPass(highPass, kDefaultDrumQ); });
  if (lowPass > 0)
    filterDrumSamples(
        samples, [&](float frame) { return designLowPass(lowPass * sweep.getRatio(frame / sampleRate), q); });
}

void applyDrumEnvelope(const Json& layer, float sampleRate, std::vector<float>& samples) {
  const float burstFrames = getLayerSeconds(layer, "burstMs") * sampleRate;
  const float attackStartFrame = layer["burstCount"].getFloat() * burstFrames;
  const float attackFrames = maxFloat(1, getLayerSeconds(layer, "attackMs") * sampleRate);
  const float decayStartFrame = getDecayStartSeconds(layer) * sampleRate;
  const float decayFactor = getDecayFactor(getDecaySeconds(layer) * sampleRate);
  float gain = 1;
  for (size_t index = 0; index < samples.size(); ++index) {
    const auto frame = static_cast<float>(index);
    if (frame < attackStartFrame) {
      gain = convertDbToAmplitude(kBurstFallDb * getFraction(frame / burstFrames));
    } else if (frame < decayStartFrame + 1) {
      gain = minFloat(1, (frame - attackStartFrame + 1) / attackFrames);
    } else {
      gain *= decayFactor;
    }
    samples[index] *= gain;
  }
}

}  // namespace

float getDrumLayerSeconds(const Json& layer) { return getDecayStartSeconds(layer) + getDecaySeconds(layer); }

void addDrumLayer(const Json& layer, float sampleRate, NoiseSource& noise, std::vector<float>& output) {
  const float frameCount = minFloat(kRenderedDecayRatio * getDrumLayerSeconds(layer) * sampleRate,
                                    static_cast<float>(output.size() - 1));
  std::vector<float> samples((static_cast<size_t>(maxFloat(0, frameCount)) / kBlockFrames + 1) *
                             kBlockFrames);
  renderDrumSource(layer, sampleRate, noise, samples);
  filterDrumLayer(layer, sampleRate, samples);
  applyDrumEnvelope(layer, sampleRate, samples);
  scaleDrumToPeak(layer["level"].getFloat(1), samples);
  for (size_t frame = 0; frame < samples.size(); ++frame) output[frame] += samples[frame];
}

void applyDrumLowPass(float cutoffHz, float sampleRate, std::vector<float>& samples) {
  filterDrumSamples(samples, [&](float) { return designLowPass(cutoffHz / sampleRate, kDefaultDrumQ); });
}

void scaleDrumToPeak(float peak, std::vector<float>& samples) {
  float currentPeak = kFlushThreshold;
  for (const float sample : samples) currentPeak = maxFloat(currentPeak, std::fabs(sample));
  const float gain = peak / currentPeak;
  for (float& sample : samples) sample = flushToZero(sample * gain);
}

}  // namespace tactus
