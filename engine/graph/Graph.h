// Everything that the audio thread plays. It is built on the control thread and never changes afterwards.
#pragma once

#include "graph/Automation.h"
#include "graph/Node.h"
#include "recording/Recorder.h"

namespace tactus {

struct SourceWiring {
  Source* source;
  int handle;
  // 0 is no group.
  int chokeGroup;
  ArpeggiatorSettings arpeggiator;
};

struct Preview {
  AudioClip clip;
  // Infinite to play to the end of the file.
  double durationSeconds;
  int id;
};

struct Recording {
  std::shared_ptr<Recorder> recorder;
  // The node that is recorded. Null for the input.
  std::shared_ptr<const Node> node;
};

struct Graph {
  Song song;
  // Each node comes before the nodes that it feeds, and the master is last.
  std::vector<NodeWiring> nodes;
  std::vector<SourceWiring> sources;
  std::vector<AutomationLane> lanes;
  std::shared_ptr<const Preview> preview;
  std::vector<Recording> recordings;
  bool hasSpectrumTap = false;

  int getLatencyFrames() const { return nodes.empty() ? 0 : nodes.back().latencyFrames; }
};

}  // namespace tactus
