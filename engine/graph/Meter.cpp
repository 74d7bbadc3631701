#include "graph/Meter.h"

#include <algorithm>
#include <cmath>

namespace tactus {
namespace {

constexpr float kMeterBucketSeconds = 0.02f;
constexpr int kPeakHoldBuckets = 75;
// 30 dB a second.
constexpr float kPeakFallPerBucket = 0.933f;
// -90 dBFS, below the bottom of the scale.
constexpr float kMeterFloor = 3e-5f;

}  // namespace

Meter::Meter(float sampleRate)
    : blocksPerBucket_(
          std::max(1, static_cast<int>(std::lround(sampleRate * kMeterBucketSeconds / kBlockFrames)))) {}

void Meter::addBlock(const AudioBlock& block) {
  const float gain = block.channelCount == 1 ? kMonoToStereoGain : 1;
  for (int channel = 0; channel < 2; ++channel) {
    const float* samples = block.channels[std::min(channel, block.channelCount - 1)];
    Float4 squares = {};
    Float4 peaks = {};
    for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
      const Float4 vector = load4(samples + frame);
      squares += vector * vector;
      peaks = max4(peaks, abs4(vector));
    }
    sides_[channel].bucketSquares += squares * (gain * gain);
    sides_[channel].bucketPeaks = max4(sides_[channel].bucketPeaks, peaks * gain);
  }
  isAtRest_ = false;
  finishBlock();
}

void Meter::finishBlock() {
  if (++blockIndex_ < blocksPerBucket_) return;
  blockIndex_ = 0;
  bucketIndex_ = (bucketIndex_ + 1) % kBucketCount;
  for (Side& side : sides_) finishBucket(side);
  isAtRest_ = sides_[0].hold == 0 && sides_[1].hold == 0;
}

void Meter::finishBucket(Side& side) {
  constexpr auto kRelaxed = std::memory_order_relaxed;
  const float bucketPeak = getMaximumLane(side.bucketPeaks);
  side.windowSquares[bucketIndex_] = bucketPeak < kMeterFloor ? 0 : sumLanes(side.bucketSquares);
  side.bucketSquares = side.bucketPeaks = Float4{};

  float squares = 0;
  for (const float bucketSquares : side.windowSquares) squares += bucketSquares;
  side.rms.store(std::sqrt(squares / static_cast<float>(kBucketCount * blocksPerBucket_ * kBlockFrames)),
                 kRelaxed);

  float peak = std::max(bucketPeak, side.peak.load(kRelaxed) * kPeakFallPerBucket);
  if (peak < kMeterFloor) peak = 0;
  side.peak.store(peak, kRelaxed);
  const bool isNewHold = peak > 0 && bucketPeak >= side.hold.load(kRelaxed);
  side.holdBucketsLeft = isNewHold ? kPeakHoldBuckets : std::max(0, side.holdBucketsLeft - 1);
  if (isNewHold || side.holdBucketsLeft == 0) side.hold.store(peak, kRelaxed);
  if (bucketPeak > maximum_.load(kRelaxed)) maximum_.store(bucketPeak, kRelaxed);
}

bool Meter::readValues(double* values) const {
  for (int channel = 0; channel < 2; ++channel) {
    values[channel] = sides_[channel].rms;
    values[2 + channel] = sides_[channel].peak;
    values[4 + channel] = sides_[channel].hold;
  }
  values[6] = maximum_;
  return values[4] > 0 || values[5] > 0 || values[6] > 1;
}

}  // namespace tactus
