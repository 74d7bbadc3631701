#include "graph/Renderer.h"

namespace tactus {
namespace {

constexpr int kReadAheadIntervalBlocks = 32;

}  // namespace

void Renderer::renderBlock(const AudioBlock* input, AudioBlock& output) {
  prepareBlock();
  renderNodes(0, graphs_.getGraph().nodes.size(), /*updatesMeters=*/true, input);
  for (const Recording& recording : graphs_.getGraph().recordings) {
    if (!recording.recorder->hasEnded()) performance_.getTransport().runPastEnd();
    recording.recorder->addBlock(recording.node ? recording.node->getOutput() : input,
                                 performance_.getTransport());
  }
  mixOutput(output);
}

void Renderer::prepareBlock() {
  // Counted before the graph is taken, so that no event meets a graph older than the one it was sent after.
  const uint32_t eventCount = events_.getItemCount();
  if (const Graph* incoming = graphs_.prepareSwap()) {
    adoptGraph(*incoming);
    graphs_.swapGraphs();
  }
  if (!graphs_.isSwapPending() && !graphs_.hasSubmittedGraph()) applyEvents(eventCount);

  const Graph& graph = graphs_.getGraph();
  const std::optional<PlayRequest>& request = performance_.getPlayRequest();
  if (request && isReadyToPlay(*request)) {
    clearAutomation();
    performance_.startRequestedPlayback(graph);
  }
  performance_.advanceBlock(graph);
  playSongParts();
  publishStatus();
}

void Renderer::adoptGraph(const Graph& graph) {
  const Graph& previous = graphs_.getGraph();
  clearAutomation();
  performance_.adoptGraph(graph, previous.song.timing);
  previewPlayer_.setPreview(graph.preview.get());
  const auto& clips = graph.song.audioClips.getEntries();
  for (const NodeWiring& wiring : previous.nodes) {
    if (!wiring.clipPlayer) continue;
    wiring.clipPlayer->fadeOutClips([&clips](const AudioClip* clip) {
      return std::none_of(clips.begin(), clips.end(),
                          [clip](const auto& entry) { return entry.clip.clip.get() == clip; });
    });
  }
  blocksUntilReadAhead_ = 0;
}

void Renderer::applyEvents(uint32_t eventCount) {
  for (RealtimeEvent event{}; eventCount > 0 && events_.popItem(event); --eventCount) {
    if (event.type == EventType::setMetronome) {
      metronome_.setEnabled(event.first > 0);
      continue;
    }
    // Automated values outlast a stop, so that a fade-out keeps its tail quiet, but not the next live note.
    if (event.type == EventType::playNote && !performance_.getTransport().isRunning()) clearAutomation();
    if (event.type == EventType::playPattern || event.type == EventType::playSong ||
        event.type == EventType::stop)
      ++transportEventCount_;
    performance_.applyEvent(event, graphs_.getGraph());
  }
}

bool Renderer::isReadyToPlay(const PlayRequest& request) {
  const Graph& graph = graphs_.getGraph();
  const bool hasClipAudio = !request.isSong || requestClipAudio(graph.song, request.startTick,
                                                                performance_.getTransport().getTempoBpm(),
                                                                sampleRate_, getBlockIndex());
  return hasClipAudio && std::none_of(graph.sources.begin(), graph.sources.end(),
                                      [](const SourceWiring& wiring) { return wiring.source->isLoading(); });
}

void Renderer::playSongParts() {
  const Graph& graph = graphs_.getGraph();
  Transport& transport = performance_.getTransport();
  if (!transport.isRunning() || transport.getCurrentSegment().patternHandle != kSongHandle) return;
  const Segment& current = transport.getCurrentSegment();
  const double positionTick = std::max(transport.getPositionTick(), current.startTick - current.originTick);
  if (--blocksUntilReadAhead_ < 0) {
    requestClipAudio(graph.song, positionTick, transport.getTempoBpm(), sampleRate_, getBlockIndex());
    blocksUntilReadAhead_ = kReadAheadIntervalBlocks;
  }
  for (const Segment& segment : transport.getSegments())
    playSegmentClips(segment, graph.song, transport.getWindow());

  // Values are read at the block's end, so that a step in a lane is in force for a note on the same tick.
  const double automationTick =
      std::min(std::max(transport.getWindow().endTick, current.startTick), current.endTick - kTickTolerance) -
      current.originTick;
  for (const AutomationLane& lane : graph.lanes) {
    const float value = lane.curve->getValue(automationTick);
    for (const AutomationTarget& target : lane.targets)
      target.parameters->setAutomatedValue(target.slot, value);
  }
  isAutomationApplied_ = true;
}

void Renderer::clearAutomation() {
  if (!isAutomationApplied_) return;
  isAutomationApplied_ = false;
  for (const AutomationLane& lane : graphs_.getGraph().lanes) {
    for (const AutomationTarget& target : lane.targets) target.parameters->clearAutomation();
  }
}

void Renderer::renderNodes(size_t firstIndex, size_t endIndex, bool updatesMeters, const AudioBlock* input) {
  const Transport& transport = performance_.getTransport();
  const NodeContext context{{transport.getTempoBpm(), transport.getPositionTick(), transport.isRunning()},
                            transport.getWindow(),
                            &spectrum_,
                            updatesMeters,
                            input};
  const std::vector<NodeWiring>& nodes = graphs_.getGraph().nodes;
  for (size_t index = firstIndex; index < endIndex; ++index)
    nodes[index].node->processBlock(nodes[index], context);
}

void Renderer::mixOutput(AudioBlock& output) {
  const Graph& graph = graphs_.getGraph();
  const AudioBlock* master = graph.nodes.empty() ? nullptr : graph.nodes.back().node->getOutput();
  output = master != nullptr ? *master : AudioBlock();
  output.convertToStereo();
  metronome_.addClicks(performance_.getTransport(), graph.song.timing, graph.getLatencyFrames(), output);
  previewPlayer_.addBlock(getBlockIndex(), output);
  if (graph.hasSpectrumTap) spectrum_.finishBlock();
}

void Renderer::publishStatus() {
  constexpr auto kRelaxed = std::memory_order_relaxed;
  const Graph& graph = graphs_.getGraph();
  int voiceCount = 0;
  for (const SourceWiring& wiring : graph.sources) voiceCount += wiring.source->getActiveVoiceCount();
  status_.activeVoiceCount.store(voiceCount, kRelaxed);
  status_.positionTick.store(performance_.getPositionTick(graph.song), kRelaxed);
  status_.patternHandle.store(performance_.getTransport().getPatternHandle(), kRelaxed);
  status_.phase.store(performance_.getPhase(), kRelaxed);
  status_.previewSeconds.store(previewPlayer_.getPositionSeconds(), kRelaxed);
  status_.lastEndedPreviewId.store(previewPlayer_.getLastEndedId(), kRelaxed);
  status_.latencyFrames.store(graph.getLatencyFrames(), kRelaxed);
  status_.transportEventCount.store(transportEventCount_, std::memory_order_release);
  status_.blockIndex.fetch_add(1);
}

}  // namespace tactus
