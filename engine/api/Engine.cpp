#include "api/Engine.h"

namespace tactus {
namespace {

// After the header, the status is a list of records that each start with one of these.
enum StatusRecord { kMeterRecord, kReadoutRecord, kSpectrumRecord };
constexpr int kInputMeterHandle = -2;

}  // namespace

Engine::Engine(float sampleRate, FileSystem& files, NotificationSink& sink)
    : sampleRate_(sampleRate),
      files_(files),
      sink_(sink),
      model_(sampleRate, streams_),
      renderer_(sampleRate),
      input_(sampleRate) {}

Engine::~Engine() {
  model_.stopRecording("");
  streams_.serviceTasks(files_, renderer_.getStatus().blockIndex.load());
}

void Engine::sendCommand(std::string_view json) {
  const Json command = Json::parse(json);
  const std::string& type = command["type"].getString();
  std::string error;
  if (type == "updateGraph") {
    error = model_.applyUpdate(command);
  } else if (type == "setPreview") {
    model_.setPreview(command);
  } else if (type == "setSpectrumTap") {
    model_.setSpectrumTap(command["effectId"].getString());
    hasSpectrumTap_ = !command["effectId"].isNull();
  } else if (type == "startRecord") {
    model_.startRecording(command, sink_);
  } else if (type == "markRecord") {
    model_.markRecording(command["path"].getString());
  } else if (type == "stopRecord") {
    model_.stopRecording(command["path"].getString());
  } else if (type == "retryFiles") {
    model_.retryFiles();
  } else {
    error = "malformed command or unknown type '" + type + "'";
  }
  renderer_.getGraphs().submitGraph(model_.linkGraph());
  if (!error.empty()) postNotification(createNotification("commandFailed").addMember("message", error));
}

void Engine::sendEvent(int type, int handle, double first, double second) {
  // Far past the longest song in ticks; it keeps every later conversion to an integer defined.
  constexpr double kLargestArgument = 1e9;
  if (!(std::abs(first) < kLargestArgument && std::abs(second) < kLargestArgument)) return;
  const auto eventType = static_cast<EventType>(type);
  if (eventType == EventType::setParameter) {
    if (ParameterSet* parameters = model_.findParameters(handle))
      parameters->setValue(static_cast<int>(first), static_cast<float>(second));
  } else if (eventType == EventType::setInputChannels) {
    input_.setChannels(static_cast<InputChannels>(first));
  } else if (eventType == EventType::resetClipIndicators) {
    input_.getMeter().resetMaximum();
    for (const auto& [id, node] : model_.getNodes()) node.wiring.node->getMeter().resetMaximum();
  } else {
    renderer_.sendEvent({eventType, handle, first, second});
  }
}

const std::vector<double>& Engine::readStatus() {
  const RendererStatus& status = renderer_.getStatus();
  statusValues_ = {static_cast<double>(status.phase.load()),
                   status.positionTick,
                   status.latencyFrames / static_cast<double>(sampleRate_) + outputLatencySeconds_,
                   sampleRate_,
                   status.previewSeconds,
                   static_cast<double>(status.activeVoiceCount),
                   input_.getLatencyFrames() / static_cast<double>(sampleRate_) + inputLatencySeconds_,
                   input_.getRecentPeak()};
  appendLevels();
  if (hasSpectrumTap_) {
    statusValues_.push_back(kSpectrumRecord);
    renderer_.getSpectrum().appendBands(sampleRate_, statusValues_);
  }
  return statusValues_;
}

void Engine::appendMeter(const Meter& meter, int handle) {
  double values[Meter::kValueCount];
  if (!meter.readValues(values)) return;
  statusValues_.insert(statusValues_.end(), {kMeterRecord, static_cast<double>(handle)});
  statusValues_.insert(statusValues_.end(), values, values + Meter::kValueCount);
}

void Engine::appendLevels() {
  appendMeter(input_.getMeter(), kInputMeterHandle);
  for (const auto& [id, node] : model_.getNodes()) {
    if (node.wiring.isMetered) appendMeter(node.wiring.node->getMeter(), model_.getHandle(id));
  }
  for (const auto& [id, effect] : model_.getEffects()) {
    const float readout = effect.slot ? effect.slot->getReadout() : 0;
    if (readout != 0)
      statusValues_.insert(statusValues_.end(),
                           {kReadoutRecord, static_cast<double>(model_.getHandle(id)), readout});
  }
}

void Engine::renderAudio(const HostBuffer& output, int frameCount) {
  input_.startBuffer(frameCount);
  for (ptrdiff_t frame = 0; frame < frameCount;) {
    if (takenFrames_ == kBlockFrames) {
      renderer_.renderBlock(input_.finishBlock(), outputBlock_);
      takenFrames_ = 0;
    }
    const int count = std::min(kBlockFrames - takenFrames_, frameCount - static_cast<int>(frame));
    input_.takeFrames(takenFrames_, count);
    for (const ptrdiff_t endFrame = frame + count; frame < endFrame; ++frame, ++takenFrames_) {
      output.left[frame * output.stride] = outputBlock_.channels[0][takenFrames_];
      output.right[frame * output.stride] = outputBlock_.channels[1][takenFrames_];
    }
  }
}

void Engine::serviceStreams() {
  renderer_.getGraphs().freeRetiredGraphs();
  for (const StreamFailure& failure :
       streams_.serviceTasks(files_, renderer_.getStatus().blockIndex.load())) {
    postNotification(createNotification("fileError")
                         .addMember("path", failure.path)
                         .addMember("code", getErrorName(failure.code)));
  }
  postChanges();
  postPlayedNotes();
}

// For each note: source handle, pitch, velocity, position and origin.
void Engine::postPlayedNotes() {
  std::vector<float> values;
  for (PlayedNote note{}; renderer_.getPerformance().getPlayedNotes().popItem(note);) {
    values.insert(values.end(),
                  {static_cast<float>(note.sourceHandle), static_cast<float>(note.change.pitch),
                   static_cast<float>(note.change.velocity), static_cast<float>(note.positionTick),
                   static_cast<float>(note.change.origin)});
  }
  if (!values.empty()) sink_.postNotification(createNotification("notesPlayed").serialize(), values);
}

void Engine::postChanges() {
  const RendererStatus& status = renderer_.getStatus();
  const uint32_t eventCount = status.transportEventCount.load(std::memory_order_acquire);
  const TransportReport transport{status.phase, status.patternHandle, eventCount};
  if (transport != reportedTransport_) {
    reportedTransport_ = transport;
    postNotification(createNotification("transport")
                         .addMember("phase", static_cast<double>(transport.phase))
                         .addMember("patternHandle", static_cast<double>(transport.patternHandle))
                         .addMember("positionTick", status.positionTick.load())
                         .addMember("eventCount", static_cast<double>(eventCount)));
  }
  if (const int previewId = status.lastEndedPreviewId; previewId != reportedPreviewId_) {
    reportedPreviewId_ = previewId;
    postNotification(
        createNotification("previewEnded").addMember("previewId", static_cast<double>(previewId)));
  }
  if (hasUnderrun_.exchange(false)) postNotification(createNotification("underrun"));
}

}  // namespace tactus
