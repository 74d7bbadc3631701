// The live engine, as a host sees it. It starts no thread: the host calls it from three.
#pragma once

#include "api/NotificationSink.h"
#include "graph/GraphModel.h"
#include "graph/Renderer.h"

namespace tactus {

// Stereo samples in a host's buffer, interleaved (stride 2) or not (stride 1).
struct HostBuffer {
  float* left;
  float* right;
  int stride;
};

class Engine {
 public:
  // An engine keeps its rate. When the device's changes, the host makes a new one and posts `engineReset`.
  Engine(float sampleRate, FileSystem& files, NotificationSink& sink);

  // Control thread.
  void sendCommand(std::string_view json);
  void sendEvent(int type, int handle, double first, double second);
  // The layout that decodeStatus in TypeScript reads. Valid until the next call.
  const std::vector<double>& readStatus();

  // Audio thread. Any `frameCount` gives the same samples.
  void renderAudio(const HostBuffer& output, int frameCount);

  // Stream thread, about every 5 ms: reads ahead, frees replaced graphs and posts what the audio thread did.
  void serviceStreams();

  // Any thread.
  float getSampleRate() const { return sampleRate_; }
  void setOutputLatency(double seconds) { outputLatencySeconds_.store(seconds); }
  void reportUnderrun() { hasUnderrun_.store(true); }

 private:
  struct TransportReport {
    TransportPhase phase = TransportPhase::stopped;
    int patternHandle = -1;
    uint32_t eventCount = 0;

    bool operator==(const TransportReport&) const = default;
  };

  void appendLevels();
  void postChanges();
  void postPlayedNotes();
  void postNotification(const Json& notification) { sink_.postNotification(notification.serialize(), {}); }

  float sampleRate_;
  FileSystem& files_;
  NotificationSink& sink_;
  StreamScheduler streams_;
  GraphModel model_;
  Renderer renderer_;
  std::atomic<double> outputLatencySeconds_{0};
  std::atomic<bool> hasUnderrun_{false};

  // Control thread.
  std::vector<double> statusValues_;
  bool hasSpectrumTap_ = false;
  // Audio thread: the last block, of which the host has taken `takenFrames_`.
  AudioBlock outputBlock_;
  int takenFrames_ = kBlockFrames;
  // Stream thread.
  TransportReport reportedTransport_;
  int reportedPreviewId_ = 0;
};

}  // namespace tactus
