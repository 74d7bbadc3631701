#include "graph/Node.h"

namespace tactus {
namespace {

enum NodeParameter {
  kNodeVolumeDb,
  kNodePan,
  kNodeAudible,
  kNodeRouted,
  kNodeSendReverb,
  kNodeSendDelay,
  kNodeSendPre
};
constexpr const char* kNodeParameterNames[] = {"volumeDb",   "pan",       "audible", "routed",
                                               "sendReverb", "sendDelay", "sendPre"};

// Bounds on the sum of a block's magnitudes. Below the first, every sample is under -130 dBFS.
constexpr float kSleepMagnitude = 3e-7f;
// Only a runaway filter gets here.
constexpr float kFaultMagnitude = 1e6f;

// A sum, unlike a maximum, carries a NaN through.
float sumMagnitudes(const AudioBlock& block) {
  // Four sums, so that the additions do not wait for each other.
  constexpr int kSumCount = 4;
  Float4 sums[kSumCount] = {};
  for (int channel = 0; channel < block.channelCount; ++channel) {
    for (int frame = 0; frame < kBlockFrames; frame += kSumCount * kLaneCount) {
      for (int index = 0; index < kSumCount; ++index)
        sums[index] += abs4(load4(block.channels[channel] + frame + index * kLaneCount));
    }
  }
  return sumLanes((sums[0] + sums[1]) + (sums[2] + sums[3]));
}

template <typename Mixer>
bool mixTap(const AudioBlock& tap, BlockGain& gain, float fadeStart, float fadeEnd, Mixer mix) {
  if (gain.isSettledAt(0)) return false;
  const float startGain = gain.getCurrent() * fadeStart;
  mix(tap, startGain, gain.advanceBlock() * fadeEnd);
  return true;
}

}  // namespace

int NodeWiring::getLongestOutputDelay() const {
  int frames = 0;
  for (const std::shared_ptr<Connection>& output : outputs)
    frames = std::max(frames, output ? output->delay.getDelayFrames() : 0);
  return frames;
}

int NodeWiring::getMemoryFrames() const {
  int frames = getLongestOutputDelay();
  for (const ChainedEffect& effect : effects) frames += effect.slot->getMemoryFrames();
  return frames;
}

Node::Node(float sampleRate) : parameters_(listParameterNames(kNodeParameterNames)), meter_(sampleRate) {}

void Node::addInput(const AudioBlock& block, float startGain, float endGain) {
  if (hasInput_) {
    addScaledBlock(block, startGain, endGain, block_);
    return;
  }
  hasInput_ = true;
  block_.channelCount = block.channelCount;
  for (int channel = 0; channel < block.channelCount; ++channel)
    scaleSamples(block.channels[channel], startGain, endGain, block_.channels[channel]);
}

// Returns true when anything reached the node in this block.
bool Node::collectInputs(const NodeWiring& wiring, const NodeContext& context) {
  // The builder gives a node with a source no other input, so the source may write the block itself.
  if (wiring.source) hasInput_ = wiring.source->renderBlock(block_, context.process, context.window);
  if (const AudioBlock* clips = wiring.clipPlayer ? wiring.clipPlayer->finishBlock() : nullptr)
    addInput(*clips, 1, 1);
  if (wiring.monitorsInput && context.input != nullptr) addInput(*context.input, 1, 1);
  return takeInput() != nullptr;
}

void Node::processBlock(const NodeWiring& wiring, const NodeContext& context) {
  const bool hasInput = collectInputs(wiring, context);
  // A compressor follows its sidechain through silence, so that it is already ducking when sound arrives.
  const bool hasSidechain =
      std::any_of(wiring.effects.begin(), wiring.effects.end(), [this](const ChainedEffect& effect) {
        return effect.sidechain != nullptr && effect.sidechain != this && effect.sidechain->isSounding();
      });
  if (!hasInput && !hasSidechain && !isAwake_) {
    output_ = nullptr;
    if (wiring.isMetered && context.updatesMeters) meter_.addSilence();
    return;
  }

  const bool isWaking = !isAwake_;
  isAwake_ = true;
  applyParameters(isWaking);
  if (!hasInput) block_ = {};
  if (isStereo_) block_.convertToStereo();
  isStereo_ = block_.channelCount == 2;

  const float fadeStart = advanceFade(wiring, isWaking);
  runEffects(wiring, context, isWaking);
  const bool isSilent = inspectBlock(wiring);
  if (wiring.feedsSidechain) sidechainBlock_ = block_;
  feedOutputs(wiring, fadeStart);
  if (wiring.isMetered && context.updatesMeters) meter_.addBlock(*output_);
  updateSleep(wiring, isSilent && !hasInput);
}

// Returns the level at the block's start. The fade-in waits for the chain's latency, which hides the abrupt
// first sample that a new effect puts out that much later.
float Node::advanceFade(const NodeWiring& wiring, bool isWaking) {
  if (isWaking) fadeLevel_ = fadeTarget_;
  const float startLevel = fadeLevel_;
  if (startLevel == 0 && fadeTarget_ > 0) {
    int latencyFrames = 0;
    for (const ChainedEffect& effect : wiring.effects) latencyFrames += effect.slot->getLatencyFrames();
    fadeWaitFrames_ += kBlockFrames;
    if (fadeWaitFrames_ < latencyFrames + kBlockFrames) return 0;
  }
  fadeWaitFrames_ = 0;
  fadeLevel_ =
      std::clamp(fadeTarget_, startLevel - 1.0f / kFadeBlockCount, startLevel + 1.0f / kFadeBlockCount);
  return startLevel;
}

void Node::applyParameters(bool isWaking) {
  if (parameters_.collectChanges()) {
    const float* values = parameters_.getValues();
    const float audible = values[kNodeAudible];
    fader_.setTarget(convertLevelToGain(values[kNodeVolumeDb]) * audible, values[kNodePan]);
    const float levels[kNodeOutputCount] = {values[kNodeRouted], convertLevelToGain(values[kNodeSendReverb]),
                                            convertLevelToGain(values[kNodeSendDelay])};
    for (int output = 0; output < kNodeOutputCount; ++output) {
      const bool isPreFader = output != kRouteOutput && values[kNodeSendPre] > 0;
      preFaderGains_[output].setTarget(isPreFader ? levels[output] * audible : 0);
      postFaderGains_[output].setTarget(isPreFader ? 0 : levels[output]);
    }
  }
  if (!isWaking) return;
  fader_.jumpToTarget();
  for (BlockGain& gain : preFaderGains_) gain.jumpToTarget();
  for (BlockGain& gain : postFaderGains_) gain.jumpToTarget();
}

void Node::runEffects(const NodeWiring& wiring, const NodeContext& context, bool isWaking) {
  EffectContext effectContext{context.process};
  for (const ChainedEffect& effect : wiring.effects) {
    // A sidechain strip that comes later in the graph is heard one block late.
    effectContext.sidechain = effect.sidechain != nullptr ? &effect.sidechain->sidechainBlock_ : nullptr;
    effect.slot->processBlock(block_, effectContext, isWaking);
    if (effect.feedsSpectrum) context.spectrum->addBlock(block_);
  }
}

bool Node::inspectBlock(const NodeWiring& wiring) {
  const float magnitude = sumMagnitudes(block_);
  if (magnitude < kFaultMagnitude && magnitude >= kSleepMagnitude) return false;
  // Exact zeros, so that no subnormal number travels on.
  block_.clearSamples();
  if (magnitude < kSleepMagnitude) return true;
  ++faultCount_;
  if (wiring.source) wiring.source->resetState();
  for (const ChainedEffect& effect : wiring.effects) effect.slot->resetState();
  return true;
}

void Node::feedOutputs(const NodeWiring& wiring, float fadeStart) {
  output_ = &block_;
  if (!fader_.isUnity() || (block_.channelCount == 1 && !wiring.keepsMono)) {
    fader_.applyGain(block_, faderBlock_, wiring.keepsMono);
    output_ = &faderBlock_;
  }
  // The master has no connection to fade, so its output is faded instead.
  if (!wiring.outputs[kRouteOutput] && (fadeStart < 1 || fadeLevel_ < 1)) {
    faderBlock_ = *output_;
    output_ = &faderBlock_;
    for (float* samples : faderBlock_.channels) scaleSamples(samples, fadeStart, fadeLevel_, samples);
  }

  for (int output = 0; output < kNodeOutputCount; ++output) {
    Connection* connection = wiring.outputs[output].get();
    if (connection == nullptr) continue;
    const auto mixTaps = [&](auto mix) {
      const bool hasPostFader = mixTap(*output_, postFaderGains_[output], fadeStart, fadeLevel_, mix);
      return mixTap(block_, preFaderGains_[output], fadeStart, fadeLevel_, mix) || hasPostFader;
    };
    if (connection->delay.getDelayFrames() == 0) {
      mixTaps([connection](const AudioBlock& tap, float start, float end) {
        connection->target->addInput(tap, start, end);
      });
      continue;
    }
    AudioBlock delayed;
    if (mixTaps([&delayed](const AudioBlock& tap, float start, float end) {
          addScaledBlock(tap, start, end, delayed);
        })) {
      connection->pendingFrames = connection->delay.getDelayFrames() + kBlockFrames;
    }
    if (connection->pendingFrames <= 0) continue;
    connection->pendingFrames -= kBlockFrames;
    connection->delay.processBlock(delayed);
    connection->target->addInput(delayed, 1, 1);
  }
}

void Node::updateSleep(const NodeWiring& wiring, bool isSilent) {
  silentFrames_ = isSilent ? silentFrames_ + kBlockFrames : 0;
  if (!isSilent || silentFrames_ <= wiring.getMemoryFrames()) return;
  isAwake_ = isStereo_ = false;
  for (const ChainedEffect& effect : wiring.effects) effect.slot->clearReadout();
}

}  // namespace tactus
