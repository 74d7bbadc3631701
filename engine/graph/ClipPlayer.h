// Plays the audio clips of one node. Whenever a clip stops or jumps in its middle, it crossfades.
#pragma once

#include "dsp/AudioBlock.h"
#include "transport/Song.h"

namespace tactus {

// Audio thread only. For each block: playClip for each sounding clip, then finishBlock.
class ClipPlayer {
 public:
  explicit ClipPlayer(float sampleRate);

  // Plays block frames `firstFrame` up to `endFrame`. `elapsedFrames` is the clip's own time at `firstFrame`.
  void playClip(const AudioClip& clip, int64_t elapsedFrames, int64_t durationFrames, int firstFrame,
                int endFrame);
  // Returns the block, which is valid until the next call to the player, or null when it is silent.
  const AudioBlock* finishBlock();

  // Call between blocks, before clips are freed.
  template <typename Predicate>
  void fadeOutClips(Predicate shouldFadeOut) {
    for (int index = voiceCount_ - 1; index >= 0; --index) {
      if (shouldFadeOut(voices_[index].clip)) fadeOutVoice(index);
    }
  }

 private:
  static constexpr int kMaximumVoices = 8;
  static constexpr int kCrossfadeFrames = 2 * kBlockFrames;
  // The current block and the room that a fade-out from its last frame needs.
  static constexpr int kPendingBlockCount = 3;

  struct Voice {
    const AudioClip* clip;
    int64_t elapsedFrames;
    int64_t durationFrames;
    // The block frame up to which this voice has played.
    int playedFrames;
    // The crossfade's level runs from 0 to 1 in steps of `crossfadeSlope` a frame.
    float crossfadeLevel;
    float crossfadeSlope;
  };

  Voice* findVoice(const AudioClip& clip, int64_t elapsedFrames, int firstFrame);
  void renderVoice(Voice& voice, int frameCount);
  void applyFades(Voice& voice, int frameCount, AudioBlock& frames) const;
  void fadeOutVoice(int index);
  AudioBlock& getPendingBlock(int blockOffset);

  float sampleRate_;
  Voice voices_[kMaximumVoices] = {};
  int voiceCount_ = 0;
  AudioBlock blocks_[kPendingBlockCount];
  bool isBlockUsed_[kPendingBlockCount] = {};
  int currentBlockIndex_ = 0;
};

}  // namespace tactus
