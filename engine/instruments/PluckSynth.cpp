// The pluck engine: one or two tuned string loops with a choice of excitation, damping and a body.
#include "instruments/InstrumentBody.h"
#include "instruments/PluckedString.h"
#include "instruments/Synth.h"
#include "instruments/SynthFactories.h"

namespace tactus {
namespace {

class PluckSynth final : public Synth {
 public:
  PluckSynth() : Synth(VoiceLayout::stereo) { parameters_.addNames(listParameterNames(kNames)); }

 private:
  enum Parameter {
    kExciter = kSynthParameterCount,
    kBrightness,
    kPosition,
    kResonator,
    kRing,
    kDamping,
    kSecondString,
    kDetune,
    kBody,
    kWidth
  };
  enum class SecondString { off, unison, octave };
  static constexpr const char* kNames[] = {"exciter", "brightness",   "position", "resonator", "ring",
                                           "damping", "secondString", "detune",   "body",      "width"};

  struct Course {
    SecondString secondString = SecondString::off;
    PluckedString strings[2];

    int getStringCount() const { return secondString == SecondString::off ? 1 : 2; }
  };

  void allocateBuffers() override {
    for (Course& course : courses_) {
      for (PluckedString& string : course.strings) string.allocateFrames(sampleRate_);
    }
  }

  void clearState() override { body_.clearState(); }

  float getStringIncrement(const SynthVoice& voice, int index) const {
    const float semitones = 0.01f * parameters_[kDetune];
    switch (courses_[voice.index].secondString) {
      case SecondString::unison:
        return voice.increment * convertSemitonesToRatio(index == 0 ? -semitones : semitones);
      case SecondString::octave:
        return voice.increment * convertSemitonesToRatio(index == 0 ? 0 : 12 + semitones);
      default: return voice.increment;
    }
  }

  void startVoice(SynthVoice& voice) override {
    Course& course = courses_[voice.index];
    course.secondString = static_cast<SecondString>(parameters_.getChoice(kSecondString));
    const StringStrike strike = {
        static_cast<StringExciter>(parameters_.getChoice(kExciter)),
        parameters_[kBrightness] * mixLinear(1, voice.note.velocity, 0.7f * parameters_[kVelocity]),
        parameters_[kPosition], parameters_.getChoice(kResonator) == 1};
    for (int index = 0; index < course.getStringCount(); ++index)
      course.strings[index].startNote(strike, getStringIncrement(voice, index));
  }

  void renderVoices() override {
    const StringLoss loss = {parameters_[kRing], parameters_[kDamping]};
    for (SynthVoice* voice : voices_) {
      Course& course = courses_[voice->index];
      const bool isSingle = course.getStringCount() == 1;
      for (int index = 0; index < course.getStringCount(); ++index) {
        float samples[kBlockFrames] = {};
        course.strings[index].renderBlock(getStringIncrement(*voice, index), loss, isSingle ? 1 : 0.6f,
                                          noise_, samples);
        const float pairPan = (index == 0 ? -0.7f : 0.7f) * parameters_[kWidth];
        const float pan = isSingle ? getKeyboardPan(voice->pitch, parameters_[kWidth]) : pairPan;
        addPannedSamples(pan, *voice, [&](int frame) { return load4(samples + frame); });
      }
    }
  }

  void processMix(AudioBlock& output) override {
    body_.processBlock(output, kGuitarBody, parameters_[kBody], sampleRate_);
  }

  Course courses_[VoicePool::kCapacity];
  InstrumentBody body_;
};

}  // namespace

std::unique_ptr<Instrument> createPluckSynth() { return std::unique_ptr<Instrument>(new PluckSynth()); }

}  // namespace tactus
