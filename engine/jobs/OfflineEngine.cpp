#include "jobs/OfflineEngine.h"

namespace tactus {

ErrorCode OfflineEngine::loadRequest(const Json& request) {
  if (!model.applyUpdate(request["graph"]).empty()) return ErrorCode::invalidRequest;
  renderer.getGraphs().submitGraph(model.linkGraph());
  renderer.prepareBlock();

  const Json& scope = request["scope"];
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
