// Writes a copy of a file with one range cropped, reversed or multiplied by a gain ramp.
#include <algorithm>

#include "files/WavOutput.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

class EditAudioJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["inputPath"].getString()));
    const AudioFileInfo info = reader_.getInfo();
    const auto getFrame = [&](const char* key) {
      return std::clamp<int64_t>(static_cast<int64_t>(request[key].getNumber()), 0, info.frameCount);
    };
    startFrame_ = getFrame("startFrame");
    endFrame_ = getFrame("endFrame");
    if (startFrame_ >= endFrame_) return ErrorCode::emptyFile;
    reverses_ = request["reverses"].getBool();
    startGain_ = request["startGain"].getNumber(1);
    endGain_ = request["endGain"].getNumber(1);
    frame_ = request["crops"].getBool() ? startFrame_ : 0;
    lastFrame_ = request["crops"].getBool() ? endFrame_ : info.frameCount;
    // A gain gives 16-bit samples more resolution than they had.
    const int bitDepth = std::max(reader_.getLosslessBitDepth(), startGain_ == 1 && endGain_ == 1 ? 16 : 24);
    return output_.createFile(files, request["outputPath"].getString(),
                              {info.channelCount, info.sampleRate, bitDepth});
  }

  ErrorCode runStep() override {
    const bool isInRange = frame_ >= startFrame_ && frame_ < endFrame_;
    const int64_t sectionEnd = frame_ < startFrame_ ? startFrame_ : isInRange ? endFrame_ : lastFrame_;
    const int frameCount = static_cast<int>(std::min(kStepFrames, sectionEnd - frame_));
    const int64_t readFrame = isInRange && reverses_ ? startFrame_ + endFrame_ - frame_ - frameCount : frame_;
    TACTUS_RETURN_ON_ERROR(reader_.readFrames(readFrame, frameCount, channels_[0], channels_[1]));
    for (int channel = 0; channel < reader_.getInfo().channelCount && isInRange; ++channel)
      editFrames(channels_[channel], frameCount);
    TACTUS_RETURN_ON_ERROR(output_.getWriter().writeFrames(channels_[0], channels_[1], frameCount));
    frame_ += frameCount;
    progress = static_cast<double>(frame_) / static_cast<double>(lastFrame_);
    if (frame_ < lastFrame_) return ErrorCode::pending;
    setAudioInfoResult(
        {output_.getWriter().getFrameCount(), reader_.getInfo().channelCount, reader_.getInfo().sampleRate});
    return output_.commitFile();
  }

 private:
  static constexpr int64_t kStepFrames = 32768;

  void editFrames(float* samples, int frameCount) const {
    if (reverses_) std::reverse(samples, samples + frameCount);
    const double slope =
        (endGain_ - startGain_) / static_cast<double>(std::max<int64_t>(1, endFrame_ - startFrame_ - 1));
    const double firstGain = startGain_ + slope * static_cast<double>(frame_ - startFrame_);
    for (int frame = 0; frame < frameCount; ++frame)
      samples[frame] *= static_cast<float>(firstGain + slope * frame);
  }

  AudioFileReader reader_;
  WavOutput output_;
  int64_t startFrame_ = 0;
  int64_t endFrame_ = 0;
  bool reverses_ = false;
  double startGain_ = 1;
  double endGain_ = 1;
  // The input frames that remain to be written.
  int64_t frame_ = 0;
  int64_t lastFrame_ = 0;
  float channels_[2][kStepFrames] = {};
};

}  // namespace

std::unique_ptr<Job> createEditAudioJob() { return std::make_unique<EditAudioJob>(); }

}  // namespace tactus
