// One effect in a chain, with its parameters and a bypass that neither clicks nor changes the latency.
#pragma once

#include "effects/Effect.h"
#include "graph/BlockDelay.h"
#include "graph/ParameterSet.h"

namespace tactus {

class EffectSlot {
 public:
  // `effect` has been prepared.
  explicit EffectSlot(std::unique_ptr<Effect> effect);

  // Any thread.
  ParameterSet& getParameters() { return parameters_; }
  int getLatencyFrames() const { return dryDelay_.getDelayFrames(); }
  void setBypassed(bool isBypassed) { isBypassed_.store(isBypassed, std::memory_order_relaxed); }
  float getReadout() const { return readout_.load(std::memory_order_relaxed); }

  // Audio thread. `isWaking` is true on the first block after silence, when changes need no smoothing.
  void processBlock(AudioBlock& block, const EffectContext& context, bool isWaking);
  int getMemoryFrames() const {
    return getLatencyFrames() + (wetLevel_ > 0 ? effect_->getMemoryFrames() : 0);
  }
  void clearReadout() { readout_.store(0, std::memory_order_relaxed); }
  void resetState();

 private:
  void restartEffect();
  void crossfadeWithDry(AudioBlock& wet, AudioBlock& dry, bool isBypassed);

  std::unique_ptr<Effect> effect_;
  ParameterSet parameters_;
  BlockDelay dryDelay_;
  std::atomic<bool> isBypassed_{false};
  std::atomic<float> readout_{0};
  float wetLevel_ = 0;
  bool isRunning_ = false;
  // The effect's output is silent for its latency after a restart, so the crossfade waits that long.
  int warmUpFrames_ = 0;
};

}  // namespace tactus
