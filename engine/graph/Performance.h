// Decides which notes each source plays in each block, from the transport and from live events.
#pragma once

#include <optional>

#include "api/RealtimeEvent.h"
#include "graph/Graph.h"

namespace tactus {

struct PlayedNote {
  int sourceHandle;
  NoteChange change;
  // Within the song or the pattern.
  double positionTick;
};

using PlayedNoteQueue = SpscQueue<PlayedNote, 1024>;

// Audio thread only, apart from the consuming end of getPlayedNotes.
class Performance {
 public:
  explicit Performance(float sampleRate) : transport_(sampleRate) {}

  void applyEvent(const RealtimeEvent& event, const Graph& graph);
  // Stops, and keeps `request` until startRequestedPlayback, so that the audio it needs can load first.
  void requestPlayback(const PlayRequest& request, const Graph& graph);
  const std::optional<PlayRequest>& getPlayRequest() const { return playRequest_; }
  void startRequestedPlayback(const Graph& graph);
  // Ends the sounding notes that `graph` no longer has.
  void adoptGraph(const Graph& graph, const Timing& previousTiming);

  // Advances the transport by one block and resolves every source's notes for it.
  void advanceBlock(const Graph& graph);

  Transport& getTransport() { return transport_; }
  TransportPhase getPhase() const;
  // Within the song, or within the pattern that is playing.
  double getPositionTick(const Song& song) const;
  PlayedNoteQueue& getPlayedNotes() { return playedNotes_; }

 private:
  void applySourceEvent(const RealtimeEvent& event, Source& source);
  void stopPlayback(const Graph& graph);
  void endSegmentKeys(const Segment& segment, const Graph& graph);
  void resolveNotes(const Graph& graph);
  double convertToPosition(double timelineTick, const Song& song) const;

  Transport transport_;
  std::optional<PlayRequest> playRequest_;
  double noteRepeatTicks_ = 0;
  PlayedNoteQueue playedNotes_;
};

}  // namespace tactus
