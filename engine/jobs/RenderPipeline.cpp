#include "jobs/RenderPipeline.h"

namespace tactus {
namespace {

// Well inside the second that clips read ahead, and the blocks for which a page stays loaded.
constexpr double kRenderStepSeconds = 0.25;
constexpr int kMaximumStepBlocks = 192;
constexpr int kMaximumStageCount = 4;

}  // namespace

ErrorCode RenderPipeline::loadRequest(const Json& request, int sampleRate, FileSystem& files,
                                      TaskPool* pool) {
  files_ = &files;
  pool_ = pool;
  blocksPerStep_ =
      std::min(kMaximumStepBlocks, static_cast<int>(kRenderStepSeconds * sampleRate / kBlockFrames));
  std::vector<size_t> stageEnds = {0};
  for (size_t index = 0; index < stageEnds.size(); ++index) {
    OfflineEngine& engine =
        *(stages_.emplace_back().engine = std::make_unique<OfflineEngine>(static_cast<float>(sampleRate)));
    if (index > 0) engine.model.shareSamples(getEngine().model);
    TACTUS_RETURN_ON_ERROR(engine.loadGraph(request["graph"]));
    if (index == 0)
      stageEnds = planStages(engine.model, engine.getGraph(),
                             pool != nullptr ? std::min(pool->getThreadCount(), kMaximumStageCount) : 1,
                             request["outputs"].getItems().size());
    Stage& stage = stages_.back();
    stage.firstNode = index > 0 ? stageEnds[index - 1] : 0;
    stage.endNode = stageEnds[index];
    engine.keepClipsOfNodes(stage.firstNode, stage.endNode);
    TACTUS_RETURN_ON_ERROR(engine.requestScope(request["scope"]));
  }
  return ErrorCode::none;
}

// Blocks before the start are silent and are discarded.
ErrorCode RenderPipeline::startStages() {
  bool isReady = true;
  for (Stage& stage : stages_) {
    TACTUS_RETURN_ON_ERROR(stage.engine->serviceStreams(*files_));
    isReady &= stage.engine->renderer.isReadyToPlay(stage.engine->playRequest);
  }
  hasStarted_ = isReady;
  return ErrorCode::pending;
}

ErrorCode RenderPipeline::runStep(ErrorCode (*finishStep)(void*), void* context) {
  if (!hasStarted_) return startStages();
  finishStep_ = finishStep;
  finishContext_ = context;
  if (stages_.size() == 1) {
    runStage(0);
  } else {
    pool_->runTasks(
        static_cast<int>(stages_.size()),
        [](void* pipeline, int index) { static_cast<RenderPipeline*>(pipeline)->runStage(index); }, this);
  }
  ++stepIndex_;
  for (const Stage& stage : stages_) {
    if (stage.error != ErrorCode::pending) return stage.error;
  }
  return ErrorCode::pending;
}

void RenderPipeline::runStage(int stageIndex) {
  const int step = stepIndex_ - stageIndex;
  if (step < 0) return;
  Stage& stage = stages_[stageIndex];
  if (const ErrorCode error = stage.engine->serviceStreams(*files_); error != ErrorCode::none) {
    stage.error = error;
    return;
  }
  const Handoff noHandoff;
  const Handoff& received = stageIndex > 0 ? stages_[stageIndex - 1].handoffs[step % 2] : noHandoff;
  Handoff& handoff = stage.handoffs[step % 2];
  const bool isLast = &stage == &stages_.back();
  handoff.signals.clear();
  auto next = received.signals.begin();
  for (int blockIndex = 0; blockIndex < blocksPerStep_; ++blockIndex) {
    const auto first = next;
    while (next != received.signals.end() && next->blockIndex == blockIndex) ++next;
    renderBlock(stage, blockIndex, {first, next}, isLast ? nullptr : &handoff);
  }

  handoff.activity = received.activity;
  for (size_t index = stage.firstNode; index < stage.endNode; ++index) {
    const NodeWiring& wiring = stage.engine->getGraph().nodes[index];
    if (wiring.source) handoff.activity.voiceCount += wiring.source->getActiveVoiceCount();
    if (wiring.node->isAwake())
      handoff.activity.memoryFrames = std::max(handoff.activity.memoryFrames, wiring.getMemoryFrames());
  }
  if (!isLast) return;
  activity_ = handoff.activity;
  renderedFrames_ += int64_t{blocksPerStep_} * kBlockFrames;
  stage.error = finishStep_(finishContext_);
}

// `handoff` is null on the last stage, which feeds the outputs instead.
void RenderPipeline::renderBlock(Stage& stage, int blockIndex, std::span<const Signal> received,
                                 Handoff* handoff) {
  Renderer& renderer = stage.engine->renderer;
  const std::vector<NodeWiring>& nodes = stage.engine->getGraph().nodes;
  renderer.prepareBlock();
  for (const Signal& signal : received) {
    Node& node = *nodes[signal.nodeIndex].node;
    if (signal.kind == SignalKind::input) node.addInput(signal.block, 1, 1);
    if (signal.kind == SignalKind::sidechain) node.setSidechain(signal.block, signal.isSounding);
    if (signal.kind != SignalKind::input && handoff != nullptr) handoff->signals.push_back(signal);
  }
  renderer.renderNodes(stage.firstNode, stage.endNode, /*updatesMeters=*/false, nullptr);
  if (handoff != nullptr) {
    handOnSignals(stage, blockIndex, *handoff);
    return;
  }
  for (const Output& output : outputs_) {
    const AudioBlock* block =
        output.nodeIndex >= stage.firstNode ? nodes[output.nodeIndex].node->getOutput() : nullptr;
    for (const Signal& signal : received) {
      if (signal.kind == SignalKind::output && signal.nodeIndex == output.nodeIndex) block = &signal.block;
    }
    output.file->addBlock(block);
  }
}

void RenderPipeline::handOnSignals(const Stage& stage, int blockIndex, Handoff& handoff) const {
  const std::vector<NodeWiring>& nodes = stage.engine->getGraph().nodes;
  const auto addSignal = [&](const AudioBlock* block, size_t nodeIndex, SignalKind kind) {
    if (block != nullptr)
      handoff.signals.push_back(
          {*block, blockIndex, static_cast<uint32_t>(nodeIndex), kind, nodes[nodeIndex].node->isSounding()});
  };
  for (size_t index = stage.firstNode; index < nodes.size(); ++index) {
    Node& node = *nodes[index].node;
    if (index >= stage.endNode) addSignal(node.takeInput(), index, SignalKind::input);
    if (index < stage.endNode && nodes[index].feedsSidechain)
      addSignal(&node.getSidechain(), index, SignalKind::sidechain);
  }
  for (const Output& output : outputs_) {
    if (output.nodeIndex >= stage.firstNode && output.nodeIndex < stage.endNode)
      addSignal(nodes[output.nodeIndex].node->getOutput(), output.nodeIndex, SignalKind::output);
  }
}

}  // namespace tactus
