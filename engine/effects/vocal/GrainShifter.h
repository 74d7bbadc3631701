// Changes a voice's pitch by respacing its periods, which leaves its formants where they are.
#pragma once

#include "effects/vocal/VoiceHistory.h"

namespace tactus {

// The output crossfades from one delayed copy of the input to the next, once a period. Where the input has no
// pitch, or the shift is 0, every copy has the same delay and the input passes unchanged.
class GrainShifter {
 public:
  void resetState(const VoiceHistory& history);

  // `chooseShift(pitch, elapsedFrames)` returns the next grain's semitones. `pitch` is negative on unpitched
  // sound. `formantRatio` moves the formants of pitched sound.
  template <typename ShiftChooser>
  void renderBlock(VoiceHistory& history, float formantRatio, AudioBlock& output, ShiftChooser chooseShift) {
    output.channelCount = history.getChannelCount();
    for (int frame = 0; frame < kBlockFrames; ++frame, ++elapsedFrames_) {
      if (elapsedFrames_ >= spacingFrames_) {
        const float periodFrames =
            history.getPeriod(frame, next_.delayFrames - kMeasurementPosition * widthFrames_);
        const float semitones = chooseShift(
            periodFrames > 0 ? history.convertPeriodToPitch(periodFrames) : -1.0f, spacingFrames_);
        planGrain(history, frame, periodFrames, semitones, formantRatio);
      }
      renderFrame(history, frame, output);
    }
  }

 private:
  // Where the period is measured: 0 at the centre of the grain that has just played, 1 at the next one's.
  static constexpr float kMeasurementPosition = 0.7f;

  struct Grain {
    float delayFrames = 0;
    // Input frames for each output frame, around the grain's centre.
    float rate = 1;
  };

  void planGrain(const VoiceHistory& history, int frame, float periodFrames, float semitones,
                 float formantRatio);
  float findPulseOffset(const VoiceHistory& history, int frame, float periodFrames) const;
  void renderFrame(const VoiceHistory& history, int frame, AudioBlock& output) const;

  Grain previous_;
  Grain next_;
  // Between the two grains' centres, and since the previous one's.
  float spacingFrames_ = 0;
  float elapsedFrames_ = 0;
  // How far each grain reaches from its centre. Under the spacing, the two do not meet.
  float widthFrames_ = 0;
};

}  // namespace tactus
