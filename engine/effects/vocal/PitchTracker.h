// Measures the period of a voice at any moment of its recent past.
#pragma once

#include <vector>

#include "dsp/StateVariableFilter.h"

namespace tactus {

// A normalized autocorrelation on a decimated copy, with each lag's window centred on the same moment.
class PitchTracker {
 public:
  static constexpr float kLowestPitchHz = 65;

  void prepareBuffers(float sampleRate);
  void resetState();
  void addBlock(const AudioBlock& block);

  // The period in frames around `delayFrames` before the end of the last block, or 0 where there is no pitch.
  float measurePeriod(float delayFrames);

 private:
  static constexpr int kHistoryLength = 1024;

  float measureSimilarity(int lag, int centreIndex) const;
  int choosePeakLag() const;
  float refineLag(int lag, int centreIndex) const;

  int decimation_ = 4;
  int decimationPhase_ = 0;
  int shortestLag_ = 0;
  int longestLag_ = 0;
  SvfCoefficients filters_[3];
  SvfState filterStates_[3];
  // Oldest first.
  float history_[kHistoryLength] = {};
  std::vector<float> similarities_;
  // In decimated frames; 0 while there is no pitch.
  float previousLag_ = 0;
};

}  // namespace tactus
