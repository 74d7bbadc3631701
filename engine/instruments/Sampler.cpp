#include "instruments/Sampler.h"

#include <algorithm>
#include <cmath>

namespace tactus {
namespace {

enum SamplerParameter { kSamplerGainDb, kSamplerPan, kSamplerPitch, kSamplerAttackMs, kSamplerReleaseMs };
constexpr const char* kSamplerParameterNames[] = {"gainDb", "pan", "pitch", "attackMs", "releaseMs"};

constexpr float kSamplerRootPitch = 60;
constexpr float kSamplerChokeSeconds = 0.005f;

}  // namespace

ParameterNames Sampler::getParameterNames() const { return listParameterNames(kSamplerParameterNames); }

void Sampler::prepareBuffers(float sampleRate, uint32_t /*seed*/) {
  sampleRate_ = sampleRate;
  prepareInterpolator();
}

void Sampler::resetState() { voiceCount_ = 0; }

void Sampler::setParameters(const float* values) {
  pitchSemitones_ = values[kSamplerPitch];
  attackFrames_ = values[kSamplerAttackMs] * 0.001f * sampleRate_;
  releaseFrames_ = std::max(values[kSamplerReleaseMs] * 0.001f, kCutFadeSeconds) * sampleRate_;
  gain_.setTarget(convertLevelToGain(values[kSamplerGainDb]), values[kSamplerPan]);
  if (voiceCount_ == 0) gain_.jumpToTarget();
}

void Sampler::setExpression(const Expression& expression) { bendSemitones_ = expression.pitchBendSemitones; }

float Sampler::Voice::getReleaseLevel(int64_t atAge) const {
  if (atAge <= releaseAge) return releaseLevel;
  return std::max(0.0f, releaseLevel - static_cast<float>(atAge - releaseAge) * releaseSlope);
}

// A release that is already running is only ever made faster, from the level that it has reached.
void Sampler::Voice::startRelease(int frameOffset, float frameCount) {
  if (1 / frameCount <= releaseSlope) return;
  releaseLevel = getReleaseLevel(age);
  releaseAge = age + frameOffset;
  releaseSlope = 1 / frameCount;
}

void Sampler::startNote(const NoteStart& note) {
  if (buffer_->hasFailed()) return;
  if (voiceCount_ == kSlotCount) std::copy(voices_ + 1, voices_ + voiceCount_--, voices_);
  if (voiceCount_ >= kPolyphony)
    voices_[voiceCount_ - kPolyphony].startRelease(note.frameOffset, kSamplerChokeSeconds * sampleRate_);
  voices_[voiceCount_++] = {
      .noteId = note.noteId, .pitch = note.pitch, .velocity = note.velocity, .age = -note.frameOffset};
}

void Sampler::releaseNote(uint32_t noteId, int frameOffset) {
  if (playMode_ == SamplerPlayMode::oneShot) return;
  for (int index = 0; index < voiceCount_; ++index) {
    if (voices_[index].noteId == noteId) voices_[index].startRelease(frameOffset, releaseFrames_);
  }
}

void Sampler::fadeOutVoices(int frameOffset) {
  for (int index = 0; index < voiceCount_; ++index)
    voices_[index].startRelease(frameOffset, kSamplerChokeSeconds * sampleRate_);
}

void Sampler::renderBlock(AudioBlock& output, const ProcessContext& /*context*/) {
  // A pad that is tapped while its sample loads sounds as soon as it has loaded.
  if (!buffer_->isLoaded()) {
    if (buffer_->hasFailed()) voiceCount_ = 0;
    return;
  }
  output.channelCount = buffer_->getInfo().channelCount;
  int remainingCount = 0;
  for (int index = 0; index < voiceCount_; ++index) {
    if (!renderVoice(voices_[index], output)) continue;
    if (remainingCount != index) voices_[remainingCount] = voices_[index];
    ++remainingCount;
  }
  voiceCount_ = remainingCount;
  applyGainAndPan(output);
}

bool Sampler::renderVoice(Voice& voice, AudioBlock& output) const {
  const AudioFileInfo& info = buffer_->getInfo();
  if (info.frameCount == 0) return false;
  const float semitones = voice.pitch - kSamplerRootPitch + pitchSemitones_ + bendSemitones_;
  if (voice.increment == 0 || semitones != voice.tunedSemitones) {
    voice.tunedSemitones = semitones;
    const double rate = std::exp2(semitones / 12.0) * info.sampleRate / sampleRate_;
    voice.increment = std::max<FixedFrames>(1, static_cast<FixedFrames>(rate * kFixedFrameScale));
  }
  const int frameOffset = static_cast<int>(std::max<int64_t>(0, -voice.age));
  const auto remaining =
      static_cast<int64_t>((static_cast<FixedFrames>(info.frameCount) << kFractionBits) - voice.position);
  const float framesToEnd = playMode_ == SamplerPlayMode::loop
                                ? INFINITY
                                : static_cast<float>(remaining) / static_cast<float>(voice.increment);

  AudioBlock frames(AudioBlock::Uninitialized{});
  const int frameCount = readFrames(voice, kBlockFrames - frameOffset, frames);
  mixVoice(voice, frames, frameCount, framesToEnd, frameOffset, output);
  voice.age += kBlockFrames;
  return frameOffset + frameCount == kBlockFrames && voice.getReleaseLevel(voice.age) > 0;
}

// Returns fewer than `frameCount` frames at the end of a sample that does not loop.
int Sampler::readFrames(Voice& voice, int frameCount, AudioBlock& frames) const {
  const AudioFileInfo& info = buffer_->getInfo();
  const FixedFrames length = static_cast<FixedFrames>(info.frameCount) << kFractionBits;
  int readCount = 0;
  while (readCount < frameCount) {
    if (voice.position >= length) {
      if (playMode_ != SamplerPlayMode::loop) break;
      voice.position %= length;
    }
    int count = frameCount - readCount;
    if (voice.position + count * voice.increment > length)
      count = static_cast<int>((length - voice.position - 1) / voice.increment + 1);
    for (int channel = 0; channel < info.channelCount; ++channel) {
      interpolateFrames(InterpolationQuality::voice, buffer_->getChannel(channel), voice.position,
                        voice.increment, count, frames.channels[channel] + readCount);
    }
    voice.position += count * voice.increment;
    readCount += count;
  }
  return readCount;
}

// A one-shot spends its release time fading into the sample's end; other modes fade there only to avoid a
// click.
void Sampler::mixVoice(const Voice& voice, const AudioBlock& frames, int frameCount, float framesToEnd,
                       int frameOffset, AudioBlock& output) const {
  const float edgeFrames = kCutFadeSeconds * sampleRate_;
  const float attackFrames =
      buffer_->startsAtFileStart() ? attackFrames_ : std::max(attackFrames_, edgeFrames);
  const float endFadeFrames = playMode_ == SamplerPlayMode::oneShot ? releaseFrames_ : edgeFrames;
  const int64_t age = voice.age + frameOffset;
  const bool isSteady = frameCount == kBlockFrames && static_cast<float>(age) >= attackFrames &&
                        age + kBlockFrames <= voice.releaseAge && voice.releaseLevel == 1 &&
                        framesToEnd - kBlockFrames >= endFadeFrames;
  if (isSteady) {
    for (int channel = 0; channel < output.channelCount; ++channel) {
      addScaledSamples(frames.channels[channel], voice.velocity, voice.velocity, output.channels[channel]);
    }
    return;
  }
  const float attackSlope = 1 / (attackFrames + 1);
  const float endSlope = 1 / endFadeFrames;
  for (int frame = 0; frame < frameCount; ++frame) {
    const float attackLevel = std::min(1.0f, static_cast<float>(age + frame + 1) * attackSlope);
    const float endLevel = std::min(1.0f, (framesToEnd - static_cast<float>(frame)) * endSlope);
    const float gain = voice.velocity * attackLevel * endLevel * voice.getReleaseLevel(age + frame);
    for (int channel = 0; channel < output.channelCount; ++channel) {
      output.channels[channel][frameOffset + frame] += frames.channels[channel][frame] * gain;
    }
  }
}

void Sampler::applyGainAndPan(AudioBlock& output) {
  if (!gain_.isUnity()) gain_.applyGain(output, output, /*keepsMono=*/true);
}

}  // namespace tactus
