// Wires the objects of the model into a Graph: resolves ids and compensates latency.
#include "graph/GraphModel.h"

namespace tactus {
namespace {

constexpr const char* kOutputKeys[kNodeOutputCount] = {"routeTo", "reverbSendTo", "delaySendTo"};

template <typename Value>
Value* findById(IdMap<Value>& objects, const Json& id) {
  const auto match = objects.find(id.getString());
  return match == objects.end() ? nullptr : &match->second;
}

ArpeggiatorSettings parseArpeggiator(const Json& settings) {
  const std::string& mode = settings["mode"].getString();
  return {.mode = mode == "down"     ? ArpeggiatorMode::down
                  : mode == "updown" ? ArpeggiatorMode::upDown
                  : mode == "random" ? ArpeggiatorMode::random
                                     : ArpeggiatorMode::up,
          .rateTicks = settings["rateTicks"].getNumber(),
          .octaveCount = std::clamp(settings["octaves"].getInt(), 1, 4),
          .gate = settings["gate"].getNumber(1),
          .latches = settings["latch"].getBool()};
}

bool hasSameSignalPath(const NodeWiring& a, const NodeWiring& b) {
  const auto hasSameSlot = [](const ChainedEffect& first, const ChainedEffect& second) {
    return first.slot == second.slot;
  };
  return a.source == b.source && std::equal(a.outputs, a.outputs + kNodeOutputCount, b.outputs) &&
         std::equal(a.effects.begin(), a.effects.end(), b.effects.begin(), b.effects.end(), hasSameSlot);
}

// Ties are ordered by the clips' own `order`, never by id, because an imported copy has other ids.
void sortByStart(std::vector<const Json*>& clips) {
  struct SortKey {
    double startTick;
    double order;
    const Json* clip;
  };
  std::vector<SortKey> keys;
  keys.reserve(clips.size());
  for (const Json* clip : clips)
    keys.push_back({(*clip)["startTick"].getNumber(), (*clip)["order"].getNumber(), clip});
  std::sort(keys.begin(), keys.end(), [](const SortKey& a, const SortKey& b) {
    return a.startTick != b.startTick ? a.startTick < b.startTick : a.order < b.order;
  });
  for (size_t index = 0; index < keys.size(); ++index) clips[index] = keys[index].clip;
}

}  // namespace

std::unique_ptr<Graph> GraphModel::linkGraph() {
  auto graph = std::make_unique<Graph>();
  graph->preview = preview_;
  std::erase_if(recordings_, [](const Recording& recording) { return recording.recorder->hasEnded(); });
  graph->recordings = recordings_;
  graph->hasSpectrumTap = !spectrumTapId_.empty();
  for (const auto& [id, model] : audioClips_) {
    NodeModel* node = findById(nodes_, model.description["nodeId"]);
    if (node != nullptr && !node->wiring.clipPlayer)
      node->wiring.clipPlayer = std::make_shared<ClipPlayer>(sampleRate_);
  }
  linkNodes(*graph);
  linkSong(graph->song);
  linkLanes(*graph);
  return graph;
}

void GraphModel::linkNodes(Graph& graph) {
  std::vector<NodeModel*> models;
  IdMap<int> chokeGroups;
  for (const Json& id : nodeOrder_) {
    NodeModel* model = findById(nodes_, id);
    if (model == nullptr) continue;
    model->index = models.size();
    models.push_back(model);
    graph.nodes.push_back(linkChain(*model, graph, chokeGroups));
  }
  linkOutputs(graph, models);
  for (NodeModel* model : models) {
    NodeWiring& wiring = graph.nodes[model->index];
    for (const Json& effect : model->description["effects"].getItems()) {
      if (const NodeModel* sidechain = findById(nodes_, effect["sidechainNodeId"]))
        graph.nodes[sidechain->index].feedsSidechain = true;
    }
    const bool isUnchanged = model->wiring.revision != 0 && hasSameSignalPath(wiring, model->wiring);
    wiring.revision = isUnchanged ? model->wiring.revision : ++lastRevision_;
    model->wiring = wiring;
  }
}

NodeWiring GraphModel::linkChain(const NodeModel& model, Graph& graph, IdMap<int>& chokeGroups) {
  const Json& description = model.description;
  NodeWiring wiring;
  wiring.node = model.wiring.node;
  wiring.clipPlayer = model.wiring.clipPlayer;
  wiring.monitorsInput = description["monitorsInput"].getBool();
  wiring.keepsMono = description["keepsMono"].getBool();
  wiring.isMetered = !description["meter"].isNull();

  const Json& sourceDescription = description["source"];
  if (const SourceModel* source = findById(sources_, sourceDescription["id"]);
      source != nullptr && source->source) {
    wiring.source = source->source;
    const std::string& group = sourceDescription["chokeGroup"].getString();
    const int chokeGroup =
        group.empty() ? 0
                      : chokeGroups.emplace(group, static_cast<int>(chokeGroups.size()) + 1).first->second;
    graph.sources.push_back({wiring.source.get(), getHandle(sourceDescription["id"].getString()), chokeGroup,
                             parseArpeggiator(sourceDescription["arpeggiator"])});
  }
  for (const Json& effectDescription : description["effects"].getItems()) {
    const EffectModel* effect = findById(effects_, effectDescription["id"]);
    if (effect == nullptr || !effect->slot) continue;
    const NodeModel* sidechain = findById(nodes_, effectDescription["sidechainNodeId"]);
    wiring.effects.push_back({effect->slot, sidechain != nullptr ? sidechain->wiring.node.get() : nullptr,
                              graph.hasSpectrumTap && effect->documentId == spectrumTapId_});
  }
  return wiring;
}

// Every input of a node is delayed to match its slowest one. An output to an earlier node would be a loop,
// and is dropped.
void GraphModel::linkOutputs(Graph& graph, const std::vector<NodeModel*>& models) {
  const auto findTarget = [&](const NodeModel& model, int output) {
    const NodeModel* target = findById(nodes_, model.description[kOutputKeys[output]]);
    return target != nullptr && target->index > model.index && !graph.nodes[target->index].source ? target
                                                                                                  : nullptr;
  };
  std::vector<int> inputLatencies(models.size());
  for (const NodeModel* model : models) {
    NodeWiring& wiring = graph.nodes[model->index];
    wiring.latencyFrames = inputLatencies[model->index];
    for (const ChainedEffect& effect : wiring.effects)
      wiring.latencyFrames += effect.slot->getLatencyFrames();
    for (int output = 0; output < kNodeOutputCount && !wiring.monitorsInput; ++output) {
      if (const NodeModel* target = findTarget(*model, output))
        inputLatencies[target->index] = std::max(inputLatencies[target->index], wiring.latencyFrames);
    }
  }
  for (const NodeModel* model : models) {
    NodeWiring& wiring = graph.nodes[model->index];
    for (int output = 0; output < kNodeOutputCount; ++output) {
      const NodeModel* target = findTarget(*model, output);
      if (target == nullptr) continue;
      Node* targetNode = target->wiring.node.get();
      const int delayFrames = wiring.monitorsInput ? 0 : inputLatencies[target->index] - wiring.latencyFrames;
      const std::shared_ptr<Connection>& previous = model->wiring.outputs[output];
      const bool stillFits =
          previous && previous->target == targetNode && previous->delay.getDelayFrames() == delayFrames;
      wiring.outputs[output] = stillFits ? previous : std::make_shared<Connection>(targetNode, delayFrames);
    }
  }
}

void GraphModel::linkSong(Song& song) {
  song.timing = timing_;
  // Reserved, because clips point into it.
  song.patterns.reserve(patterns_.size());
  IdMap<const Pattern*> patternById;
  for (const auto& [id, description] : patterns_) {
    Pattern pattern{getHandle(id), std::max(description["lengthTicks"].getNumber(), kMaximumLateTicks), {}};
    for (const Json& track : description["tracks"].getItems()) {
      const auto* sequence = findById(sequences_, track["sequenceId"]);
      const SourceModel* source = findById(sources_, track["sourceId"]);
      if (sequence != nullptr && source != nullptr && source->source)
        pattern.tracks.push_back({*sequence, &source->source->getPlayer()});
    }
    patternById[id] = &song.patterns.emplace_back(std::move(pattern));
  }

  std::vector<const Json*> clips;
  for (const auto& [id, description] : patternClips_) clips.push_back(&description);
  sortByStart(clips);
  for (const Json* clip : clips) {
    const Pattern** pattern = findById(patternById, (*clip)["patternId"]);
    if (pattern != nullptr)
      song.patternClips.addClip((*clip)["startTick"].getNumber(), (*clip)["endTick"].getNumber(),
                                {*pattern, (*clip)["offsetTicks"].getNumber()});
  }

  clips.clear();
  for (const auto& [id, model] : audioClips_) clips.push_back(&model.description);
  sortByStart(clips);
  for (const Json* clip : clips) {
    const NodeModel* node = findById(nodes_, (*clip)["nodeId"]);
    if (node == nullptr) continue;
    song.audioClips.addClip((*clip)["startTick"].getNumber(), (*clip)["endTick"].getNumber(),
                            {findById(audioClips_, (*clip)["id"])->clip, node->wiring.clipPlayer.get()});
  }
}

void GraphModel::linkLanes(Graph& graph) {
  for (const auto& [id, model] : lanes_) {
    if (model.curve->points.empty() || model.curve->valueTable.size() < 2) continue;
    AutomationLane lane{model.curve, {}};
    for (const Json& targetId : model.targetIds) {
      ParameterSet* parameters = findParameters(targetId.getString());
      const int slot = parameters != nullptr ? parameters->findSlot(model.parameter) : -1;
      if (slot >= 0) lane.targets.push_back({parameters, slot});
    }
    graph.lanes.push_back(std::move(lane));
  }
}

}  // namespace tactus
