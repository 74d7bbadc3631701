// Renders a scope of a graph to WAV files, one for each requested node, in one pass.
#include "jobs/Job.h"
#include "jobs/RenderPipeline.h"

namespace tactus {
namespace {

// A tail that is still sounding after this long is faded out.
constexpr double kMaximumTailSeconds = 30;
constexpr double kTailFadeSeconds = 1;
// Covers a last step that is nudged and swung past the end at the slowest tempo.
constexpr double kMinimumQuietSeconds = 0.8;
// A wrapped loop is held in memory.
constexpr double kMaximumWrapSeconds = 120;

class RenderJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& files) override {
    files_ = &files;
    sampleRate_ = request["sampleRate"].getInt();
    const int bitDepth = request["bitDepth"].getInt();
    if (sampleRate_ < 8000 || sampleRate_ > 384000 || (bitDepth != 16 && bitDepth != 24 && bitDepth != 32))
      return ErrorCode::invalidRequest;
    TACTUS_RETURN_ON_ERROR(pipeline_.loadRequest(request, sampleRate_, files, taskPool));

    const Timing& timing = pipeline_.getEngine().getGraph().song.timing;
    scopeFrames_ = convertToFrames(
        (pipeline_.getEngine().playRequest.endTick - pipeline_.getEngine().playRequest.startTick) * 60 /
        (timing.tempoBpm * kTicksPerQuarter));
    hasTail_ = request["tailMode"].getString() != "cut";
    isWrapped_ = request["tailMode"].getString() == "wrap";
    if (isWrapped_ && scopeFrames_ > convertToFrames(kMaximumWrapSeconds)) return ErrorCode::tooLong;
    return createOutputs(request["outputs"], {2, sampleRate_, bitDepth, bitDepth == 16, timing.seed});
  }

  ErrorCode runStep() override {
    return pipeline_.runStep([](void* job) { return static_cast<RenderJob*>(job)->writeStep(); }, this);
  }

 private:
  struct NodeOutputFile {
    std::string path;
    RenderOutput file;
  };

  ErrorCode writeStep() {
    const int64_t availableFrames =
        pipeline_.getRenderedFrames() - pipeline_.getEngine().getGraph().getLatencyFrames();
    const int64_t capFrame = scopeFrames_ + convertToFrames(kMaximumTailSeconds);
    const int64_t endFrame = hasTail_ ? std::max(scopeFrames_, getAudibleEndFrame()) : scopeFrames_;
    if (availableFrames >= endFrame + (hasTail_ ? getQuietFrames() : 0) && (!hasTail_ || !hasActiveVoices()))
      return finishFiles(endFrame, 0);
    const int64_t fadeFrames = convertToFrames(kTailFadeSeconds);
    if (availableFrames >= capFrame)
      return finishFiles(std::min(endFrame, capFrame), endFrame > capFrame - fadeFrames ? fadeFrames : 0);

    for (const auto& output : outputs_)
      TACTUS_RETURN_ON_ERROR(output->file.writeFramesUpTo(std::min(endFrame, capFrame - fadeFrames)));
    progress = std::min(0.99, static_cast<double>(availableFrames) / static_cast<double>(scopeFrames_));
    return ErrorCode::pending;
  }

  int64_t convertToFrames(double seconds) const { return std::llround(seconds * sampleRate_); }
  bool hasActiveVoices() const { return pipeline_.getActivity().voiceCount > 0; }

  ErrorCode createOutputs(const Json& descriptions, WavSettings settings) {
    for (const Json& description : descriptions.getItems()) {
      const auto model = pipeline_.getEngine().model.getNodes().find(description["nodeId"].getString());
      if (model == pipeline_.getEngine().model.getNodes().end()) return ErrorCode::invalidRequest;
      const NodeWiring& wiring = model->second.wiring;
      NodeOutputFile& output = *outputs_.emplace_back(std::make_unique<NodeOutputFile>());
      pipeline_.addOutput(model->second.index, output.file);
      output.path = description["path"].getString();
      // Stems that shared one dither would add it up coherently.
      ++settings.ditherSeed;
      settings.channelCount = description["isMono"].getBool() ? 1 : 2;
      TACTUS_RETURN_ON_ERROR(output.file.createFile(*files_, output.path, settings, wiring.latencyFrames,
                                                    isWrapped_ ? scopeFrames_ : 0));
    }
    return outputs_.empty() ? ErrorCode::invalidRequest : ErrorCode::none;
  }

  int64_t getAudibleEndFrame() const {
    int64_t frame = 0;
    for (const auto& output : outputs_) frame = std::max(frame, output->file.getAudibleEndFrame());
    return frame;
  }

  int64_t getQuietFrames() const {
    return std::max<int64_t>(convertToFrames(kMinimumQuietSeconds), pipeline_.getActivity().memoryFrames);
  }

  ErrorCode finishFiles(int64_t endFrame, int64_t fadeFrames) {
    Json levels = Json::createArray();
    std::optional<float> loopGain;
    for (const auto& output : outputs_) {
      TACTUS_RETURN_ON_ERROR(output->file.finishFile(endFrame, fadeFrames, loopGain));
      const WavWriter& writer = output->file.getWriter();
      levels.addItem(
          Json::createObject()
              .addMember("peak", static_cast<double>(writer.getPeak()))
              .addMember("clippedSampleCount", static_cast<double>(writer.getClippedSampleCount())));
    }
    double faultCount = 0;
    for (const NodeWiring& wiring : pipeline_.getEngine().getGraph().nodes)
      faultCount += wiring.node->getFaultCount();
    result.addMember("faultCount", faultCount)
        .addMember("frameCount", static_cast<double>(outputs_[0]->file.getWriter().getFrameCount()))
        .addMember("outputs", levels);
    return commitFiles();
  }

  // All of the files, or none.
  ErrorCode commitFiles() {
    for (size_t index = 0; index < outputs_.size(); ++index) {
      const ErrorCode error = outputs_[index]->file.commitFile();
      if (error == ErrorCode::none) continue;
      for (size_t committed = 0; committed < index; ++committed)
        files_->removeFile(outputs_[committed]->path);
      return error;
    }
    return ErrorCode::none;
  }

  FileSystem* files_ = nullptr;
  RenderPipeline pipeline_;
  std::vector<std::unique_ptr<NodeOutputFile>> outputs_;
  int sampleRate_ = 0;
  int64_t scopeFrames_ = 0;
  bool hasTail_ = false;
  bool isWrapped_ = false;
};

}  // namespace

std::unique_ptr<Job> createRenderJob() { return std::make_unique<RenderJob>(); }

}  // namespace tactus
