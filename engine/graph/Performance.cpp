#include "graph/Performance.h"

#include "transport/Sequencer.h"

namespace tactus {
namespace {

void chokePads(const Graph& graph) {
  for (const SourceWiring& wiring : graph.sources) {
    if (wiring.source->getPlayer().isPad()) wiring.source->chokeVoices(0);
  }
}

uint8_t convertToMidiValue(double value) { return static_cast<uint8_t>(std::clamp(value, 0.0, 127.0)); }

}  // namespace

void Performance::applyEvent(const RealtimeEvent& event, const Graph& graph) {
  switch (event.type) {
    case EventType::playPattern:
    case EventType::playSong:
      requestPlayback({.isSong = event.type == EventType::playSong,
                       .startTick = event.first,
                       .countInBars = static_cast<int>(event.second),
                       .runsPastEnd = event.handle == 1},
                      graph);
      break;
    case EventType::stop:
      stopPlayback(graph);
      // Also while the transport is stopped, since nothing else ends a one-shot that was played live.
      chokePads(graph);
      break;
    case EventType::setTempo: transport_.setTempo(event.first); break;
    case EventType::schedulePattern:
      transport_.schedulePattern(event.handle, static_cast<LaunchQuantize>(event.first), graph.song.timing);
      break;
    case EventType::setNoteRepeat: noteRepeatTicks_ = event.first; break;
    default:
      for (const SourceWiring& wiring : graph.sources) {
        if (wiring.handle == event.handle || event.type == EventType::releaseAllNotes)
          applySourceEvent(event, *wiring.source);
      }
  }
}

void Performance::applySourceEvent(const RealtimeEvent& event, Source& source) {
  NotePlayer& player = source.getPlayer();
  if (event.type == EventType::playNote && event.second >= 1) {
    // The earliest possible tick, which the player resolves to the next block's first frame.
    player.pressLiveKey(convertToMidiValue(event.first), convertToMidiValue(event.second), -INFINITY);
  } else if (event.type == EventType::playNote) {
    player.liftLiveKey(convertToMidiValue(event.first));
  } else if (event.type == EventType::setSustain) {
    player.setSustain(event.first > 0);
  } else if (event.type == EventType::setExpression) {
    source.setExpression({static_cast<float>(std::clamp(event.first, -48.0, 48.0)),
                          static_cast<float>(std::clamp(event.second, 0.0, 1.0))});
  } else if (event.type == EventType::releaseAllNotes) {
    player.endLiveKeys();
    source.setExpression({});
  }
}

void Performance::requestPlayback(const PlayRequest& request, const Graph& graph) {
  stopPlayback(graph);
  playRequest_ = request;
}

void Performance::startRequestedPlayback(const Graph& graph) {
  for (const SourceWiring& wiring : graph.sources) wiring.source->getPlayer().endSequencedKeys();
  if (playRequest_) transport_.startPlaying(*playRequest_, graph.song.timing);
  playRequest_.reset();
}

// One-shot pads ignore the ends of notes, so they are faded out.
void Performance::stopPlayback(const Graph& graph) {
  playRequest_.reset();
  if (!transport_.isRunning()) return;
  transport_.stopPlaying();
  for (const SourceWiring& wiring : graph.sources) wiring.source->getPlayer().endSequencedKeys();
  chokePads(graph);
}

void Performance::adoptGraph(const Graph& graph, const Timing& previousTiming) {
  if (graph.song.timing.tempoBpm != previousTiming.tempoBpm) transport_.setTempo(graph.song.timing.tempoBpm);
  const double tick = transport_.getWindow().endTick;
  for (const SourceWiring& wiring : graph.sources) {
    NotePlayer& player = wiring.source->getPlayer();
    player.setArpeggiator(wiring.arpeggiator);
    player.endSequencedKeysAt(tick, [&](const Key& key) {
      return !transport_.isRunning() ||
             !isKeyInSong(key, player, transport_.getSegmentAt(tick), graph.song, tick);
    });
  }
}

void Performance::advanceBlock(const Graph& graph) {
  transport_.advanceBlock(graph.song.timing);
  const BlockWindow& window = transport_.getWindow();
  for (Segment& segment : transport_.getSegments()) {
    scheduleSegment(segment, graph.song, window);
    if (segment.endTick >= window.startTick && segment.endTick < window.endTick)
      endSegmentKeys(segment, graph);
  }
  resolveNotes(graph);
}

void Performance::endSegmentKeys(const Segment& segment, const Graph& graph) {
  for (const SourceWiring& wiring : graph.sources) {
    wiring.source->getPlayer().endSequencedKeysAt(segment.endTick, [&segment](const Key& key) {
      return key.source.segmentId == segment.id && key.startTick < segment.endTick;
    });
  }
}

void Performance::resolveNotes(const Graph& graph) {
  const BlockWindow& window = transport_.getWindow();
  const NoteContext context{window, transport_.isRunning() ? transport_.getCurrentSegment().originTick : NAN,
                            graph.song.timing.seed, noteRepeatTicks_};
  for (const SourceWiring& wiring : graph.sources) {
    for (const NoteChange& change : wiring.source->resolveNotes(context)) {
      playedNotes_.pushItem({wiring.handle, change, convertToPosition(change.tick, graph.song)});
      if (change.velocity == 0 || wiring.chokeGroup == 0) continue;
      for (const SourceWiring& other : graph.sources) {
        if (other.chokeGroup == wiring.chokeGroup)
          other.source->chokeVoices(window.getFrameOffset(change.tick));
      }
    }
  }
}

TransportPhase Performance::getPhase() const {
  if (playRequest_ || transport_.isCountingIn()) return TransportPhase::starting;
  return transport_.isRunning() ? TransportPhase::playing : TransportPhase::stopped;
}

double Performance::getPositionTick(const Song& song) const {
  if (playRequest_) return playRequest_->startTick - playRequest_->countInBars * song.timing.getTicksPerBar();
  return convertToPosition(transport_.getWindow().endTick + transport_.getWindow().ticksPerFrame / 2, song);
}

double Performance::convertToPosition(double timelineTick, const Song& song) const {
  if (!transport_.isRunning()) return 0;
  const Segment& segment = transport_.getSegmentAt(timelineTick + kTickTolerance);
  const Pattern* pattern = song.findPattern(segment.patternHandle);
  const double position = timelineTick - segment.originTick;
  return pattern != nullptr && position > 0 ? std::fmod(position, pattern->lengthTicks) : position;
}

}  // namespace tactus
