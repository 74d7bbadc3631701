#include "graph/EffectSlot.h"

#include "dsp/StereoGain.h"

namespace tactus {
namespace {

// Eight blocks, about 10 ms, from wet to dry.
constexpr float kBypassStepPerBlock = 0.125f;

}  // namespace

EffectSlot::EffectSlot(std::unique_ptr<Effect> effect)
    : effect_(std::move(effect)),
      parameters_(effect_->getParameterNames()),
      dryDelay_(effect_->getLatencyFrames()) {}

void EffectSlot::resetState() {
  dryDelay_.resetState();
  isRunning_ = false;
  wetLevel_ = 0;
}

void EffectSlot::restartEffect() {
  effect_->resetState();
  effect_->setParameters(parameters_.getValues());
  isRunning_ = true;
}

void EffectSlot::processBlock(AudioBlock& block, const EffectContext& context, bool isWaking) {
  const bool isBypassed = isBypassed_.load(std::memory_order_relaxed);
  if (isWaking) wetLevel_ = isBypassed ? 0 : 1;
  if (isBypassed && wetLevel_ == 0) {
    isRunning_ = false;
    clearReadout();
    dryDelay_.processBlock(block);
    return;
  }

  const bool hasChanged = parameters_.collectChanges();
  if (!isRunning_ || (isWaking && hasChanged)) {
    restartEffect();
    warmUpFrames_ = wetLevel_ == 0 ? getLatencyFrames() : 0;
  } else if (hasChanged) {
    effect_->setParameters(parameters_.getValues());
  }

  const bool isFullyWet = !isBypassed && wetLevel_ == 1;
  if (isFullyWet && getLatencyFrames() == 0) {
    effect_->processBlock(block, context);
  } else {
    AudioBlock dry = block;
    dryDelay_.processBlock(dry);
    effect_->processBlock(block, context);
    if (!isFullyWet) crossfadeWithDry(block, dry, isBypassed);
  }
  readout_.store(effect_->getReadout(), std::memory_order_relaxed);
}

void EffectSlot::crossfadeWithDry(AudioBlock& wet, AudioBlock& dry, bool isBypassed) {
  const float startLevel = wetLevel_;
  if (warmUpFrames_ > 0) {
    warmUpFrames_ -= kBlockFrames;
  } else {
    wetLevel_ = std::clamp(wetLevel_ + (isBypassed ? -kBypassStepPerBlock : kBypassStepPerBlock), 0.0f, 1.0f);
  }
  for (int channel = 0; channel < wet.channelCount; ++channel)
    scaleSamples(wet.channels[channel], startLevel, wetLevel_, wet.channels[channel]);
  addScaledBlock(dry, 1 - startLevel, 1 - wetLevel_, wet);
}

}  // namespace tactus
