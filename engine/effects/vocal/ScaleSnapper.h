// Follows a sung pitch with the nearest note of a key.
#pragma once

#include <algorithm>
#include <cmath>

#include "dsp/SmoothedParameters.h"

namespace tactus {

class ScaleSnapper {
 public:
  // `key` and `scale` are choices. Each mask has bit n set when the scale holds the note n semitones above
  // its root.
  static constexpr const char* kNames[] = {
      "key",        "scale",      "scaleMask0", "scaleMask1", "scaleMask2", "scaleMask3",  "scaleMask4",
      "scaleMask5", "scaleMask6", "scaleMask7", "scaleMask8", "scaleMask9", "scaleMask10", "scaleMask11"};

  // `firstIndex` is where kNames starts among `parameters`.
  void updateScale(const SmoothedParameters& parameters, int firstIndex) {
    key_ = parameters.getChoice(firstIndex);
    mask_ = parameters.getChoice(firstIndex + 2 + parameters.getChoice(firstIndex + 1)) | 1;
  }

  void forgetNote() { note_ = -1; }

  // The previous note holds until the pitch is 70% of the way across a semitone or a tone, so that vibrato
  // between two notes does not alternate between them.
  int snapPitch(float pitch) {
    constexpr float kHysteresisPerSemitone = 0.4f;
    constexpr int kWidestHysteresisInterval = 2;
    const int lower = moveByDegrees(static_cast<int>(std::floor(pitch)) + 1, -1);
    const int upper = moveByDegrees(lower, 1);
    const float hysteresis =
        kHysteresisPerSemitone * static_cast<float>(std::min(upper - lower, kWidestHysteresisInterval));
    const auto getDistance = [&](int note) {
      return std::abs(pitch - static_cast<float>(note)) - (note == note_ ? hysteresis : 0);
    };
    return note_ = getDistance(lower) <= getDistance(upper) ? lower : upper;
  }

  // The scale's note that is `degreeCount` above `note`, or below it for a negative count.
  int moveByDegrees(int note, int degreeCount) const {
    for (int remaining = std::abs(degreeCount); remaining > 0;) {
      note += degreeCount > 0 ? 1 : -1;
      remaining -= containsNote(note) ? 1 : 0;
    }
    return note;
  }

  bool containsNote(int note) const { return (mask_ >> (note + 120 - key_) % 12 & 1) != 0; }

 private:
  int key_ = 0;
  int mask_ = 0xfff;
  int note_ = -1;
};

}  // namespace tactus
