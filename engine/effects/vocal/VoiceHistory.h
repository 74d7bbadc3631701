// The recent input of a vocal effect, with its pitch.
#pragma once

#include <algorithm>

#include "dsp/DelayLine.h"
#include "effects/vocal/PitchTracker.h"

namespace tactus {

class VoiceHistory {
 public:
  void prepareBuffers(float sampleRate) {
    // Enough to see two periods of a low voice around the frame that is being put out.
    constexpr float kLatencySeconds = 0.023f;
    constexpr float kHistorySeconds = 0.1f;
    sampleRate_ = sampleRate;
    latencyFrames_ = static_cast<int>(kLatencySeconds * sampleRate);
    for (SampleDelayLine& line : lines_) line.allocateFrames(static_cast<int>(kHistorySeconds * sampleRate));
    tracker_.prepareBuffers(sampleRate);
  }

  void resetState() {
    for (SampleDelayLine& line : lines_) line.clearSamples();
    tracker_.resetState();
    measuredFrame_ = -kMeasurementIntervalFrames;
  }

  void addBlock(const AudioBlock& block) {
    channelCount_ = block.channelCount;
    for (int channel = 0; channel < channelCount_; ++channel) {
      for (const float sample : block.channels[channel]) lines_[channel].writeSample(sample);
    }
    tracker_.addBlock(block);
    measuredFrame_ = std::max(measuredFrame_ - kBlockFrames, -kMeasurementIntervalFrames);
  }

  int getLatencyFrames() const { return latencyFrames_; }
  int getChannelCount() const { return channelCount_; }

  // The input `delayFrames` before `frame` of the last block.
  float readSample(int channel, int frame, float delayFrames) const {
    const float delay =
        maxFloat(delayFrames + static_cast<float>(kBlockFrames - frame), SampleDelayLine::kMinimumTapFrames);
    return lines_[channel].readTap(SampleDelayLine::createTap(delay));
  }

  float readWholeSample(int frame, int delayFrames) const {
    return lines_[0].readSample(delayFrames + kBlockFrames - frame);
  }

  // The period in frames, or 0. A measurement serves every caller for a few milliseconds.
  float getPeriod(int frame, float delayFrames) {
    if (frame - measuredFrame_ >= kMeasurementIntervalFrames) {
      measuredFrame_ = frame;
      periodFrames_ = tracker_.measurePeriod(delayFrames + static_cast<float>(kBlockFrames - frame));
    }
    return periodFrames_;
  }

  // As a MIDI note number.
  float convertPeriodToPitch(float periodFrames) const {
    return 69 + 12 * std::log2(sampleRate_ / (440 * periodFrames));
  }

 private:
  static constexpr int kMeasurementIntervalFrames = 96;

  SampleDelayLine lines_[2];
  PitchTracker tracker_;
  float sampleRate_ = 48000;
  int latencyFrames_ = 0;
  int channelCount_ = 1;
  int measuredFrame_ = 0;
  float periodFrames_ = 0;
};

}  // namespace tactus
