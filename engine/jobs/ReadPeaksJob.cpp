// The minimum and maximum of each bin of a file, for drawing its waveform.
#include <algorithm>
#include <cmath>

#include "dsp/Simd.h"
#include "files/AtomicFile.h"
#include "jobs/Job.h"

namespace tactus {
namespace {

// The summary file holds one Peak for every kSummaryFrames frames.
constexpr int64_t kSummaryFrames = 256;
constexpr int64_t kPeakStepFrames = 128 * kSummaryFrames;
constexpr int kMaximumPeakBins = 1 << 16;

struct Peak {
  float minimum = INFINITY;
  float maximum = -INFINITY;

  void includePeak(const Peak& other) {
    minimum = std::min(minimum, other.minimum);
    maximum = std::max(maximum, other.maximum);
  }

  void includeSamples(const float* samples, int64_t count) {
    Float4 lows = broadcast4(minimum);
    Float4 highs = broadcast4(maximum);
    for (; count >= kLaneCount; count -= kLaneCount, samples += kLaneCount) {
      lows = min4(lows, load4(samples));
      highs = max4(highs, load4(samples));
    }
    *this = {-getMaximumLane(-lows), getMaximumLane(highs)};
    for (int64_t index = 0; index < count; ++index) includePeak({samples[index], samples[index]});
  }
};

class ReadPeaksJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    files_ = &files;
    TACTUS_RETURN_ON_ERROR(reader_.openFile(files, request["path"].getString()));
    startFrame_ = request["startFrame"].getNumber();
    binCount_ = request["binCount"].getInt();
    if (binCount_ < 1 || binCount_ > kMaximumPeakBins) return ErrorCode::invalidRequest;
    framesPerBin_ = std::max(0.0, request["endFrame"].getNumber() - startFrame_) / binCount_;
    cachePath_ = request["cachePath"].getString();
    // Narrower bins would show the summary's own grid.
    usesSummary_ = !cachePath_.empty() && framesPerBin_ >= 2 * kSummaryFrames;
    if (usesSummary_) loadSummary();
    return ErrorCode::none;
  }

  ErrorCode runStep() override {
    if (usesSummary_ && getSummarizedFrames() < reader_.getInfo().frameCount) return extendSummary();
    for (int64_t readFrameCount = 0; static_cast<int>(values.size()) < 2 * binCount_;) {
      if (readFrameCount > kPeakStepFrames) return ErrorCode::pending;
      const int bin = static_cast<int>(values.size() / 2);
      const auto firstFrame = static_cast<int64_t>(std::floor(startFrame_ + bin * framesPerBin_));
      const int64_t endFrame =
          std::max(firstFrame + 1, static_cast<int64_t>(std::floor(startFrame_ + (bin + 1) * framesPerBin_)));
      Peak peak;
      TACTUS_RETURN_ON_ERROR(measureRange(std::max<int64_t>(firstFrame, 0),
                                          std::min(endFrame, reader_.getInfo().frameCount), peak));
      values.push_back(peak.minimum <= peak.maximum ? peak.minimum : 0);
      values.push_back(peak.minimum <= peak.maximum ? peak.maximum : 0);
      if (!usesSummary_) readFrameCount += endFrame - firstFrame;
    }
    setAudioInfoResult(reader_.getInfo());
    return ErrorCode::none;
  }

 private:
  int64_t getSummarizedFrames() const { return static_cast<int64_t>(summary_.size()) * kSummaryFrames; }

  // A summary that is missing or does not fit the file is rebuilt.
  void loadSummary() {
    const auto peakCount =
        static_cast<size_t>((reader_.getInfo().frameCount + kSummaryFrames - 1) / kSummaryFrames);
    std::unique_ptr<File> file;
    if (files_->openFile(cachePath_, file) != ErrorCode::none ||
        static_cast<size_t>(file->getByteCount()) != peakCount * sizeof(Peak))
      return;
    summary_.resize(peakCount);
    if (file->readBytes(0, summary_.data(), peakCount * sizeof(Peak)) != ErrorCode::none) summary_.clear();
  }

  ErrorCode extendSummary() {
    const AudioFileInfo info = reader_.getInfo();
    const int64_t frameCount = std::min(kPeakStepFrames, info.frameCount - getSummarizedFrames());
    TACTUS_RETURN_ON_ERROR(reader_.readFrames(getSummarizedFrames(), frameCount, channels_[0], channels_[1]));
    for (int64_t offset = 0; offset < frameCount; offset += kSummaryFrames) {
      Peak& peak = summary_.emplace_back();
      for (int channel = 0; channel < info.channelCount; ++channel)
        peak.includeSamples(channels_[channel] + offset, std::min(kSummaryFrames, frameCount - offset));
    }
    progress =
        std::min(1.0, static_cast<double>(getSummarizedFrames()) / static_cast<double>(info.frameCount));
    // The waveform can be drawn even when the disk is too full for its summary.
    AtomicFile file;
    if (progress == 1 && file.createFile(*files_, cachePath_) == ErrorCode::none &&
        file.getFile().writeBytes(0, summary_.data(), summary_.size() * sizeof(Peak)) == ErrorCode::none) {
      file.commitFile();
    }
    return ErrorCode::pending;
  }

  ErrorCode measureRange(int64_t firstFrame, int64_t endFrame, Peak& peak) {
    if (firstFrame >= endFrame) return ErrorCode::none;
    if (usesSummary_) {
      for (int64_t index = firstFrame / kSummaryFrames; index * kSummaryFrames < endFrame; ++index)
        peak.includePeak(summary_[index]);
      return ErrorCode::none;
    }
    for (int64_t frame = firstFrame; frame < endFrame;) {
      if (frame < loadedStartFrame_ || frame >= loadedStartFrame_ + kPeakStepFrames) {
        TACTUS_RETURN_ON_ERROR(reader_.readFrames(frame, kPeakStepFrames, channels_[0], channels_[1]));
        loadedStartFrame_ = frame;
      }
      const int64_t count = std::min(endFrame, loadedStartFrame_ + kPeakStepFrames) - frame;
      for (int channel = 0; channel < reader_.getInfo().channelCount; ++channel)
        peak.includeSamples(channels_[channel] + (frame - loadedStartFrame_), count);
      frame += count;
    }
    return ErrorCode::none;
  }

  FileSystem* files_ = nullptr;
  AudioFileReader reader_;
  std::string cachePath_;
  double startFrame_ = 0;
  double framesPerBin_ = 0;
  int binCount_ = 0;
  bool usesSummary_ = false;
  std::vector<Peak> summary_;
  int64_t loadedStartFrame_ = -kPeakStepFrames;
  float channels_[2][kPeakStepFrames] = {};
};

}  // namespace

std::unique_ptr<Job> createReadPeaksJob() { return std::make_unique<ReadPeaksJob>(); }

}  // namespace tactus
