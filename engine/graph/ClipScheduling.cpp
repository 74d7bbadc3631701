#include "graph/ClipScheduling.h"

#include "graph/ClipReader.h"

namespace tactus {
namespace {

constexpr double kReadAheadSeconds = 1;

bool requestSongRange(const Song& song, double fromTick, double toTick, double framesPerTick,
                      float sampleRate, uint32_t blockIndex) {
  bool isLoaded = true;
  song.audioClips.visitOverlapping(fromTick, toTick, [&](const auto& entry) {
    const AudioClip& clip = *entry.clip.clip;
    if (clip.file->hasFailed()) return;
    const double startTick = std::max(fromTick, entry.startTick);
    const auto elapsedFrames = static_cast<int64_t>((startTick - entry.startTick) * framesPerTick);
    const auto frameCount =
        static_cast<int64_t>((std::min(toTick, entry.endTick) - startTick) * framesPerTick) + kBlockFrames;
    isLoaded &= clip.file->isOpen() &&
                ClipReader(clip, sampleRate).requestFrames(elapsedFrames, frameCount, blockIndex);
  });
  return isLoaded;
}

}  // namespace

void playSegmentClips(const Segment& segment, const Song& song, const BlockWindow& window) {
  const double fromTick = std::max(window.startTick, segment.startTick);
  const double toTick = std::min(window.endTick, segment.endTick);
  if (fromTick >= toTick) return;
  const int64_t segmentFirstFrame = window.getFrame(fromTick);
  const int64_t segmentEndFrame = segment.endTick < window.endTick ? window.getFrame(toTick) : kBlockFrames;
  song.audioClips.visitOverlapping(
      fromTick - segment.originTick, toTick - segment.originTick, [&](const auto& entry) {
        const int64_t clipFirstFrame = window.getFrame(segment.originTick + entry.startTick);
        const int64_t clipEndFrame = window.getFrame(segment.originTick + entry.endTick);
        const int64_t firstFrame = std::max(segmentFirstFrame, clipFirstFrame);
        if (firstFrame >= std::min(segmentEndFrame, clipEndFrame)) return;
        entry.clip.player->playClip(*entry.clip.clip, firstFrame - clipFirstFrame,
                                    clipEndFrame - clipFirstFrame, static_cast<int>(firstFrame),
                                    static_cast<int>(segmentEndFrame));
      });
}

bool requestClipAudio(const Song& song, double tick, double tempoBpm, float sampleRate, uint32_t blockIndex) {
  const double ticksPerSecond = tempoBpm * kTicksPerQuarter / 60;
  const double framesPerTick = sampleRate / ticksPerSecond;
  const double aheadTicks = kReadAheadSeconds * ticksPerSecond;
  const Timing& timing = song.timing;
  bool isLoaded = requestSongRange(song, tick, tick + aheadTicks, framesPerTick, sampleRate, blockIndex);
  if (timing.loopEndTick > timing.loopStartTick && tick <= timing.loopEndTick &&
      timing.loopEndTick < tick + aheadTicks) {
    isLoaded &= requestSongRange(song, timing.loopStartTick, timing.loopStartTick + aheadTicks, framesPerTick,
                                 sampleRate, blockIndex);
  }
  return isLoaded;
}

void PreviewPlayer::setPreview(const Preview* preview) {
  if (preview == preview_) return;
  player_.fadeOutClips([](const AudioClip*) { return true; });
  preview_ = preview;
  elapsedFrames_ = 0;
}

double PreviewPlayer::getPositionSeconds() const {
  if (preview_ == nullptr || preview_->id == lastEndedId_) return -1;
  return preview_->clip.offsetSeconds + static_cast<double>(elapsedFrames_) / sampleRate_;
}

void PreviewPlayer::addBlock(uint32_t blockIndex, AudioBlock& output) {
  if (getPositionSeconds() >= 0) playBlock(blockIndex);
  if (const AudioBlock* block = player_.finishBlock()) addScaledBlock(*block, 1, 1, output);
}

void PreviewPlayer::playBlock(uint32_t blockIndex) {
  const AudioClip& clip = preview_->clip;
  if (clip.file->hasFailed()) lastEndedId_ = preview_->id;
  if (!clip.file->isOpen()) return;
  const bool isLoaded =
      ClipReader(clip, sampleRate_)
          .requestFrames(elapsedFrames_, static_cast<int64_t>(kReadAheadSeconds * sampleRate_), blockIndex);
  if (!isLoaded && elapsedFrames_ == 0) return;

  const AudioFileInfo& info = clip.file->getInfo();
  const double fileSeconds = static_cast<double>(info.frameCount) / info.sampleRate;
  const auto durationFrames = static_cast<int64_t>(
      std::min(preview_->durationSeconds, fileSeconds - clip.offsetSeconds) * sampleRate_);
  player_.playClip(clip, elapsedFrames_, durationFrames, 0, kBlockFrames);
  elapsedFrames_ += kBlockFrames;
  if (elapsedFrames_ >= durationFrames) lastEndedId_ = preview_->id;
}

}  // namespace tactus
