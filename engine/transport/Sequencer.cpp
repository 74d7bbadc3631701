#include "transport/Sequencer.h"

namespace tactus {
namespace {

// A pattern that repeats from `originTick` and sounds the steps between `startTick` and `endTick`, on the
// timeline.
struct PatternSpan {
  const Pattern& pattern;
  const Segment& segment;
  uint32_t seed;
  double originTick;
  double startTick;
  double endTick;
};

auto findFirstEvent(const Sequence& sequence, double tick) {
  return std::partition_point(sequence.events.begin(), sequence.events.end(),
                              [tick](const SequenceEvent& event) { return event.tick < tick; });
}

void addSequencedKey(const PatternSpan& span, const PatternTrack& track, const SequenceEvent& event,
                     double passTick, double earliestTick) {
  // Every repeat of a step shares its anchor, and so its draw.
  const int64_t position = std::llround(passTick + event.anchorTick - span.segment.originTick);
  if (event.probability < 1 &&
      drawRandomRatio(span.seed + track.sequence->seed, position) >= event.probability)
    return;
  const double startTick = passTick + event.tick;
  const double endTick = startTick + event.lengthTicks;
  const double audibleStartTick = std::max(startTick, earliestTick);
  track.player->addKey({
      .startTick = audibleStartTick,
      // A hit that was due in full before playback started keeps its length.
      .endTick = endTick <= audibleStartTick ? audibleStartTick + event.lengthTicks
                 : startTick < span.endTick  ? std::min(endTick, span.endTick)
                                             : endTick,
      .pitch = event.pitch,
      .velocity = event.velocity,
      .source = {span.segment.id, span.pattern.handle, track.sequence->handle, event.tick},
  });
}

void scheduleSpan(const PatternSpan& span, double fromTick, const BlockWindow& window) {
  const double length = span.pattern.lengthTicks;
  // On the first block, a step that is nudged before the start sounds at the start.
  const double earliestTick =
      fromTick < window.startTick ? std::min(window.getFirstFrameTick(), span.startTick) : fromTick;
  const double firstPass = std::floor((fromTick - kMaximumLateTicks - span.originTick) / length);
  for (double passTick = span.originTick + firstPass * length; passTick - kMaximumEarlyTicks < window.endTick;
       passTick += length) {
    for (const PatternTrack& track : span.pattern.tracks) {
      const auto end = track.sequence->events.end();
      for (auto event = findFirstEvent(*track.sequence, fromTick - passTick);
           event != end && event->tick < window.endTick - passTick; ++event) {
        const double anchorTick = passTick + event->anchorTick;
        const bool isInSpan =
            anchorTick >= span.startTick - kTickTolerance && anchorTick < span.endTick - kTickTolerance;
        if (isInSpan) addSequencedKey(span, track, *event, passTick, earliestTick);
      }
    }
  }
}

// Starts the instrument notes that began between `fromTick` and the span's start and are still held there.
void resumeHeldNotes(const PatternSpan& span, double fromTick) {
  const double passTick =
      span.originTick +
      std::floor((span.startTick - span.originTick) / span.pattern.lengthTicks) * span.pattern.lengthTicks;
  for (const PatternTrack& track : span.pattern.tracks) {
    if (track.player->isPad()) continue;
    for (const SequenceEvent& event : track.sequence->events) {
      const double anchorTick = passTick + event.anchorTick;
      const bool beganEarlier =
          anchorTick >= fromTick - kTickTolerance && anchorTick < span.startTick - kTickTolerance;
      if (beganEarlier && passTick + event.tick + event.lengthTicks > span.startTick + 1)
        addSequencedKey(span, track, event, passTick, span.startTick);
    }
  }
}

}  // namespace

void scheduleSegment(Segment& segment, const Song& song, const BlockWindow& window) {
  if (segment.cursorTick >= window.endTick) return;
  const bool isStarting = !segment.hasStarted && segment.startTick < window.endTick;
  const auto schedulePattern = [&](const Pattern& pattern, double originTick, double startTick,
                                   double endTick) {
    const PatternSpan span{pattern,
                           segment,
                           song.timing.seed,
                           originTick,
                           std::max(startTick, segment.startTick),
                           std::min(endTick, segment.endTick)};
    if (span.startTick >= span.endTick) return;
    if (isStarting && startTick < segment.startTick) resumeHeldNotes(span, startTick);
    scheduleSpan(span, segment.cursorTick, window);
  };

  if (segment.patternHandle == kSongHandle) {
    const double origin = segment.originTick;
    song.patternClips.visitOverlapping(segment.cursorTick - origin - kMaximumLateTicks,
                                       window.endTick - origin + kMaximumEarlyTicks, [&](const auto& entry) {
                                         schedulePattern(*entry.clip.pattern,
                                                         origin + entry.startTick - entry.clip.offsetTicks,
                                                         origin + entry.startTick, origin + entry.endTick);
                                       });
  } else if (const Pattern* pattern = song.findPattern(segment.patternHandle)) {
    schedulePattern(*pattern, segment.originTick, segment.originTick, INFINITY);
  }
  segment.cursorTick = window.endTick;
  segment.hasStarted |= isStarting;
}

bool isKeyInSong(const Key& key, const NotePlayer& player, const Segment& segment, const Song& song,
                 double tick) {
  const Pattern* pattern = song.findPattern(key.source.patternHandle);
  if (pattern == nullptr) return false;
  if (segment.patternHandle == kSongHandle) {
    bool hasClip = false;
    const double position = tick - segment.originTick;
    song.patternClips.visitOverlapping(position - kMaximumLateTicks, position + kMaximumEarlyTicks,
                                       [&](const auto& entry) { hasClip |= entry.clip.pattern == pattern; });
    if (!hasClip) return false;
  }
  for (const PatternTrack& track : pattern->tracks) {
    if (track.player != &player || track.sequence->handle != key.source.sequenceHandle) continue;
    const auto end = track.sequence->events.end();
    for (auto event = findFirstEvent(*track.sequence, key.source.eventTick);
         event != end && event->tick == key.source.eventTick; ++event) {
      if (event->pitch == key.pitch) return true;
    }
  }
  return false;
}

}  // namespace tactus
