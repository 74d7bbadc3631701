#include "effects/vocal/GrainShifter.h"

namespace tactus {
namespace {

constexpr float kUnpitchedSpacingFrames = 192;
constexpr float kLargestGrainShiftSemitones = 24;
// The delay may drift this many periods from the latency before it jumps back by whole periods.
constexpr float kLargestDriftPeriods = 0.6f;
// A wider grain would take in the neighbouring pulses, which keep the old pitch audible.
constexpr float kWidestGrainPeriods = 1.25f;
constexpr float kLargestNudgePeriods = 0.1f;

}  // namespace

void GrainShifter::resetState(const VoiceHistory& history) {
  *this = {};
  next_.delayFrames = static_cast<float>(history.getLatencyFrames());
}

// From the previous grain's centre to the strongest sample within half a period.
float GrainShifter::findPulseOffset(const VoiceHistory& history, int frame, float periodFrames) const {
  const int centreDelay = static_cast<int>(previous_.delayFrames);
  const int reach = std::min(static_cast<int>(periodFrames / 2), centreDelay);
  int pulseOffset = 0;
  float pulseLevel = 0;
  for (int offset = -reach; offset < reach; ++offset) {
    const float level = std::fabs(history.readWholeSample(frame, centreDelay - offset));
    if (level <= pulseLevel) continue;
    pulseLevel = level;
    pulseOffset = offset;
  }
  return static_cast<float>(pulseOffset);
}

void GrainShifter::planGrain(const VoiceHistory& history, int frame, float periodFrames, float semitones,
                             float formantRatio) {
  const auto latencyFrames = static_cast<float>(history.getLatencyFrames());
  elapsedFrames_ -= spacingFrames_;
  previous_ = next_;
  if (periodFrames == 0) {
    next_ = {latencyFrames, 1};
    spacingFrames_ = widthFrames_ = kUnpitchedSpacingFrames;
    return;
  }
  const float shiftedPeriod =
      periodFrames * convertSemitonesToRatio(
                         -clampFloat(semitones, -kLargestGrainShiftSemitones, kLargestGrainShiftSemitones));
  // Centring grains on the voice's pulses keeps each pulse out of the crossfades. Only the delay sets the
  // pitch.
  const float largestNudge = kLargestNudgePeriods * minFloat(periodFrames, shiftedPeriod);
  const float nudge = formantRatio == 1 ? clampFloat(findPulseOffset(history, frame, periodFrames),
                                                     -largestNudge, largestNudge)
                                        : 0;
  spacingFrames_ = shiftedPeriod + nudge;
  widthFrames_ = minFloat(spacingFrames_, kWidestGrainPeriods * periodFrames / formantRatio);

  next_ = {previous_.delayFrames + spacingFrames_ * (1 - periodFrames / shiftedPeriod), formantRatio};
  const float driftPeriods = (next_.delayFrames - latencyFrames) / periodFrames;
  if (std::fabs(driftPeriods) > kLargestDriftPeriods)
    next_.delayFrames -= std::round(driftPeriods) * periodFrames;
}

void GrainShifter::renderFrame(const VoiceHistory& history, int frame, AudioBlock& output) const {
  const float remainingFrames = spacingFrames_ - elapsedFrames_;
  const Float4 phases = min4(Float4{elapsedFrames_, remainingFrames, 0, 0} / widthFrames_, broadcast4(1));
  const Float4 weights = 0.5f + 0.5f * getSine4(0.25f - 0.5f * phases);
  // Grains that meet sum to exactly 1.
  const float nextWeight = widthFrames_ == spacingFrames_ ? 1 - weights[0] : weights[1];
  for (int channel = 0; channel < output.channelCount; ++channel) {
    const float previous = history.readSample(
        channel, frame,
        previous_.delayFrames - (previous_.rate - 1) * minFloat(elapsedFrames_, widthFrames_));
    const float next = history.readSample(
        channel, frame, next_.delayFrames + (next_.rate - 1) * minFloat(remainingFrames, widthFrames_));
    output.channels[channel][frame] = previous * weights[0] + next * nextWeight;
  }
}

}  // namespace tactus
