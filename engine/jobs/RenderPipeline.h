// Renders a graph's nodes in consecutive stages, each on its own engine and thread and one step behind the
// last. A stage hands on its partial sums, so every addition happens in the order of a single thread and the
// samples are the same for any number of stages.
#pragma once

#include "jobs/OfflineEngine.h"
#include "jobs/RenderOutput.h"
#include "jobs/TaskPool.h"

namespace tactus {

// The engine's state at the end of a step.
struct RenderActivity {
  int voiceCount = 0;
  // The longest gap between two echoes of any node that is awake.
  int memoryFrames = 0;
};

class RenderPipeline {
 public:
  // `pool` may be null.
  ErrorCode loadRequest(const Json& request, int sampleRate, FileSystem& files, TaskPool* pool);
  OfflineEngine& getEngine() { return *stages_[0].engine; }
  // `output` receives the post-fader blocks of the node at `nodeIndex`, and outlives the pipeline's last
  // step.
  void addOutput(size_t nodeIndex, RenderOutput& output) { outputs_.push_back({nodeIndex, &output}); }

  // Runs every stage once. `finishStep(context)` runs on the last stage's thread after each step that reaches
  // the outputs; its result is returned, or `pending` while the pipeline fills.
  ErrorCode runStep(ErrorCode (*finishStep)(void* context), void* context);
  // Both describe what has reached the outputs.
  int64_t getRenderedFrames() const { return renderedFrames_; }
  const RenderActivity& getActivity() const { return activity_; }

 private:
  enum class SignalKind : uint8_t { input, sidechain, output };

  struct Signal {
    AudioBlock block;
    int blockIndex;
    uint32_t nodeIndex;
    SignalKind kind;
    // For a sidechain: whether the node is sounding.
    bool isSounding;
  };

  // What one step of a stage passes to the next, in block order.
  struct Handoff {
    std::vector<Signal> signals;
    RenderActivity activity;
  };

  struct Stage {
    std::unique_ptr<OfflineEngine> engine;
    size_t firstNode = 0;
    size_t endNode = 0;
    // By the parity of the step: one is being written while the next stage reads the other.
    Handoff handoffs[2];
    ErrorCode error = ErrorCode::pending;
  };

  struct Output {
    size_t nodeIndex;
    RenderOutput* file;
  };

  ErrorCode startStages();
  void runStage(int stageIndex);
  void renderBlock(Stage& stage, int blockIndex, std::span<const Signal> received, Handoff* handoff);
  void handOnSignals(const Stage& stage, int blockIndex, Handoff& handoff) const;

  std::vector<Stage> stages_;
  std::vector<Output> outputs_;
  FileSystem* files_ = nullptr;
  TaskPool* pool_ = nullptr;
  int blocksPerStep_ = 0;
  bool hasStarted_ = false;
  int stepIndex_ = 0;
  int64_t renderedFrames_ = 0;
  RenderActivity activity_;
  ErrorCode (*finishStep_)(void*) = nullptr;
  void* finishContext_ = nullptr;
};

// The end of each stage's nodes, for at most `stageCount` stages of about equal cost.
std::vector<size_t> planStages(const GraphModel& model, const Graph& graph, int stageCount,
                               size_t outputCount);

}  // namespace tactus
