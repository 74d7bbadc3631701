// The job types, by the names that EngineJobs has in TypeScript.
#include "jobs/Job.h"

namespace tactus {

std::unique_ptr<Job> createJob(std::string_view type) {
  if (type == "renderOffline") return createRenderJob();
  if (type == "listEvents") return createListEventsJob();
  if (type == "convertAudio") return createConvertAudioJob();
  if (type == "readAudioInfo") return createReadAudioInfoJob();
  if (type == "readPeaks") return createReadPeaksJob();
  if (type == "synthesizeDrum") return createSynthesizeDrumJob();
  if (type == "stretchAudio") return createStretchJob();
  if (type == "detectOnsets") return createDetectOnsetsJob();
  if (type == "editAudio") return createEditAudioJob();
  if (type == "extractVoiceFeatures") return createVoiceFeaturesJob();
  if (type == "extractHitFeatures") return createHitFeaturesJob();
  return nullptr;
}

}  // namespace tactus
