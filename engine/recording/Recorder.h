// Streams the input, or a node's output, to a WAV file that is valid at every moment.
#pragma once

#include <optional>

#include "api/NotificationSink.h"
#include "api/SpscQueue.h"
#include "files/StreamTask.h"
#include "files/WavWriter.h"
#include "recording/SampleRing.h"
#include "transport/Transport.h"

namespace tactus {

class Recorder : public StreamTask {
 public:
  Recorder(std::string path, const WavSettings& settings, int64_t maximumFrames, NotificationSink& sink)
      : StreamTask(std::move(path)), settings_(settings), maximumFrames_(maximumFrames), sink_(sink) {}

  // Any thread. The stream thread completes the file and posts `recordEnded`, also while no audio is running.
  void requestStop() { isStopRequested_.store(true); }
  void requestMarker() { isMarkerRequested_.store(true); }
  bool hasEnded() const { return hasEnded_.load(); }

  // Audio thread, for every block. `block` is null for silence.
  void addBlock(const AudioBlock* block, const Transport& transport);

 protected:
  ErrorCode serviceFile(FileSystem& files, uint32_t blockIndex) override;

 private:
  // The transport position of a frame. It may lie before the file's start or between two frames.
  struct Marker {
    double frame;
    double positionTick;
  };

  ErrorCode writeQueuedFrames(FileSystem& files);
  void postMarkers();
  void endRecording(ErrorCode error);

  WavSettings settings_;
  int64_t maximumFrames_;
  NotificationSink& sink_;
  // About five seconds, against a slow disk.
  SampleRing ring_{1 << 18};
  SpscQueue<Marker, 64> markers_;
  std::atomic<bool> isStopRequested_{false};
  std::atomic<bool> isMarkerRequested_{false};
  std::atomic<bool> hasEnded_{false};

  // Audio thread.
  int64_t capturedFrames_ = 0;
  // Frames that the ring had no room for, to be made up with silence.
  int64_t droppedFrames_ = 0;
  uint32_t markedSegmentId_ = 0;

  // Stream thread.
  std::unique_ptr<File> file_;
  std::optional<WavWriter> writer_;
  int64_t flushedFrames_ = 0;
  // The end of the last chunk that held anything but zeros.
  int64_t signalEndFrame_ = 0;
};

}  // namespace tactus
