#include "graph/GraphExchange.h"

namespace tactus {

GraphExchange::~GraphExchange() {
  submitGraph(nullptr);
  freeRetiredGraphs();
}

void GraphExchange::submitGraph(std::unique_ptr<Graph> graph) { delete submitted_.exchange(graph.release()); }

void GraphExchange::freeRetiredGraphs() {
  for (Graph* graph = nullptr; retired_.popItem(graph);) delete graph;
}

const Graph* GraphExchange::prepareSwap() {
  if (!incoming_ && submitted_.load() != nullptr && !retired_.isFull()) {
    incoming_.reset(submitted_.exchange(nullptr));
    blocksUntilSwap_ = fadeOutRewiredNodes();
  }
  return incoming_ && blocksUntilSwap_-- == 0 ? incoming_.get() : nullptr;
}

// Returns the blocks that the fades need to pass through the nodes' compensation delays.
int GraphExchange::fadeOutRewiredNodes() {
  for (const NodeWiring& wiring : graph_->nodes) wiring.node->incomingRevision = 0;
  for (const NodeWiring& wiring : incoming_->nodes) wiring.node->incomingRevision = wiring.revision;
  int blockCount = 0;
  for (const NodeWiring& wiring : graph_->nodes) {
    if (wiring.node->incomingRevision == wiring.revision) continue;
    wiring.node->setFadedOut(true);
    if (!wiring.node->isAwake()) continue;
    blockCount = std::max(blockCount, Node::kFadeBlockCount +
                                          (wiring.getLongestOutputDelay() + kBlockFrames - 1) / kBlockFrames);
  }
  return blockCount;
}

void GraphExchange::swapGraphs() {
  retired_.pushItem(graph_.release());
  graph_ = std::move(incoming_);
  for (const NodeWiring& wiring : graph_->nodes) wiring.node->setFadedOut(false);
}

}  // namespace tactus
