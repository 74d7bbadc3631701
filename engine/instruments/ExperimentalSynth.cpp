// The experimental engine: a wavefolder, a formant oscillator or a cloud of grains, each steered by two
// controls.
#include "instruments/SubtractiveSynth.h"
#include "instruments/SynthFactories.h"
#include "instruments/WavetableBank.h"

namespace tactus {
namespace {

class ExperimentalSynth final : public SubtractiveSynth {
 public:
  ExperimentalSynth() : SubtractiveSynth(VoiceLayout::stereo, listParameterNames(kNames)) {}

 private:
  enum Parameter {
    kMethod = kSubtractiveParameterCount,
    kColor,
    kTexture,
    kColorEnvelope,
    kLfoColor,
    kWidth
  };
  enum class Method { fold, formant, grains };
  static constexpr const char* kNames[] = {"method",        "color",    "texture",
                                           "colorEnvelope", "lfoColor", "width"};
  static constexpr float kWidthColorOffset = 0.05f;
  static constexpr float kMaximumFoldTurns = 2.5f;
  // In cycles per frame: folds and formants are held below this to limit aliasing.
  static constexpr float kBandwidthLimit = 0.35f;
  static constexpr float kFormantLevels[] = {1, 0.6f, 0.3f};
  static constexpr float kFormantWidthsHz[] = {130, 170, 260};
  static constexpr int kGrainCount = 6;
  static constexpr float kLongestGrainSeconds = 0.4f;
  static constexpr float kGrainLengthOctaves = 4.5f;
  // Texture unlocks these from left to right.
  static constexpr float kGrainRatios[] = {1, 1, 2, 1, 2, 3, 4, 1.5f, 6, 0.5f};
  static constexpr float kGrainScatterCents = 25;

  struct Grain {
    const Wavetable* table = nullptr;
    uint32_t phase = 0;
    float ratio = 1;
    float pan = 0;
    // 0-1 through the window; negative while waiting.
    float progress = 1;
    float progressStep = 0;
  };

  struct Source {
    Method method = Method::fold;
    uint32_t phase = 0;
    float colors[2] = {};
    Grain grains[kGrainCount];
  };

  void startOscillators(SynthVoice& voice) override {
    sources_[voice.index] = {};
    sources_[voice.index].method = static_cast<Method>(parameters_.getChoice(kMethod));
  }

  // Color is the number of folds; texture skews the folded sine with its second and third harmonics.
  void renderFold(PhaseCursor cursor, float increment, Ramp4 colors, float* samples) const {
    const float highestTurns = kBandwidthLimit / (increment * kTurnRadians * (1 + 2 * parameters_[kTexture]));
    const float foldTurns = minFloat(kMaximumFoldTurns, highestTurns);
    Ramp4 textures = parameters_.getRamp(kTexture);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 turns = cursor.getTurns();
      const Float4 sine = getSine4(turns);
      const Float4 skewed =
          sine + textures.getNextValues() * (0.5f * getSine4(2.0f * turns) + 0.3f * getSine4(3.0f * turns));
      const Float4 color = colors.getNextValues();
      store4(samples + frame, 0.2f * sine + 0.55f * getSine4(skewed * (0.15f + foldTurns * color * color)));
      cursor.advanceFrames();
    }
  }

  // Color is the vowel and texture the size of the throat. Each formant is a pulse that multiplies a blend of
  // the two harmonics nearest to its centre, so it stays in place while the pitch moves.
  void renderFormants(PhaseCursor cursor, float increment, float startColor, float endColor,
                      float* samples) const {
    const auto getCentres = [&](float color, float texture) {
      const Float4 frequencies = getVowelFormantsHz(color) * std::exp2(2 * texture - 1) / sampleRate_;
      return max4(min4(frequencies, broadcast4(kBandwidthLimit)) / increment, broadcast4(1));
    };
    const Float4 startCentres = getCentres(startColor, parameters_.getPrevious(kTexture));
    const Float4 centreSteps =
        (getCentres(endColor, parameters_[kTexture]) - startCentres) / static_cast<float>(kBlockFrames);
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 turns = cursor.getTurns();
      const Float4 halfSine = getSine4(0.5f * turns);
      Float4 sum = 0.25f * getSine4(turns);
      for (int formant = 0; formant < 3; ++formant) {
        const Float4 centres =
            startCentres[formant] + centreSteps[formant] * (static_cast<float>(frame) + Float4{1, 2, 3, 4});
        const Float4 harmonics = convertToFloat4(convertToInt4(centres));
        const Float4 lower = getSine4(harmonics * turns);
        const Float4 carrier = lower + (getSine4((harmonics + 1.0f) * turns) - lower) * (centres - harmonics);
        const Float4 distance = halfSine * (2 * kFormantWidthsHz[formant] / (increment * sampleRate_));
        sum += kFormantLevels[formant] * carrier / (1.0f + distance * distance);
      }
      store4(samples + frame, 0.6f * sum);
      cursor.advanceFrames();
    }
  }

