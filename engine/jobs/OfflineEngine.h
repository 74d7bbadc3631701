// A fresh model and renderer that play one scope of a graph, for the jobs that export.
#pragma once

#include "graph/GraphModel.h"
#include "graph/Renderer.h"

namespace tactus {

class OfflineEngine {
 public:
  explicit OfflineEngine(float sampleRate) : model(sampleRate, streams), renderer(sampleRate) {}

  ErrorCode loadGraph(const Json& graph);
  // Drops the audio clips of every node outside the range, which another engine renders.
  void keepClipsOfNodes(size_t firstNode, size_t endNode);
  // Asks to play `scope` once.
  ErrorCode requestScope(const Json& scope);
  // A missing file plays as silence, as it does live; any other failure ends the export.
  ErrorCode serviceStreams(FileSystem& files);

  const Graph& getGraph() { return renderer.getGraphs().getGraph(); }

  StreamScheduler streams;
  GraphModel model;
  Renderer renderer;
  PlayRequest playRequest;

 private:
  void adoptModel();
};

}  // namespace tactus
