#include "jobs/OfflineEngine.h"

namespace tactus {

void OfflineEngine::adoptModel() {
  renderer.getGraphs().submitGraph(model.linkGraph());
  renderer.prepareBlock();
}

ErrorCode OfflineEngine::loadGraph(const Json& graph) {
  if (!model.applyUpdate(graph).empty()) return ErrorCode::invalidRequest;
  adoptModel();
  return ErrorCode::none;
}

void OfflineEngine::keepClipsOfNodes(size_t firstNode, size_t endNode) {
  model.keepClipsOfNodes(firstNode, endNode);
  adoptModel();
  renderer.getGraphs().freeRetiredGraphs();
}

ErrorCode OfflineEngine::requestScope(const Json& scope) {
  playRequest = {.isSong = scope["type"].getString() == "song",
                 .startTick = scope["startTick"].getNumber(),
                 .endTick = scope["endTick"].getNumber()};
  if (!playRequest.isSong) {
    const Pattern* pattern = getGraph().song.findPattern(model.getHandle(scope["patternId"].getString()));
    if (pattern == nullptr) return ErrorCode::invalidRequest;
    playRequest.endTick = pattern->lengthTicks * scope["passCount"].getNumber(1);
    renderer.getPerformance().applyEvent({EventType::schedulePattern, pattern->handle, 0, 0}, getGraph());
  }
  if (playRequest.endTick <= playRequest.startTick) return ErrorCode::invalidRequest;
  renderer.getPerformance().requestPlayback(playRequest, getGraph());
  return ErrorCode::none;
}

ErrorCode OfflineEngine::serviceStreams(FileSystem& files) {
  for (const StreamFailure& failure : streams.serviceTasks(files, renderer.getStatus().blockIndex.load())) {
    if (failure.code != ErrorCode::fileNotFound)
      return failure.code == ErrorCode::tooLong ? failure.code : ErrorCode::readFailed;
  }
  return ErrorCode::none;
}

}  // namespace tactus
