// What the transport plays: sequences, patterns and clips. All immutable once built.
#pragma once

#include <algorithm>
#include <memory>
#include <vector>

#include "files/StreamedFile.h"

namespace tactus {

class NotePlayer;
class ClipPlayer;

// A step sounds at most half a step early, and with nudge, swing and repeats less than two steps late.
constexpr double kMaximumEarlyTicks = 120;
constexpr double kMaximumLateTicks = 480;

struct Timing {
  double tempoBpm = 120;
  double ticksPerBeat = 960;
  int beatsPerBar = 4;
  uint32_t seed = 0;
  double songEndTick = 0;
  double loopStartTick = 0;
  double loopEndTick = 0;

  double getTicksPerBar() const { return ticksPerBeat * beatsPerBar; }
};

struct SequenceEvent {
  double tick;
  // The grid position of the event's step, which decides whether a pass or a clip includes the event.
  float anchorTick;
  float lengthTicks;
  float probability;
  uint8_t pitch;
  uint8_t velocity;
};

struct Sequence {
  // Stays the same across edits of one track.
  int handle = 0;
  uint32_t seed = 0;
  // Sorted by tick.
  std::vector<SequenceEvent> events;
};

struct PatternTrack {
  std::shared_ptr<const Sequence> sequence;
  NotePlayer* player;
};

struct Pattern {
  int handle = 0;
  double lengthTicks = 0;
  std::vector<PatternTrack> tracks;
};

struct PatternClip {
  const Pattern* pattern;
  double offsetTicks;
};

// Source times count from the end of the file when the clip is reversed.
struct AudioClip {
  std::shared_ptr<StreamedFile> file;
  double offsetSeconds = 0;
  bool isReversed = false;
  // Equal when the clip does not loop.
  double loopStartSeconds = 0;
  double loopEndSeconds = 0;
  double fadeInSeconds = 0;
  double fadeOutSeconds = 0;
  float gain = 1;
};

struct PlacedAudioClip {
  std::shared_ptr<const AudioClip> clip;
  ClipPlayer* player;
};

// Clips by position, searchable without visiting those that ended earlier.
template <typename Clip>
class ClipList {
 public:
  struct Entry {
    double startTick;
    double endTick;
    Clip clip;
    // The latest end among this entry and those before it.
    double reachTick = 0;
  };

  // Entries must be added in order of their start.
  void addClip(double startTick, double endTick, Clip clip) {
    const double reachTick = entries_.empty() ? endTick : std::max(endTick, entries_.back().reachTick);
    entries_.push_back({startTick, endTick, std::move(clip), reachTick});
  }

  const std::vector<Entry>& getEntries() const { return entries_; }

  template <typename Visitor>
  void visitOverlapping(double fromTick, double toTick, Visitor visit) const {
    auto entry = std::partition_point(entries_.begin(), entries_.end(),
                                      [fromTick](const Entry& each) { return each.reachTick <= fromTick; });
    for (; entry != entries_.end() && entry->startTick < toTick; ++entry) {
      if (entry->endTick > fromTick) visit(*entry);
    }
  }

 private:
  std::vector<Entry> entries_;
};

struct Song {
  Timing timing;
  std::vector<Pattern> patterns;
  ClipList<PatternClip> patternClips;
  ClipList<PlacedAudioClip> audioClips;

  const Pattern* findPattern(int handle) const {
    const auto match = std::find_if(patterns.begin(), patterns.end(),
                                    [handle](const Pattern& each) { return each.handle == handle; });
    return match == patterns.end() ? nullptr : &*match;
  }
};

// A repeatable draw for one position, from 0 up to but not including 1.
inline float drawRandomRatio(uint32_t seed, int64_t position) {
  uint64_t bits = static_cast<uint64_t>(position) * 0x9e3779b97f4a7c15ULL + seed;
  bits = (bits ^ bits >> 30) * 0xbf58476d1ce4e5b9ULL;
  bits = (bits ^ bits >> 27) * 0x94d049bb133111ebULL;
  return static_cast<float>(bits >> 40) * 0x1p-24f;
}

}  // namespace tactus
