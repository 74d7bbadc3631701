// Delays blocks by a fixed number of frames, to line them up with a slower path.
#pragma once

#include <algorithm>
#include <vector>

#include "dsp/AudioBlock.h"

namespace tactus {

class BlockDelay {
 public:
  explicit BlockDelay(int delayFrames) : delayFrames_(delayFrames) {
    if (delayFrames > 0) history_[0] = history_[1] = std::vector<float>(delayFrames + kBlockFrames);
  }

  int getDelayFrames() const { return delayFrames_; }

  void resetState() {
    for (std::vector<float>& channel : history_) std::fill(channel.begin(), channel.end(), 0.0f);
    isStereo_ = false;
  }

  // In place. Once a stereo block has passed, the output stays stereo until resetState.
  void processBlock(AudioBlock& block) {
    if (delayFrames_ == 0) return;
    if (block.channelCount == 2 && !isStereo_) {
      for (int frame = 0; frame < delayFrames_; ++frame)
        history_[1][frame] = history_[0][frame] *= kMonoToStereoGain;
      isStereo_ = true;
    }
    if (isStereo_) block.convertToStereo();
    for (int channel = 0; channel < block.channelCount; ++channel) {
      float* history = history_[channel].data();
      std::copy_n(block.channels[channel], kBlockFrames, history + delayFrames_);
      std::copy_n(history, kBlockFrames, block.channels[channel]);
      std::copy(history + kBlockFrames, history + kBlockFrames + delayFrames_, history);
    }
  }

 private:
  int delayFrames_;
  bool isStereo_ = false;
  std::vector<float> history_[2];
};

}  // namespace tactus
