#include "transport/Metronome.h"

namespace tactus {
namespace {

constexpr float kDownbeatClickHz = 1760;
constexpr float kBeatClickHz = 1175;
constexpr float kClickLevel = 0.35f;
constexpr float kClickDecaySeconds = 0.008f;
constexpr float kClickSeconds = 0.07f;

}  // namespace

void Metronome::startClick(bool isDownbeat, int delayFrames) {
  const float angle =
      2 * static_cast<float>(M_PI) * (isDownbeat ? kDownbeatClickHz : kBeatClickHz) / sampleRate_;
  const float decay = std::exp(-1 / (kClickDecaySeconds * sampleRate_));
  feedback_[0] = 2 * decay * std::cos(angle);
  feedback_[1] = -decay * decay;
  state_[0] = kClickLevel * std::sin(angle);
  state_[1] = 0;
  framesUntilClick_ = delayFrames;
  remainingFrames_ = static_cast<int>(kClickSeconds * sampleRate_);
}

void Metronome::addClicks(const Transport& transport, const Timing& timing, int latencyFrames,
                          AudioBlock& output) {
  if (transport.isRunning()) {
    const BlockWindow& window = transport.getWindow();
    const double originTick = transport.getCurrentSegment().originTick;
    const double beat = std::ceil((window.startTick - originTick) / timing.ticksPerBeat);
    const double beatTick = originTick + beat * timing.ticksPerBeat;
    if (beatTick < window.endTick && (isEnabled_ || beatTick < transport.getCountInEndTick())) {
      startClick(std::fmod(beat, timing.beatsPerBar) == 0, window.getFrameOffset(beatTick) + latencyFrames);
    }
  }
  if (remainingFrames_ == 0) return;
  const int firstFrame = std::min(framesUntilClick_, kBlockFrames);
  framesUntilClick_ -= firstFrame;
  for (int frame = firstFrame; frame < kBlockFrames && remainingFrames_ > 0; ++frame, --remainingFrames_) {
    output.channels[0][frame] += state_[0];
    output.channels[1][frame] += state_[0];
    const float next = feedback_[0] * state_[0] + feedback_[1] * state_[1];
    state_[1] = state_[0];
    state_[0] = next;
  }
}

}  // namespace tactus