  // Color makes grains shorter and brighter; texture scatters them over harmonics and in time.
  Grain createGrain(float color, bool startsAtOnce) {
    const float texture = parameters_[kTexture];
    const Float4 draws = 0.5f + 0.5f * noise_.getNextSamples();
    const float seconds = kLongestGrainSeconds * std::exp2(-kGrainLengthOctaves * color) * (0.5f + draws[0]);
    const float ratio =
        kGrainRatios[static_cast<int>(draws[1] * texture * 9.9f)] *
        convertSemitonesToRatio(0.01f * kGrainScatterCents * texture * noise_.getNextSample());
    const int frameIndex = static_cast<int>((0.5f * color + 0.49f * draws[2]) * WavetableBank::kFrameCount);
    return {&bank_.getFrame(WavetableFamily::glass, frameIndex),
            convertToPhase(texture * noise_.getNextSample()),
            startsAtOnce ? 1 : ratio,
            parameters_[kWidth] * noise_.getNextSample(),
            startsAtOnce ? 0 : -draws[3] * (0.5f + 3 * texture),
            getBlockSeconds() / seconds};
  }

  void renderGrains(SynthVoice& voice, Source& source) {
    // Rises quickly and falls slowly, with a peak near 0.6.
    const auto getWindow = [](float progress) { return 4 * progress * (1 - progress) * (1 - progress); };
    for (Grain& grain : source.grains) {
      if (grain.progress >= 1)
        grain = createGrain(source.colors[0], voice.isFirstBlock && &grain == source.grains);
      const bool isWaiting = grain.progress <= 0;
      const float startGain = isWaiting ? 0 : getWindow(grain.progress);
      grain.progress = minFloat(1, grain.progress + grain.progressStep);
      if (grain.progress <= 0) continue;
      // Grains start in phase with the note, so that with little texture they join into one steady pitch.
      if (isWaiting) grain.phase += source.phase;
      addPannedOscillator(*grain.table, grain.phase, voice.increment * grain.ratio,
                          {startGain, getWindow(grain.progress), kBlockFrames}, grain.pan, voice);
    }
  }

  void renderOscillators(SynthVoice& voice) override {
    Source& source = sources_[voice.index];
    const PhaseCursor cursor = PhaseCursor::takeBlock(source.phase, voice.increment);
    float firstStartColor = 0;
    for (int channel = 0; channel < 2; ++channel) {
      // Width gives the right channel a slightly higher color, and an LFO that leads by up to a quarter
      // cycle.
      const float width = channel == 0 ? 0 : parameters_[kWidth];
      const float lfoValue = getLfoValue(0.25f * width);
      const float color = clampFloat(parameters_[kColor] + kWidthColorOffset * width +
                                         parameters_[kColorEnvelope] * getFilterEnvelope(voice) +
                                         0.5f * parameters_[kLfoColor] * lfoValue,
                                     0, 1);
      const float startColor = voice.isFirstBlock ? color : source.colors[channel];
      source.colors[channel] = color;
      if (channel == 1 && color == source.colors[0] && startColor == firstStartColor) {
        __builtin_memcpy(voice.samples[1], voice.samples[0], sizeof voice.samples[0]);
        continue;
      }
      firstStartColor = startColor;
      if (source.method == Method::fold)
        renderFold(cursor, voice.increment, {startColor, color, kBlockFrames}, voice.samples[channel]);
      if (source.method == Method::formant)
        renderFormants(cursor, voice.increment, startColor, color, voice.samples[channel]);
    }
    if (source.method == Method::grains) renderGrains(voice, source);
  }

  const WavetableBank& bank_ = WavetableBank::getInstance();
  Source sources_[VoicePool::kCapacity];
};

}  // namespace

std::unique_ptr<Instrument> createExperimentalSynth() {
  return std::unique_ptr<Instrument>(new ExperimentalSynth());
}

}  // namespace tactus
