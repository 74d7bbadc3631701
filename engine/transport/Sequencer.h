// Finds the sequenced notes of each block and hands them to their players.
#pragma once

#include "transport/NotePlayer.h"

namespace tactus {

// Schedules the notes of `segment` up to the window's end. An event that is already due sounds at once.
void scheduleSegment(Segment& segment, const Song& song, const BlockWindow& window);

// True when `song` still plays the note that started `key`, in `segment`, at timeline tick `tick`.
bool isKeyInSong(const Key& key, const NotePlayer& player, const Segment& segment, const Song& song,
                 double tick);

}  // namespace tactus
