// Finds the attacks in an audio file, each with a strength, so that TypeScript can choose among them.
#pragma once

#include "analysis/LinearPrediction.h"
#include "analysis/SoundStartLocator.h"
#include "dsp/Fft.h"
#include "files/AudioFileReader.h"

namespace tactus {

struct Onset {
  // Just before the sharpest rise, which is where the sound is heard to fall in time.
  int64_t frame;
  // Where the sound starts, so where a cut leaves it whole. Up to about 36 ms before `frame`.
  int64_t startFrame;
  // Mean rise of the spectrum above that of the neighbouring frames, in octaves of magnitude.
  // About 0.1 for a ghost note and above 1 for a hit out of silence. It does not depend on the file's level.
  float strength;
};

// Spectral flux. Single bins hear a stick on a ringing cymbal; logarithmic bands hear a kick with no click.
class OnsetDetector {
 public:
  // `reader` is open and outlives the detector.
  explicit OnsetDetector(AudioFileReader& reader);

  // Returns `pending` while there is more to do.
  ErrorCode runStep();
  double getProgress() const;
  // In time order. Complete once runStep has returned `none`.
  const std::vector<Onset>& getOnsets() const { return onsets_; }

 private:
  static constexpr int kAttackPredictionOrder = 8;
  using AttackFilter = PredictionErrorFilter<kAttackPredictionOrder>;

  struct EnergyRise {
    int frame;
    // Energy after the frame over energy before it.
    double ratio;
  };

  ErrorCode readMono(int64_t startFrame, int frameCount);
  ErrorCode measurePeak();
  ErrorCode measureFlux();
  void applyWindow(const float* samples);
  void appendFlux(const float* samples);
  float measureRise(int firstIndex, int count) const;
  ErrorCode pickOnsets();
  float getPeakStrength(int64_t hopIndex) const;
  EnergyRise findEnergyRise(const float* samples, const AttackFilter& filter) const;
  ErrorCode locateAttack(int64_t centreFrame, int64_t& attackFrame);
  ErrorCode locateStart(Onset& onset);
  int convertToFrames(double seconds) const { return static_cast<int>(seconds * info_.sampleRate); }

  AudioFileReader& reader_;
  AudioFileInfo info_;
  Fft fft_;
  SoundStartLocator startLocator_;
  int hopFrames_;
  int64_t hopCount_;
  std::vector<float> window_;
  std::vector<int> bandEdges_;
  std::vector<float> samples_[2];
  std::vector<float> windowed_;
  std::vector<float> real_;
  std::vector<float> imaginary_;
  // For each of the last hops, the logarithmic levels of its bins and then of its bands.
  static constexpr size_t kLevelHistoryHops = 5;
  std::vector<float> levels_[kLevelHistoryHops];
  int64_t scannedFrames_ = 0;
  float peak_ = 0;
  std::vector<float> flux_;
  int64_t pickedHops_ = 0;
  std::vector<Onset> onsets_;
};

// The power of two nearest to `seconds` at `sampleRate`, and at least 64.
int chooseFftSize(double seconds, int sampleRate);

}  // namespace tactus
