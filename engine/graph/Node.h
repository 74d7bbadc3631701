// One strip of the graph: it sums its inputs, runs its effects, applies fader and pan, and feeds other nodes.
#pragma once

#include <utility>

#include "dsp/StereoGain.h"
#include "graph/ClipPlayer.h"
#include "graph/EffectSlot.h"
#include "graph/Meter.h"
#include "graph/Source.h"
#include "graph/SpectrumAnalyser.h"

namespace tactus {

class Node;

enum NodeOutput { kRouteOutput, kReverbOutput, kDelayOutput, kNodeOutputCount };

// A path to another node, delayed to line up with that node's slowest input.
struct Connection {
  Connection(Node* targetNode, int delayFrames) : target(targetNode), delay(delayFrames) {}

  Node* target;
  BlockDelay delay;
  // Frames until the delay has emptied.
  int pendingFrames = 0;
};

struct ChainedEffect {
  std::shared_ptr<EffectSlot> slot;
  const Node* sidechain = nullptr;
  bool feedsSpectrum = false;
};

// What one graph attaches to a node. The node and these parts outlive the graph, which carries voices and
// tails over.
struct NodeWiring {
  std::shared_ptr<Node> node;
  std::shared_ptr<Source> source;
  std::shared_ptr<ClipPlayer> clipPlayer;
  std::vector<ChainedEffect> effects;
  std::shared_ptr<Connection> outputs[kNodeOutputCount];
  // A node that monitors the input is neither delayed nor waited for.
  bool monitorsInput = false;
  bool keepsMono = false;
  bool isMetered = false;
  bool feedsSidechain = false;
  // From a note's frame to the node's output.
  int latencyFrames = 0;
  // Changes whenever the source, the effect order or an output does. The node is faded out across such a
  // change.
  uint32_t revision = 0;

  int getLongestOutputDelay() const;
  // Audio thread. How long the node must stay silent before it may sleep.
  int getMemoryFrames() const;
};

struct NodeContext {
  ProcessContext process;
  BlockWindow window;
  SpectrumAnalyser* spectrum;
  // An export has nobody to read its meters.
  bool updatesMeters;
  // Null while no input is flowing.
  const AudioBlock* input;
};

class Node {
 public:
  explicit Node(float sampleRate);

  // Any thread.
  ParameterSet& getParameters() { return parameters_; }
  Meter& getMeter() { return meter_; }

  // The rest runs on the audio thread.
  void addInput(const AudioBlock& block, float startGain, float endGain);
  void processBlock(const NodeWiring& wiring, const NodeContext& context);
  // The post-fader signal of the last block, or null when the node was silent.
  const AudioBlock* getOutput() const { return output_; }

  // As a sidechain: whether the last block had sound, and that block before the fader.
  bool isSounding() const { return isAwake_ && silentFrames_ == 0; }
  const AudioBlock& getSidechain() const { return sidechainBlock_; }

  // For a node that another engine renders. takeInput returns the sum added so far, or null, and clears it.
  const AudioBlock* takeInput() { return std::exchange(hasInput_, false) ? &block_ : nullptr; }
  void setSidechain(const AudioBlock& block, bool isSounding) {
    sidechainBlock_ = block;
    isAwake_ = isSounding;
  }

  // A rewired node fades out before the new graph takes over, and fades in after.
  void setFadedOut(bool isFadedOut) { fadeTarget_ = isFadedOut ? 0 : 1; }
  bool isAwake() const { return isAwake_; }
  // Blocks that were silenced because they were not finite.
  int getFaultCount() const { return faultCount_; }
  static constexpr int kFadeBlockCount = 2;

  // Which wiring the graph that is about to take over has for this node.
  uint32_t incomingRevision = 0;

 private:
  bool collectInputs(const NodeWiring& wiring, const NodeContext& context);
  float advanceFade(const NodeWiring& wiring, bool isWaking);
  void applyParameters(bool isWaking);
  void runEffects(const NodeWiring& wiring, const NodeContext& context, bool isWaking);
  // Returns true when the block is below the threshold of sleep. A non-finite block is silenced.
  bool inspectBlock(const NodeWiring& wiring);
  void feedOutputs(const NodeWiring& wiring, float fadeStart);
  void updateSleep(const NodeWiring& wiring, bool isSilent);

  AudioBlock block_;
  AudioBlock faderBlock_;
  AudioBlock sidechainBlock_;
  const AudioBlock* output_ = nullptr;
  bool hasInput_ = false;
  int faultCount_ = 0;
  // A node that has been stereo stays so until it sleeps, which keeps its effects' two channels consistent.
  bool isStereo_ = false;
  bool isAwake_ = false;
  int silentFrames_ = 0;
  float fadeLevel_ = 1;
  float fadeTarget_ = 1;
  int fadeWaitFrames_ = 0;

  ParameterSet parameters_;
  StereoGain fader_;
  BlockGain postFaderGains_[kNodeOutputCount];
  BlockGain preFaderGains_[kNodeOutputCount];
  Meter meter_;
};

}  // namespace tactus
