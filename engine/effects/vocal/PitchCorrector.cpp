// Pulls a voice toward the notes of a key. The readout is the correction in cents.
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"
#include "effects/vocal/GrainShifter.h"
#include "effects/vocal/ScaleSnapper.h"

namespace tactus {
namespace {

// An instant step between notes breaks the waveform's periodicity, so a whole tone takes 12 ms.
constexpr float kGlideSemitonesPerMs = 0.17f;
// A wider interval is a leap in the singing itself, and is followed at once.
constexpr float kWidestGlideSemitones = 4;
// From this retune time on, the retune removes the step, and would hold a glide's lag as a wrong correction.
constexpr float kSmoothingRetuneMs = 12;

class PitchCorrector final : public SmoothedEffect {
 public:
  PitchCorrector() : SmoothedEffect(listParameterNames(kNames)) {
    parameters_.addNames(listParameterNames(ScaleSnapper::kNames));
  }

  int getLatencyFrames() const override { return history_.getLatencyFrames(); }
  int getMemoryFrames() const override { return history_.getLatencyFrames(); }
  float getReadout() const override { return 100 * semitones_; }

 private:
  enum Parameter { kStrength, kRetune, kFirstScaleParameter };
  static constexpr const char* kNames[] = {"strength", "retune"};

  void allocateBuffers() override { history_.prepareBuffers(sampleRate_); }

  void clearState() override {
    history_.resetState();
    shifter_.resetState(history_);
    forgetPitch();
  }

  void forgetPitch() {
    snapper_.forgetNote();
    targetPitch_ = semitones_ = 0;
  }

  void updateCoefficients() override { snapper_.updateScale(parameters_, kFirstScaleParameter); }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    history_.addBlock(block);
    shifter_.renderBlock(history_, 1, block, [this](float pitch, float elapsedFrames) {
      return followPitch(pitch, elapsedFrames);
    });
  }

  void glideToNote(int note, float elapsedFrames) {
    const float interval = static_cast<float>(note) - targetPitch_;
    const float largestStep = kGlideSemitonesPerMs * elapsedFrames / convertMsToFrames(1);
    const bool isFollowedAtOnce =
        std::fabs(interval) > kWidestGlideSemitones || parameters_[kRetune] >= kSmoothingRetuneMs;
    targetPitch_ += isFollowedAtOnce ? interval : clampFloat(interval, -largestStep, largestStep);
  }

  // A slow retune lets vibrato and slides through and corrects only the centre of a note.
  float followPitch(float pitch, float elapsedFrames) {
    if (pitch < 0) {
      forgetPitch();
      return 0;
    }
    glideToNote(snapper_.snapPitch(pitch), elapsedFrames);
    const float target = (targetPitch_ - pitch) * parameters_[kStrength];
    const float retuneFrames = convertMsToFrames(parameters_[kRetune]);
    return semitones_ = flushToZero(
               mixLinear(target, semitones_, retuneFrames < 1 ? 0 : std::exp(-elapsedFrames / retuneFrames)));
  }

  VoiceHistory history_;
  GrainShifter shifter_;
  ScaleSnapper snapper_;
  // A MIDI note number; 0 while there is no pitch.
  float targetPitch_ = 0;
  float semitones_ = 0;
};

}  // namespace

std::unique_ptr<Effect> createPitchCorrector() { return std::unique_ptr<Effect>(new PitchCorrector()); }

}  // namespace tactus
