// Brings a device's input to the audio thread at the engine's rate, with a constant delay.
#pragma once

#include "dsp/AudioBlock.h"
#include "dsp/Interpolator.h"
#include "graph/Meter.h"
#include "recording/SampleRing.h"

namespace tactus {

// Frames from a device. A mono input has the same pointer twice. Interleaved channels have a stride above 1.
struct InputFrames {
  const float* left;
  const float* right;
  int stride;
  int frameCount;
  float sampleRate;
};

// The numbers are part of the real-time events.
enum class InputChannels { first, second, stereo };

class AudioInput {
 public:
  explicit AudioInput(float sampleRate);

  // Any thread. Frames kept in reserve against an input that arrives a little late; about one device buffer.
  void setJitterBufferFrames(int frameCount) { jitterBufferFrames_.store(frameCount); }
  void setChannels(InputChannels channels) { channels_.store(channels); }
  int getLatencyFrames() const { return kBlockFrames + jitterBufferFrames_.load(); }
  Meter& getMeter() { return meter_; }
  // The peak of the last 20 ms or so.
  float getRecentPeak() const { return recentPeak_.load(std::memory_order_relaxed); }

  // One thread at a time, which may be the audio thread.
  void pushFrames(const InputFrames& frames);

  // Audio thread. For each host buffer: startBuffer, then takeFrames for all of its frames.
  void startBuffer(int frameCount);
  void takeFrames(int blockOffset, int frameCount);
  // The frames taken during the previous block, or null when no input is flowing.
  const AudioBlock* finishBlock();

 private:
  static constexpr int kChunkFrames = 256;
  static constexpr int kHistoryFrames = 2 * kInterpolatorMarginFrames;

  void pushChunk(int frameCount, double rate);

  float sampleRate_;
  SampleRing ring_{1 << 15};
  std::atomic<int> jitterBufferFrames_{0};
  std::atomic<InputChannels> channels_{InputChannels::first};
  std::atomic<float> recentPeak_{0};
  Meter meter_;

  // Producer: the latest frames at the device's rate, and the read position among them.
  float chunk_[2][kHistoryFrames + kChunkFrames] = {};
  double chunkPosition_ = kHistoryFrames;

  // Audio thread.
  bool isFlowing_ = false;
  bool blockHasInput_ = false;
  AudioBlock gathered_;
  AudioBlock block_;
  float runningPeak_ = 0;
  int peakBlockCount_ = 0;
};

}  // namespace tactus
