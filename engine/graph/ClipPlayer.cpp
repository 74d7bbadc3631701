#include "graph/ClipPlayer.h"

#include "dsp/Interpolator.h"
#include "dsp/StereoGain.h"
#include "graph/ClipReader.h"

namespace tactus {
namespace {

// A quarter sine, so that two overlapping fades keep the power constant.
float getClipFadeGain(double frames, double fadeFrames) {
  return frames >= fadeFrames ? 1 : std::sin(static_cast<float>(M_PI / 2 * frames / fadeFrames));
}

}  // namespace

ClipPlayer::ClipPlayer(float sampleRate) : sampleRate_(sampleRate) { prepareInterpolator(); }

// One frame of difference is rounding, not a jump.
ClipPlayer::Voice* ClipPlayer::findVoice(const AudioClip& clip, int64_t elapsedFrames, int firstFrame) {
  for (int index = 0; index < voiceCount_; ++index) {
    Voice& voice = voices_[index];
    if (voice.clip == &clip && voice.playedFrames == firstFrame &&
        std::abs(voice.elapsedFrames - elapsedFrames) <= 1)
      return &voice;
  }
  return nullptr;
}

void ClipPlayer::playClip(const AudioClip& clip, int64_t elapsedFrames, int64_t durationFrames,
                          int firstFrame, int endFrame) {
  Voice* voice = findVoice(clip, elapsedFrames, firstFrame);
  if (voice == nullptr) {
    if (voiceCount_ == kMaximumVoices || !clip.file->isOpen()) return;
    voice = &voices_[voiceCount_++];
    *voice = {&clip,
              elapsedFrames,
              durationFrames,
              firstFrame,
              elapsedFrames > 0 ? 0.0f : 1.0f,
              1.0f / kCrossfadeFrames};
  }
  renderVoice(*voice, endFrame - firstFrame);
}

// Adds frames from the voice's playedFrames on. They do not cross the end of a block.
void ClipPlayer::renderVoice(Voice& voice, int frameCount) {
  const int blockOffset = voice.playedFrames / kBlockFrames;
  const int frameOffset = voice.playedFrames % kBlockFrames;
  const int audibleCount =
      static_cast<int>(std::min<int64_t>(frameCount, voice.durationFrames - voice.elapsedFrames));
  if (audibleCount > 0) {
    AudioBlock frames(AudioBlock::Uninitialized{});
    ClipReader(*voice.clip, sampleRate_).readFrames(voice.elapsedFrames, audibleCount, frames);
    applyFades(voice, audibleCount, frames);
    for (int channel = 0; channel < frames.channelCount && audibleCount < kBlockFrames; ++channel) {
      float* samples = frames.channels[channel];
      std::copy_backward(samples, samples + audibleCount, samples + frameOffset + audibleCount);
      std::fill_n(samples, frameOffset, 0.0f);
      std::fill(samples + frameOffset + audibleCount, samples + kBlockFrames, 0.0f);
    }
    addScaledBlock(frames, voice.clip->gain, voice.clip->gain, getPendingBlock(blockOffset));
  }
  voice.elapsedFrames += frameCount;
  voice.playedFrames += frameCount;
}

void ClipPlayer::applyFades(Voice& voice, int frameCount, AudioBlock& frames) const {
  const double fadeInFrames = voice.clip->fadeInSeconds * sampleRate_;
  const double fadeOutFrames = voice.clip->fadeOutSeconds * sampleRate_;
  const auto elapsed = static_cast<double>(voice.elapsedFrames);
  const auto remaining = static_cast<double>(voice.durationFrames - voice.elapsedFrames);
  const bool isCrossfading = voice.crossfadeLevel < 1 || voice.crossfadeSlope < 0;
  if (!isCrossfading && elapsed >= fadeInFrames && remaining - frameCount >= fadeOutFrames) return;
  for (int frame = 0; frame < frameCount; ++frame) {
    voice.crossfadeLevel = std::clamp(voice.crossfadeLevel + voice.crossfadeSlope, 0.0f, 1.0f);
    const float gain = voice.crossfadeLevel * getClipFadeGain(elapsed + frame, fadeInFrames) *
                       getClipFadeGain(remaining - frame, fadeOutFrames);
    for (int channel = 0; channel < frames.channelCount; ++channel) frames.channels[channel][frame] *= gain;
  }
}

// Renders the whole fade now, because the clip may be gone by the next block.
void ClipPlayer::fadeOutVoice(int index) {
  Voice& voice = voices_[index];
  voice.crossfadeSlope = -1.0f / kCrossfadeFrames;
  for (int remaining = kCrossfadeFrames; remaining > 0;) {
    const int frameCount = std::min(remaining, kBlockFrames - voice.playedFrames % kBlockFrames);
    renderVoice(voice, frameCount);
    remaining -= frameCount;
  }
  voice = voices_[--voiceCount_];
}

AudioBlock& ClipPlayer::getPendingBlock(int blockOffset) {
  const int index = (currentBlockIndex_ + blockOffset) % kPendingBlockCount;
  if (!isBlockUsed_[index]) blocks_[index] = {};
  isBlockUsed_[index] = true;
  return blocks_[index];
}

const AudioBlock* ClipPlayer::finishBlock() {
  for (int index = voiceCount_ - 1; index >= 0; --index) {
    if (voices_[index].playedFrames < kBlockFrames) {
      fadeOutVoice(index);
    } else {
      voices_[index].playedFrames = 0;
    }
  }
  const int index = currentBlockIndex_;
  currentBlockIndex_ = (index + 1) % kPendingBlockCount;
  const bool isUsed = isBlockUsed_[index];
  isBlockUsed_[index] = false;
  return isUsed ? &blocks_[index] : nullptr;
}

}  // namespace tactus
