// The hybrid engine: two instruments play every note, and an equal-power morph blends them.
#include <string>
#include <vector>

#include "dsp/FastMath.h"
#include "dsp/SmoothedParameters.h"
#include "dsp/StereoGain.h"
#include "instruments/Instrument.h"

namespace tactus {
namespace {

class HybridSynth final : public Instrument {
 public:
  HybridSynth(std::unique_ptr<Instrument> sideA, std::unique_ptr<Instrument> sideB)
      : sides_{std::move(sideA), std::move(sideB)} {
    morph_.addNames(listParameterNames(kMorphName));
    nameTexts_.emplace_back(kMorphName[0]);
    for (int side = 0; side < 2; ++side) {
      const ParameterNames names = sides_[side]->getParameterNames();
      for (int index = 0; index < names.count; ++index)
        nameTexts_.push_back(std::string(side == 0 ? "a." : "b.") + names.names[index]);
    }
    for (const std::string& text : nameTexts_) names_.push_back(text.c_str());
  }

  ParameterNames getParameterNames() const override {
    return {names_.data(), static_cast<int>(names_.size())};
  }

  void prepareBuffers(float sampleRate, uint32_t seed) override {
    sides_[0]->prepareBuffers(sampleRate, seed);
    sides_[1]->prepareBuffers(sampleRate, ~seed);
  }

  void resetState() override {
    morph_.skipSmoothing();
    for (const auto& side : sides_) side->resetState();
  }

  void setParameters(const float* values) override {
    morph_.setTargets(values);
    sides_[0]->setParameters(values + 1);
    sides_[1]->setParameters(values + 1 + sides_[0]->getParameterNames().count);
  }

  void startNote(const NoteStart& note) override {
    for (const auto& side : sides_) side->startNote(note);
  }

  void releaseNote(uint32_t noteId, int frameOffset) override {
    for (const auto& side : sides_) side->releaseNote(noteId, frameOffset);
  }

  void fadeOutVoices(int frameOffset) override {
    for (const auto& side : sides_) side->fadeOutVoices(frameOffset);
  }

  void setExpression(const Expression& expression) override {
    for (const auto& side : sides_) side->setExpression(expression);
  }

  int getActiveVoiceCount() const override {
    const int countA = sides_[0]->getActiveVoiceCount();
    const int countB = sides_[1]->getActiveVoiceCount();
    return countA > countB ? countA : countB;
  }

  void renderBlock(AudioBlock& output, const ProcessContext& context) override {
    morph_.advanceBlock();
    output.channelCount = 2;
    // A side that is morphed out still plays, so that it is there when the morph returns during a held note.
    for (int side = 0; side < 2; ++side) {
      if (sides_[side]->getActiveVoiceCount() == 0) continue;
      AudioBlock block;
      sides_[side]->renderBlock(block, context);
      addScaledBlock(block, getSideGain(side, morph_.getPrevious(0)), getSideGain(side, morph_[0]), output);
    }
    if (getActiveVoiceCount() == 0) morph_.skipSmoothing();
  }

 private:
  static constexpr const char* kMorphName[] = {"morph"};

  static float getSideGain(int side, float morph) { return getSine(0.25f * (side == 0 ? 1 - morph : morph)); }

  std::unique_ptr<Instrument> sides_[2];
  SmoothedParameters morph_;
  std::vector<std::string> nameTexts_;
  std::vector<const char*> names_;
};

}  // namespace

std::unique_ptr<Instrument> createHybrid(std::unique_ptr<Instrument> sideA,
                                         std::unique_ptr<Instrument> sideB) {
  return std::unique_ptr<Instrument>(new HybridSynth(std::move(sideA), std::move(sideB)));
}

}  // namespace tactus
