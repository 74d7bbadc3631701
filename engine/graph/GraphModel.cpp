// Creating and removing the objects of the model. GraphLinking.cpp wires them together.
#include "graph/GraphModel.h"

#include "instruments/Sampler.h"

namespace tactus {
namespace {

constexpr size_t kSequenceEventSize = 6;
constexpr size_t kAutomationPointSize = 3;

// A section of an update is {changed: [objects], removedIds: [ids]}.
template <typename Value, typename Updater>
void updateSection(const Json& section, IdMap<Value>& objects, Updater updateObject) {
  for (const Json& id : section["removedIds"].getItems()) objects.erase(id.getString());
  for (const Json& description : section["changed"].getItems())
    updateObject(description["id"].getString(), description);
}

Timing parseTiming(const Json& timing) {
  return {.tempoBpm = std::clamp(timing["tempoBpm"].getNumber(), 1.0, 1000.0),
          .ticksPerBeat = std::max(1.0, timing["ticksPerBeat"].getNumber()),
          .beatsPerBar = std::max(1, timing["beatsPerBar"].getInt()),
          .seed = static_cast<uint32_t>(timing["seed"].getNumber()),
          .songEndTick = timing["songEndTick"].getNumber(),
          .loopStartTick = timing["loopStartTick"].getNumber(),
          .loopEndTick = timing["loopEndTick"].getNumber()};
}

std::shared_ptr<const Sequence> parseSequence(const Json& description, int handle) {
  auto sequence = std::make_shared<Sequence>();
  sequence->handle = handle;
  sequence->seed = static_cast<uint32_t>(description["seed"].getNumber());
  const std::vector<Json>& numbers = description["events"].getItems();
  for (size_t index = 0; index + kSequenceEventSize <= numbers.size(); index += kSequenceEventSize) {
    const Json* event = &numbers[index];
    sequence->events.push_back({.tick = event[0].getNumber(),
                                .anchorTick = event[1].getFloat(),
                                .lengthTicks = event[2].getFloat(),
                                .probability = event[5].getFloat(),
                                .pitch = static_cast<uint8_t>(std::clamp(event[3].getInt(), 0, 127)),
                                .velocity = static_cast<uint8_t>(std::clamp(event[4].getInt(), 1, 127))});
  }
  return sequence;
}

LaneModel parseLane(const Json& description) {
  auto curve = std::make_shared<AutomationCurve>();
  const std::vector<Json>& numbers = description["points"].getItems();
  for (size_t index = 0; index + kAutomationPointSize <= numbers.size(); index += kAutomationPointSize) {
    curve->points.push_back(
        {numbers[index].getNumber(), numbers[index + 1].getFloat(), numbers[index + 2].getFloat()});
  }
  for (const Json& value : description["valueTable"].getItems())
    curve->valueTable.push_back(value.getFloat());
  curve->valueStep = description["valueStep"].getFloat();
  return {description["targetIds"].getItems(), description["parameter"].getString(), curve};
}

AudioClip parseAudioClip(const Json& description, std::shared_ptr<StreamedFile> file) {
  return {.file = std::move(file),
          .offsetSeconds = description["offsetSeconds"].getNumber(),
          .isReversed = description["reversed"].getBool(),
          .loopStartSeconds = description["loopStartSeconds"].getNumber(),
          .loopEndSeconds = description["loopEndSeconds"].getNumber(),
          .fadeInSeconds = description["fadeInSeconds"].getNumber(),
          .fadeOutSeconds = description["fadeOutSeconds"].getNumber(),
          .gain = description["gain"].getFloat(1)};
}

// Returns the live task under `key`, or creates and schedules one.
template <typename Task, typename... Arguments>
std::shared_ptr<Task> getSharedTask(IdMap<std::weak_ptr<StreamTask>>& tasks, StreamScheduler& streams,
                                    const std::string& key, const Arguments&... arguments) {
  std::shared_ptr<StreamTask> task = tasks[key].lock();
  if (!task) {
    tasks[key] = task = std::make_shared<Task>(arguments...);
    streams.addTask(task);
  }
  return std::static_pointer_cast<Task>(task);
}

}  // namespace

std::string GraphModel::applyUpdate(const Json& update) {
  error_.clear();
  const Json& handles = update["handles"];
  for (size_t index = 0; index < handles.getKeys().size(); ++index) {
    handles_[handles.getKeys()[index]] = handles.getItems()[index].getInt();
    idByHandle_[handles.getItems()[index].getInt()] = handles.getKeys()[index];
  }
  if (!update["timing"].isNull()) timing_ = parseTiming(update["timing"]);
  if (!update["nodeOrder"].isNull()) nodeOrder_ = update["nodeOrder"].getItems();

  using Id = const std::string&;
  updateSection(update["nodes"], nodes_, [this](Id, const Json& node) { updateNode(node); });
  updateSection(update["sequences"], sequences_, [this](Id id, const Json& sequence) {
    sequences_[id] = parseSequence(sequence, getHandle(id));
  });
  updateSection(update["patterns"], patterns_,
                [this](Id id, const Json& pattern) { patterns_[id] = pattern; });
  updateSection(update["patternClips"], patternClips_,
                [this](Id id, const Json& clip) { patternClips_[id] = clip; });
  updateSection(update["audioClips"], audioClips_, [this](Id id, const Json& clip) {
    audioClips_[id] = {
        clip, std::make_shared<AudioClip>(parseAudioClip(clip, getStreamedFile(clip["path"].getString())))};
  });
  updateSection(update["lanes"], lanes_, [this](Id id, const Json& lane) { lanes_[id] = parseLane(lane); });
  if (!update["nodes"].isNull()) removeUnusedParts();
  return error_;
}

void GraphModel::updateNode(const Json& description) {
  NodeModel& model = nodes_[description["id"].getString()];
  model.description = description;
  if (!model.wiring.node) model.wiring.node = std::make_shared<Node>(sampleRate_);
  assignParameters(model.wiring.node->getParameters(), description);
  if (!description["source"].isNull()) updateSource(description["source"]);
  for (const Json& effect : description["effects"].getItems()) updateEffect(effect);
}

void GraphModel::updateSource(const Json& description) {
  SourceModel& model = sources_[description["id"].getString()];
  if (!model.source || !(model.config == description["config"]))
    model = {description["config"], createSource(description["config"])};
  if (!model.source) {
    error_ = "unknown source config " + model.config.serialize();
  } else if (!assignParameters(model.source->getParameters(), description)) {
    model.source = nullptr;
  }
}

std::shared_ptr<Source> GraphModel::createSource(const Json& config) {
  const std::string& type = config["type"].getString();
  std::unique_ptr<Instrument> instrument;
  std::shared_ptr<SampleBuffer> sample;
  if (type == "sampler") {
    const std::string& mode = config["playMode"].getString();
    const SampleRange range{config["start"].getNumber(), config["end"].getNumber(1),
                            config["reversed"].getBool(), mode == "loop", config["isExcerpt"].getBool()};
    const Json key = Json::createArray()
                         .addItem(config["path"])
                         .addItem(range.start)
                         .addItem(range.end)
                         .addItem(range.isReversed)
                         .addItem(range.isLooped);
    sample =
        getSharedTask<SampleBuffer>(samples_, streams_, key.serialize(), config["path"].getString(), range);
    instrument = std::make_unique<Sampler>(sample, range.isLooped   ? SamplerPlayMode::loop
                                                   : mode == "gate" ? SamplerPlayMode::gate
                                                                    : SamplerPlayMode::oneShot);
  } else if (type == "hybrid") {
    std::unique_ptr<Instrument> sideA = createSynth(config["engineA"].getString());
    std::unique_ptr<Instrument> sideB = createSynth(config["engineB"].getString());
    if (sideA && sideB) instrument = createHybrid(std::move(sideA), std::move(sideB));
  } else {
    instrument = createSynth(config["engine"].getString());
  }
  if (!instrument) return nullptr;
  instrument->prepareBuffers(sampleRate_, timing_.seed);
  return std::make_shared<Source>(std::move(instrument), std::move(sample));
}

void GraphModel::updateEffect(const Json& description) {
  EffectModel& model = effects_[description["id"].getString()];
  const std::string& type = description["type"].getString();
  if (!model.slot || model.type != type) {
    std::unique_ptr<Effect> effect = createEffect(type);
    model = {type, description["documentId"].getString(), nullptr};
    if (!effect) {
      error_ = "unknown effect type " + type;
      return;
    }
    effect->prepareBuffers(sampleRate_, timing_.seed);
    model.slot = std::make_shared<EffectSlot>(std::move(effect));
  }
  model.slot->setBypassed(description["bypass"].getBool());
  if (!assignParameters(model.slot->getParameters(), description)) model.slot = nullptr;
}

bool GraphModel::assignParameters(ParameterSet& parameters, const Json& description) {
  const char* missingName = parameters.assignValues(description["parameters"]);
  if (missingName != nullptr) error_ = description["id"].getString() + " lacks the parameter " + missingName;
  return missingName == nullptr;
}

void GraphModel::removeUnusedParts() {
  IdMap<SourceModel> usedSources;
  IdMap<EffectModel> usedEffects;
  for (const auto& [id, model] : nodes_) {
    usedSources.insert(sources_.extract(model.description["source"]["id"].getString()));
    for (const Json& effect : model.description["effects"].getItems())
      usedEffects.insert(effects_.extract(effect["id"].getString()));
  }
  sources_.swap(usedSources);
  effects_.swap(usedEffects);
  for (auto* tasks : {&samples_, &streamedFiles_})
    std::erase_if(*tasks, [](const auto& entry) { return entry.second.expired(); });
}

std::shared_ptr<StreamedFile> GraphModel::getStreamedFile(const std::string& path) {
  return getSharedTask<StreamedFile>(streamedFiles_, streams_, path, path);
}

void GraphModel::setPreview(const Json& command) {
  const std::string& path = command["path"].getString();
  preview_ = nullptr;
  if (path.empty()) return;
  const double startSeconds = command["startSeconds"].getNumber();
  // Without a fade, a range that ends in the middle of a wave would click.
  constexpr double kPreviewFadeSeconds = 0.002;
  const AudioClip clip{.file = getStreamedFile(path),
                       .offsetSeconds = startSeconds,
                       .fadeInSeconds = startSeconds > 0 ? kPreviewFadeSeconds / 2 : 0,
                       .fadeOutSeconds = kPreviewFadeSeconds};
  clip.file->clearFailure();
  preview_ = std::make_shared<Preview>(
      Preview{clip, command["endSeconds"].getNumber(INFINITY) - startSeconds, command["previewId"].getInt()});
}

void GraphModel::startRecording(const Json& command, NotificationSink& sink) {
  const WavSettings settings{command["channelCount"].getInt() == 1 ? 1 : 2, static_cast<int>(sampleRate_),
                             24};
  const auto maximumFrames =
      static_cast<int64_t>(std::max(0.0, command["maximumSeconds"].getNumber()) * sampleRate_);
  const auto node = nodes_.find(command["nodeId"].getString());
  recordings_.push_back(
      {std::make_shared<Recorder>(command["path"].getString(), settings, maximumFrames, sink),
       node != nodes_.end() ? node->second.wiring.node : nullptr});
  streams_.addTask(recordings_.back().recorder);
}

void GraphModel::markRecording(const std::string& path) {
  for (const Recording& recording : recordings_) {
    if (recording.recorder->getPath() == path) recording.recorder->requestMarker();
  }
}

void GraphModel::stopRecording(const std::string& path) {
  for (const Recording& recording : recordings_) {
    if (path.empty() || recording.recorder->getPath() == path) recording.recorder->requestStop();
  }
}

void GraphModel::retryFiles() {
  for (const auto* tasks : {&samples_, &streamedFiles_}) {
    for (const auto& [key, weakTask] : *tasks) {
      if (const std::shared_ptr<StreamTask> task = weakTask.lock()) task->clearFailure();
    }
  }
}

void GraphModel::keepClipsOfNodes(size_t firstNode, size_t endNode) {
  std::erase_if(audioClips_, [&](const auto& entry) {
    const auto node = nodes_.find(entry.second.description["nodeId"].getString());
    return node == nodes_.end() || node->second.index < firstNode || node->second.index >= endNode;
  });
}

int GraphModel::getHandle(std::string_view id) const {
  const auto match = handles_.find(id);
  return match == handles_.end() ? -1 : match->second;
}

ParameterSet* GraphModel::findParameters(std::string_view id) {
  if (const auto node = nodes_.find(id); node != nodes_.end())
    return &node->second.wiring.node->getParameters();
  if (const auto source = sources_.find(id); source != sources_.end() && source->second.source)
    return &source->second.source->getParameters();
  if (const auto effect = effects_.find(id); effect != effects_.end() && effect->second.slot)
    return &effect->second.slot->getParameters();
  return nullptr;
}

ParameterSet* GraphModel::findParameters(int handle) {
  const auto match = idByHandle_.find(handle);
  return match == idByHandle_.end() ? nullptr : findParameters(match->second);
}

}  // namespace tactus
