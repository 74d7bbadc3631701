// The live engine, as a host sees it. It starts no thread: the host calls it from three.
#pragma once

#include "api/NotificationSink.h"
#include "graph/GraphModel.h"
#include "graph/Renderer.h"
#include "recording/AudioInput.h"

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
  // Completes any recording, so no other thread may still be inside the engine.
  ~Engine();

  // Control thread.
  void sendCommand(std::string_view json);
  void sendEvent(int type, int handle, double first, double second);
  // The layout that decodeStatus in TypeScript reads. Valid until the next call.
  const std::vector<double>& readStatus();

  // Audio thread. Any `frameCount` gives the same samples.
  void renderAudio(const HostBuffer& output, int frameCount);

  // The input's thread, which may be the audio thread just before renderAudio. Any rate is converted.
  void pushInput(const InputFrames& frames) { input_.pushFrames(frames); }

  // Stream thread, about every 5 ms: reads ahead, frees replaced graphs and posts what the audio thread did.
  void serviceStreams();

  // Any thread.
  float getSampleRate() const { return sampleRate_; }
  void setOutputLatency(double seconds) { outputLatencySeconds_.store(seconds); }
  void setInputLatency(double seconds) { inputLatencySeconds_.store(seconds); }
  // About one device buffer for an input that is not delivered in step with the output; otherwise 0.
  void setInputJitterBuffer(int frameCount) { input_.setJitterBufferFrames(frameCount); }
  void reportUnderrun() { hasUnderrun_.store(true); }

 private:
  struct TransportReport {
    TransportPhase phase = TransportPhase::stopped;
    int patternHandle = -1;
    uint32_t eventCount = 0;

    bool operator==(const TransportReport&) const = default;
  };

  void appendLevels();
  void appendMeter(const Meter& meter, int handle);
  void postChanges();
  void postPlayedNotes();
  void postNotification(const Json& notification) { sink_.postNotification(notification.serialize(), {}); }

  float sampleRate_;
  FileSystem& files_;
  NotificationSink& sink_;
  StreamScheduler streams_;
  GraphModel model_;
  Renderer renderer_;
  AudioInput input_;
  std::atomic<double> outputLatencySeconds_{0};
  std::atomic<double> inputLatencySeconds_{0};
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
