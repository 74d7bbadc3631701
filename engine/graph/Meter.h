// RMS over 300 ms, a falling peak, a 1.5 s peak hold and the highest level so far.
#pragma once

#include <atomic>
#include <vector>

#include "dsp/AudioBlock.h"

namespace tactus {

class Meter {
 public:
  static constexpr int kValueCount = 7;

  explicit Meter(float sampleRate);

  // Audio thread, one of the two for every block.
  void addBlock(const AudioBlock& block);
  void addSilence() {
    if (!isAtRest_) finishBlock();
  }

  // Any thread. Writes RMS, peak and hold (left, then right) and the maximum. Returns false when all are 0.
  bool readValues(double* values) const;
  void resetMaximum() { maximum_.store(0, std::memory_order_relaxed); }

 private:
  static constexpr int kBucketCount = 15;

  struct Side {
    Float4 bucketSquares = {};
    Float4 bucketPeaks = {};
    float windowSquares[kBucketCount] = {};
    int holdBucketsLeft = 0;
    std::atomic<float> rms{0};
    std::atomic<float> peak{0};
    std::atomic<float> hold{0};
  };

  void finishBlock();
  void finishBucket(Side& side);

  int blocksPerBucket_;
  int blockIndex_ = 0;
  int bucketIndex_ = 0;
  bool isAtRest_ = true;
  Side sides_[2];
  std::atomic<float> maximum_{0};
};

}  // namespace tactus
