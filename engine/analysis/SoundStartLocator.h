// Finds how long before its sharpest rise a sound starts, as a shaker, a clap or a kick under a cymbal does.
#pragma once

#include <cstdint>
#include <vector>

namespace tactus {

// Works on the error of a linear prediction in blocks of about 1 ms, both at the full sample rate and at
// about 3 kHz, where treble cannot hide a bass sound. When in doubt it answers early: a late cut leaves the
// start of a sound on the slice before.
class SoundStartLocator {
 public:
  explicit SoundStartLocator(int sampleRate);

  // How many frames measureLeadFrames reads before and after `attack`.
  int getPastFrames() const;
  int getFutureFrames() const;
  // `attack` points at the sharpest rise. The result is at most `maximumLeadFrames` and about 36 ms.
  int measureLeadFrames(const float* attack, int64_t maximumLeadFrames) const;

 private:
  struct Band {
    int decimation;
    // One weight for each decimated sample that the prediction is fitted to.
    std::vector<float> trainingWindow;
    // A rise below this fraction of the sound's peak energy is not part of the sound.
    double smallestPeakShare;
  };
  struct BandLevels;

  BandLevels measureLevels(const Band& band, const float* attack) const;

  int blockFrames_;
  std::vector<float> lowPassTaps_;
  Band fullBand_;
  Band lowBand_;
};

}  // namespace tactus
