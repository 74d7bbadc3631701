// A fresh model and renderer that play one scope of a graph, for the jobs that export.
#pragma once

#include "graph/GraphModel.h"
#include "graph/Renderer.h"

namespace tactus {

class OfflineEngine {
 public:
  explicit OfflineEngine(float sampleRate) : model(sampleRate, streams), renderer(sampleRate) {}

  // Loads the request's `graph` and asks to play its `scope` once.
  ErrorCode loadRequest(const Json& request);
  // A missing file plays as silence, as it does live; any other failure ends the export.
  ErrorCode serviceStreams(FileSystem& files);

  const Graph& getGraph() { return renderer.getGraphs().getGraph(); }
  bool isWaitingForAudio() { return renderer.getPerformance().getPlayRequest().has_value(); }

  StreamScheduler streams;
  GraphModel model;
  Renderer renderer;
  PlayRequest playRequest;
};

}  // namespace tactus
