// The modelled engine: physical models of acoustic and electric instruments, with no sample data.
#include "instruments/AttackNoise.h"
#include "instruments/DrivenModels.h"
#include "instruments/InstrumentBody.h"
#include "instruments/PluckedString.h"
#include "instruments/StruckModel.h"
#include "instruments/Synth.h"
#include "instruments/SynthFactories.h"

namespace tactus {
namespace {

class ModelledSynth final : public Synth {
 public:
  ModelledSynth() : Synth(VoiceLayout::panned) { parameters_.addNames(listParameterNames(kNames)); }

 private:
  enum Parameter {
    kModel = kSynthParameterCount,
    kHardness,
    kCharacter,
    kRing,
    kNoise,
    kBody,
    kWidth,
    kTremolo,
    kTremoloRate
  };
  // Starts with the values of StruckKind.
  enum class Model {
    piano,
    electricPiano,
    marimba,
    vibraphone,
    kalimba,
    bell,
    guitar,
    uprightBass,
    bowed,
    flute
  };
  static constexpr const char* kNames[] = {"model", "hardness", "character", "ring",       "noise",
                                           "body",  "width",    "tremolo",   "tremoloRate"};
  static constexpr BodyShape kSoundboard = {{{120, 1.2f, 4}, {330, 2, 3}, {800, 1.5f, -3}, {2400, 0.9f, 4}}};
  static constexpr BodyShape kBassBody = {{{62, 2.5f, 5}, {115, 2, 7}, {420, 1.2f, -4}, {950, 1.5f, 6}}};
  // Air, wood, the nasal dip and the bridge hill.
  static constexpr BodyShape kViolinBody = {{{280, 3, 8}, {490, 2.5f, 9}, {1350, 1.5f, -8}, {2700, 1.3f, 8}}};
  static constexpr BodyShape kResonatorBody = {
      {{180, 0.8f, 3}, {520, 1.2f, 2}, {1400, 1, -2}, {4200, 0.8f, 3}}};

  // A voice uses the one that its model needs.
  struct Resonators {
    Model model = Model::piano;
    AttackNoise attackNoise;
    StruckModel struck;
    PluckedString plucked;
    BowedString bowed;
    Flute flute;
  };

  void allocateBuffers() override {
    for (Resonators& resonators : resonators_) {
      resonators.plucked.allocateFrames(sampleRate_);
      resonators.bowed.allocateFrames(sampleRate_);
      resonators.flute.allocateFrames(sampleRate_);
    }
  }

  void clearState() override {
    body_.clearState();
    tremoloPhase_ = 0;
    tremoloGain_ = 1;
  }

  Model getModel() const { return static_cast<Model>(parameters_.getChoice(kModel)); }

  float getForce(const SynthVoice& voice) const {
    return clampFloat(parameters_[kHardness] + 0.8f * parameters_[kVelocity] * (voice.note.velocity - 0.75f),
                      0, 1);
  }

  // From a quarter to four times the model's natural decay.
  float getRingRatio() const { return std::exp2(4 * parameters_[kRing] - 2); }

  Playing getPlaying(const SynthVoice& voice) const {
    return {voice.increment, getForce(voice), parameters_[kCharacter], parameters_[kNoise]};
  }

  void startVoice(SynthVoice& voice) override {
    Resonators& resonators = resonators_[voice.index];
    resonators.model = getModel();
    voice.pan = getKeyboardPan(voice.pitch, parameters_[kWidth]);
    const float force = getForce(voice);
    const float character = parameters_[kCharacter];
    const Strike strike = {voice.increment * sampleRate_, force, character, getRingRatio()};
    resonators.attackNoise.startNote(parameters_[kNoise], force, sampleRate_);
    switch (resonators.model) {
      case Model::bowed: resonators.bowed.startNote(getPlaying(voice)); break;
      case Model::flute: resonators.flute.startNote(); break;
      case Model::guitar:
      case Model::uprightBass: {
        const float brightness = force * (resonators.model == Model::guitar ? 1 : 0.6f);
        resonators.plucked.startNote({StringExciter::pick, brightness, mixLinear(0.3f, 0.08f, character)},
                                     voice.increment);
        break;
      }
      default: resonators.struck.startNote(static_cast<StruckKind>(resonators.model), strike, sampleRate_);
    }
  }

  void renderVoice(SynthVoice& voice) {
    Resonators& resonators = resonators_[voice.index];
    float* samples = voice.samples[0];
    switch (resonators.model) {
      case Model::bowed: resonators.bowed.renderBlock(getPlaying(voice), noise_, samples); break;
      case Model::flute: resonators.flute.renderBlock(getPlaying(voice), noise_, samples); break;
      case Model::guitar:
      case Model::uprightBass: {
        // Hard steel strings keep their treble; soft nylon and gut lose it.
        const StringLoss loss =
            resonators.model == Model::guitar
                ? StringLoss{4 * getRingRatio(), mixLinear(0.65f, 0.2f, parameters_[kHardness])}
                : StringLoss{1.5f * getRingRatio(), mixLinear(1, 0.7f, parameters_[kHardness])};
        resonators.plucked.renderBlock(voice.increment, loss, 0.8f, noise_, samples);
        break;
      }
      default: resonators.struck.renderBlock(voice.increment, samples);
    }
    resonators.attackNoise.addBlock(noise_, samples);
  }

  void renderVoices() override {
    for (SynthVoice* voice : voices_) renderVoice(*voice);
  }

  const BodyShape& getBodyShape() const {
    switch (getModel()) {
      case Model::piano: return kSoundboard;
      case Model::guitar: return kGuitarBody;
      case Model::uprightBass: return kBassBody;
      case Model::bowed: return kViolinBody;
      default: return kResonatorBody;
    }
  }

  void processMix(AudioBlock& output) override {
    body_.processBlock(output, getBodyShape(), parameters_[kBody], sampleRate_);
    tremoloPhase_ = getFraction(tremoloPhase_ + parameters_[kTremoloRate] * getBlockSeconds());
    const float startGain = tremoloGain_;
    tremoloGain_ = 1 - 0.5f * parameters_[kTremolo] * (1 - getSine(tremoloPhase_ + 0.25f));
    for (float* samples : output.channels) {
      Ramp4 gains(startGain, tremoloGain_, kBlockFrames);
      for (int frame = 0; frame < kBlockFrames; frame += kLaneCount)
        store4(samples + frame, load4(samples + frame) * gains.getNextValues());
    }
  }

  Resonators resonators_[VoicePool::kCapacity];
  InstrumentBody body_;
  float tremoloPhase_ = 0;
  float tremoloGain_ = 1;
};

}  // namespace

std::unique_ptr<Instrument> createModelledSynth() { return std::unique_ptr<Instrument>(new ModelledSynth()); }

}  // namespace tactus
