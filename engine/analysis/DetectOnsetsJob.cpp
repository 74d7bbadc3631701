// Lists a file's attacks. `values` holds, for each: whole seconds, the frames past them, the frames by which
// the sound starts earlier, and the strength.
#include "analysis/OnsetDetector.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

class DetectOnsetsJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["path"].getString()));
    detector_ = std::make_unique<OnsetDetector>(reader_);
    return ErrorCode::none;
  }

  ErrorCode runStep() override {
    progress = detector_->getProgress();
    TACTUS_RETURN_ON_ERROR(detector_->runStep());
    const AudioFileInfo info = reader_.getInfo();
    // One float cannot hold every frame number of a long file.
    for (const Onset& onset : detector_->getOnsets()) {
      const int64_t wholeSeconds = onset.frame / info.sampleRate;
      values.insert(values.end(),
                    {static_cast<float>(wholeSeconds), static_cast<float>(onset.frame % info.sampleRate),
                     static_cast<float>(onset.frame - onset.startFrame), onset.strength});
    }
    setAudioInfoResult(info);
    return ErrorCode::none;
  }

 private:
  AudioFileReader reader_;
  std::unique_ptr<OnsetDetector> detector_;
};

}  // namespace

std::unique_ptr<Job> createDetectOnsetsJob() { return std::make_unique<DetectOnsetsJob>(); }

}  // namespace tactus
