// Resynthesizes a file from windows taken at any positions, keeping each partial's phase continuous.
#pragma once

#include "analysis/TimeMap.h"

namespace tactus {

// The bins around a spectral peak turn together, and both channels turn alike, which keeps tones clear and
// the stereo image in place. At an attack, the partials that it starts keep their original phases.
class PhaseVocoder {
 public:
  // `reader` outlives the vocoder. Frequencies above `bandwidth` times the Nyquist frequency are removed.
  PhaseVocoder(AudioFileReader& reader, int fftSize, double bandwidth);

  int getHopFrames() const { return fft_.getSize() / 4; }
  // Adds the window centred on `position` and appends the getHopFrames() frames that it completes. Those
  // start half a window before the centre.
  ErrorCode appendHop(const MappedPosition& position, std::vector<float> (&output)[2]);

 private:
  struct Spectrum {
    std::vector<float> real[2];
    std::vector<float> imaginary[2];
  };

  ErrorCode analyseWindow(int64_t centreFrame, Spectrum& spectrum);
  void measurePowers(const Spectrum& spectrum, std::vector<float>& powers) const;
  ErrorCode findAttackBins(int64_t attackFrame);
  void rotatePeaks(bool isAtAttack);
  void rotateBins(int firstBin, int endBin, int peakBin, bool keepsPhase);
  void overlapWindow(std::vector<float> (&output)[2]);

  AudioFileReader& reader_;
  int channelCount_;
  Fft fft_;
  int usedBinCount_;
  std::vector<float> window_;
  std::vector<float> samples_[2];
  std::vector<float> overlap_[2];
  Spectrum input_;
  // The input one hop before input_, whose phases say how far each partial turns in a hop.
  Spectrum earlierInput_;
  Spectrum output_;
  int64_t inputFrame_ = INT64_MIN / 2;
  int64_t attackFrame_ = -1;
  std::vector<float> powers_;
  std::vector<float> attackPowers_;
  std::vector<uint8_t> isAttackBin_;
};

}  // namespace tactus
