// A long task, done in short steps so that it can report progress and be cancelled.
#pragma once

#include <vector>

#include "api/Json.h"
#include "files/AudioFileReader.h"
#include "jobs/TaskPool.h"

namespace tactus {

// Destroying an unfinished job removes whatever it has written.
class Job {
 public:
  virtual ~Job() = default;

  // Opens the files. Called once, before the first step.
  virtual ErrorCode startJob(const Json& request, FileSystem& files) = 0;
  // A few milliseconds of work. Returns `pending` while there is more, and `none` once `result` is complete.
  virtual ErrorCode runStep() = 0;

  // Set before startJob. Null when the host has no threads to lend.
  TaskPool* taskPool = nullptr;
  // 0-1.
  double progress = 0;
  Json result = Json::createObject();
  // Bulk numbers, which reach TypeScript as a Float32Array.
  std::vector<float> values;

 protected:
  void setAudioInfoResult(const AudioFileInfo& info) {
    result.addMember("frameCount", static_cast<double>(info.frameCount))
        .addMember("channelCount", static_cast<double>(info.channelCount))
        .addMember("sampleRate", static_cast<double>(info.sampleRate));
  }
};

// Returns null for an unknown `type`.
std::unique_ptr<Job> createJob(std::string_view type);

std::unique_ptr<Job> createRenderJob();
std::unique_ptr<Job> createListEventsJob();
std::unique_ptr<Job> createConvertAudioJob();
std::unique_ptr<Job> createReadAudioInfoJob();
std::unique_ptr<Job> createReadPeaksJob();
std::unique_ptr<Job> createSynthesizeDrumJob();
std::unique_ptr<Job> createStretchJob();
std::unique_ptr<Job> createDetectOnsetsJob();
std::unique_ptr<Job> createEditAudioJob();
std::unique_ptr<Job> createVoiceFeaturesJob();
std::unique_ptr<Job> createHitFeaturesJob();

}  // namespace tactus
