// Hands graphs to the audio thread, and takes the replaced ones back to be freed.
#pragma once

#include "api/SpscQueue.h"
#include "graph/Graph.h"

namespace tactus {

class GraphExchange {
 public:
  ~GraphExchange();

  // Control thread. It replaces a graph that the audio thread has not taken yet.
  void submitGraph(std::unique_ptr<Graph> graph);
  // Stream thread.
  void freeRetiredGraphs();

  // The rest runs on the audio thread.
  const Graph& getGraph() const { return *graph_; }
  // Takes a submitted graph and fades out the nodes that it rewires. Returns it once they are silent; the
  // caller then carries its own state over and calls swapGraphs.
  const Graph* prepareSwap();
  // True while rewired nodes fade out.
  bool isSwapPending() const { return incoming_ != nullptr; }
  bool hasSubmittedGraph() const { return submitted_.load() != nullptr; }
  void swapGraphs();

 private:
  int fadeOutRewiredNodes();

  std::atomic<Graph*> submitted_{nullptr};
  SpscQueue<Graph*, 64> retired_;
  std::unique_ptr<Graph> graph_ = std::make_unique<Graph>();
  std::unique_ptr<Graph> incoming_;
  int blocksUntilSwap_ = 0;
};

}  // namespace tactus
