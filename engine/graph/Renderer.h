// The audio thread's side of the engine: one block at a time, for playback and export alike.
#pragma once

#include "graph/ClipScheduling.h"
#include "graph/GraphExchange.h"
#include "graph/Performance.h"
#include "transport/Metronome.h"

namespace tactus {

// Published after every block, for any thread to read.
struct RendererStatus {
  std::atomic<TransportPhase> phase{TransportPhase::stopped};
  std::atomic<int> patternHandle{-1};
  std::atomic<double> positionTick{0};
  std::atomic<double> previewSeconds{-1};
  std::atomic<int> lastEndedPreviewId{0};
  std::atomic<int> latencyFrames{0};
  std::atomic<int> activeVoiceCount{0};
  std::atomic<uint32_t> blockIndex{1};
  // Play and stop events applied so far, which tells TypeScript whether `phase` answers its latest one.
  std::atomic<uint32_t> transportEventCount{0};
};

class Renderer {
 public:
  explicit Renderer(float sampleRate)
      : sampleRate_(sampleRate),
        performance_(sampleRate),
        metronome_(sampleRate),
        previewPlayer_(sampleRate) {}

  GraphExchange& getGraphs() { return graphs_; }
  const RendererStatus& getStatus() const { return status_; }
  SpectrumAnalyser& getSpectrum() { return spectrum_; }
  Performance& getPerformance() { return performance_; }
  // Control thread. An event is dropped when a stalled stream has left the queue full.
  void sendEvent(const RealtimeEvent& event) { events_.pushItem(event); }

  // Audio thread: prepareBlock, renderNodes for every node, then mixOutput.
  void renderBlock(const AudioBlock* input, AudioBlock& output);
  // Takes a new graph and the queued events, and schedules the block's notes, clips and automation.
  void prepareBlock();
  void renderNodes(size_t firstIndex, size_t endIndex, bool updatesMeters, const AudioBlock* input);
  // Asks for the audio that `request` starts with. Returns true once it has loaded.
  bool isReadyToPlay(const PlayRequest& request);

 private:
  void adoptGraph(const Graph& graph);
  void applyEvents(uint32_t eventCount);
  void playSongParts();
  void clearAutomation();
  void mixOutput(AudioBlock& output);
  void publishStatus();
  uint32_t getBlockIndex() const { return status_.blockIndex.load(std::memory_order_relaxed); }

  float sampleRate_;
  GraphExchange graphs_;
  SpscQueue<RealtimeEvent, 1024> events_;
  Performance performance_;
  Metronome metronome_;
  PreviewPlayer previewPlayer_;
  SpectrumAnalyser spectrum_;
  RendererStatus status_;
  uint32_t transportEventCount_ = 0;
  int blocksUntilReadAhead_ = 0;
  bool isAutomationApplied_ = false;
};

}  // namespace tactus
