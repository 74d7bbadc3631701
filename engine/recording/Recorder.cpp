#include "recording/Recorder.h"

namespace tactus {
namespace {

// A crash loses at most about this much.
constexpr double kRecordFlushSeconds = 0.5;

}  // namespace

void Recorder::addBlock(const AudioBlock* block, const Transport& transport) {
  if (isStopRequested_.load(std::memory_order_relaxed)) return;
  if (transport.isRunning() && transport.getCurrentSegment().id != markedSegmentId_) {
    const Segment& segment = transport.getCurrentSegment();
    const BlockWindow& window = transport.getWindow();
    markedSegmentId_ = segment.id;
    const double frameOffset = (segment.startTick - window.getFirstFrameTick()) / window.ticksPerFrame;
    markers_.pushItem(
        {static_cast<double>(capturedFrames_) + frameOffset, segment.startTick - segment.originTick});
  }
  if (isMarkerRequested_.exchange(false) && transport.isRunning())
    markers_.pushItem({static_cast<double>(capturedFrames_), transport.getPositionTick()});

  AudioBlock frames;
  while (droppedFrames_ > 0 && ring_.writeFrames(frames.channels[0], frames.channels[1], kBlockFrames))
    droppedFrames_ -= kBlockFrames;
  if (block != nullptr) frames = *block;
  if (settings_.channelCount == 2) frames.convertToStereo();
  if (droppedFrames_ > 0 || !ring_.writeFrames(frames.channels[0], frames.channels[1], kBlockFrames))
    droppedFrames_ += kBlockFrames;
  capturedFrames_ += kBlockFrames;
}

ErrorCode Recorder::serviceFile(FileSystem& files, uint32_t /*blockIndex*/) {
  if (hasEnded()) return ErrorCode::none;
  const bool isStopping = isStopRequested_.load();
  postMarkers();
  const ErrorCode error = writeQueuedFrames(files);
  if (isStopping || error != ErrorCode::none) endRecording(error);
  return ErrorCode::none;
}

void Recorder::postMarkers() {
  for (Marker marker{}; markers_.popItem(marker);) {
    const Json notification = createNotification("recordMarker")
                                  .addMember("path", getPath())
                                  .addMember("seconds", marker.frame / settings_.sampleRate)
                                  .addMember("positionTick", marker.positionTick);
    sink_.postNotification(notification.serialize(), {});
  }
}

ErrorCode Recorder::writeQueuedFrames(FileSystem& files) {
  if (!writer_) {
    TACTUS_RETURN_ON_ERROR(files.createFile(getPath(), file_));
    writer_.emplace(*file_, settings_);
  }
  constexpr int64_t kChunkFrames = 2048;
  float channels[2][kChunkFrames];
  while (const int frameCount = static_cast<int>(std::min<int64_t>(
             {ring_.getFrameCount(), kChunkFrames, maximumFrames_ - writer_->getFrameCount()}))) {
    ring_.readFrames(channels[0], channels[1], frameCount);
    TACTUS_RETURN_ON_ERROR(writer_->writeFrames(channels[0], channels[1], frameCount));
    for (int channel = 0; channel < settings_.channelCount; ++channel) {
      if (std::count(channels[channel], channels[channel] + frameCount, 0.0f) < frameCount)
        signalEndFrame_ = writer_->getFrameCount();
    }
  }
  if (writer_->getFrameCount() == maximumFrames_) return ErrorCode::tooLong;
  if (static_cast<double>(writer_->getFrameCount() - flushedFrames_) <
      kRecordFlushSeconds * settings_.sampleRate)
    return ErrorCode::none;

  flushedFrames_ = writer_->getFrameCount();
  TACTUS_RETURN_ON_ERROR(writer_->flushFile());
  const Json notification =
      createNotification("recordProgress")
          .addMember("path", getPath())
          .addMember("seconds", static_cast<double>(flushedFrames_) / settings_.sampleRate)
          .addMember("silentSeconds",
                     static_cast<double>(flushedFrames_ - signalEndFrame_) / settings_.sampleRate);
  sink_.postNotification(notification.serialize(), {});
  return ErrorCode::none;
}

void Recorder::endRecording(ErrorCode error) {
  requestStop();
  if (writer_) {
    ErrorCode finishError = writer_->flushFile();
    if (finishError == ErrorCode::none) finishError = file_->syncToDisk();
    if (error == ErrorCode::none) error = finishError;
  }
  Json notification =
      createNotification("recordEnded")
          .addMember("path", getPath())
          .addMember("peak", writer_ ? writer_->getPeak() : 0.0)
          .addMember("frameCount", writer_ ? static_cast<double>(writer_->getStoredFrameCount()) : 0.0)
          .addMember("channelCount", static_cast<double>(settings_.channelCount))
          .addMember("sampleRate", static_cast<double>(settings_.sampleRate));
  if (error != ErrorCode::none) notification.addMember("errorCode", getErrorName(error));
  writer_.reset();
  file_.reset();
  hasEnded_.store(true);
  sink_.postNotification(notification.serialize(), {});
}

}  // namespace tactus
