// Which input frame each output frame of a stretch comes from. Around an attack it runs at the original
// speed, so the attack is copied whole to its stretched position, and the audio between attacks makes up the
// difference.
#pragma once

#include <vector>

#include "analysis/OnsetDetector.h"

namespace tactus {

struct MappedPosition {
  int64_t inputFrame;
  // The attack whose surroundings this position is in, or -1.
  int64_t attackFrame;
};

struct StretchAttack {
  int64_t frame;
  // The frame that lands exactly on its stretched position: `frame`, or a cut just before it. The audio
  // between the two keeps its original speed.
  int64_t anchorFrame;
};

class TimeMap {
 public:
  // `lockFrames` is how far on each side of an attack the original speed holds, where its neighbours leave
  // room.
  TimeMap(const std::vector<StretchAttack>& attacks, int64_t inputFrameCount, double ratio,
          double lockFrames);

  MappedPosition mapFrame(int64_t outputFrame) const;

 private:
  struct Anchor {
    double inputFrame;
    double outputFrame;
    double lockBefore;
    double lockAfter;
    // -1 for the end of the file.
    int64_t attackFrame;
  };

  // The file's start and end are anchors too.
  std::vector<Anchor> anchors_;
};

}  // namespace tactus
