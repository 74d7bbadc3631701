// The short jobs that inspect, convert or synthesize one audio file.
#include <algorithm>

#include "drums/DrumSynthesizer.h"
#include "files/WavOutput.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

class ReadAudioInfoJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    return reader_.openFile(files, request["path"].getString());
  }

  ErrorCode runStep() override {
    setAudioInfoResult(reader_.getInfo());
    return ErrorCode::none;
  }

 private:
  AudioFileReader reader_;
};

class ConvertAudioJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["inputPath"].getString()));
    info_ = reader_.getInfo();
    firstFrame_ = std::max<int64_t>(0, static_cast<int64_t>(request["skipFrameCount"].getNumber()));
    const auto maximumFrameCount =
        static_cast<int64_t>(request["maximumFrameCount"].getNumber(static_cast<double>(info_.frameCount)));
    info_.frameCount = std::min(info_.frameCount - firstFrame_, maximumFrameCount);
    if (info_.frameCount <= 0) return ErrorCode::emptyFile;
    if (info_.frameCount > kMaximumSeconds * info_.sampleRate) return ErrorCode::tooLong;
    return output_.createFile(files, request["outputPath"].getString(),
                              {info_.channelCount, info_.sampleRate, reader_.getLosslessBitDepth()});
  }

  ErrorCode runStep() override {
    WavWriter& writer = output_.getWriter();
    const int frameCount = static_cast<int>(std::min(kStepFrames, info_.frameCount - writer.getFrameCount()));
    TACTUS_RETURN_ON_ERROR(
        reader_.readFrames(firstFrame_ + writer.getFrameCount(), frameCount, left_, right_));
    TACTUS_RETURN_ON_ERROR(writer.writeFrames(left_, right_, frameCount));
    progress = static_cast<double>(writer.getFrameCount()) / static_cast<double>(info_.frameCount);
    if (progress < 1) return ErrorCode::pending;
    setAudioInfoResult(info_);
    return output_.commitFile();
  }

 private:
  static constexpr int64_t kStepFrames = 32768;
  // 30 minutes, with a second's allowance for a decoder's padding.
  static constexpr int64_t kMaximumSeconds = 1801;

  AudioFileReader reader_;
  AudioFileInfo info_;
  int64_t firstFrame_ = 0;
  WavOutput output_;
  float left_[kStepFrames] = {};
  float right_[kStepFrames] = {};
};

class SynthesizeDrumJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    recipe_ = request["recipe"];
    return output_.createFile(files, request["outputPath"].getString(), {1, kSampleRate, 24});
  }

  ErrorCode runStep() override {
    const std::vector<float> samples = synthesizeDrum(recipe_, kSampleRate);
    if (samples.empty()) return ErrorCode::invalidRequest;
    TACTUS_RETURN_ON_ERROR(
        output_.getWriter().writeFrames(samples.data(), nullptr, static_cast<int>(samples.size())));
    setAudioInfoResult({static_cast<int64_t>(samples.size()), 1, kSampleRate});
    return output_.commitFile();
  }

 private:
  // The rate of nearly every phone, at which a pad plays without interpolation.
  static constexpr int kSampleRate = 48000;

  Json recipe_;
  WavOutput output_;
};

}  // namespace

std::unique_ptr<Job> createReadAudioInfoJob() { return std::make_unique<ReadAudioInfoJob>(); }
std::unique_ptr<Job> createConvertAudioJob() { return std::make_unique<ConvertAudioJob>(); }
std::unique_ptr<Job> createSynthesizeDrumJob() { return std::make_unique<SynthesizeDrumJob>(); }

}  // namespace tactus
