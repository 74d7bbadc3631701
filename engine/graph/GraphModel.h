// The control thread's copy of the render graph: the objects that commands create, by id.
#pragma once

#include <map>

#include "graph/Graph.h"

namespace tactus {

template <typename Value>
using IdMap = std::map<std::string, Value, std::less<>>;

struct SourceModel {
  Json config;
  std::shared_ptr<Source> source;
};

struct EffectModel {
  std::string type;
  std::string documentId;
  std::shared_ptr<EffectSlot> slot;
};

struct NodeModel {
  Json description;
  // From the previous link; its parts are reused wherever they still fit.
  NodeWiring wiring;
  // In Graph::nodes.
  size_t index = 0;
};

struct AudioClipModel {
  Json description;
  std::shared_ptr<const AudioClip> clip;
};

struct LaneModel {
  std::vector<Json> targetIds;
  std::string parameter;
  std::shared_ptr<const AutomationCurve> curve;
};

class GraphModel {
 public:
  GraphModel(float sampleRate, StreamScheduler& streams) : sampleRate_(sampleRate), streams_(streams) {}

  // Applies an `updateGraph` command. Returns what was wrong with it, or an empty string. A faulty source or
  // effect is left out and the rest still applies.
  std::string applyUpdate(const Json& update);
  void setPreview(const Json& command);
  void setSpectrumTap(const std::string& effectDocumentId) { spectrumTapId_ = effectDocumentId; }
  void startRecording(const Json& command, NotificationSink& sink);
  void markRecording(const std::string& path);
  // An empty `path` stops every recording.
  void stopRecording(const std::string& path);
  // Tries again to load the files that failed.
  void retryFiles();

  // For the stages of an export. Call shareSamples before the first update, and keepClipsOfNodes after a
  // link.
  void shareSamples(const GraphModel& other) { samples_ = other.samples_; }
  void keepClipsOfNodes(size_t firstNode, size_t endNode);

  // Wires the current objects into a new graph.
  std::unique_ptr<Graph> linkGraph();

  // -1 for an unknown id.
  int getHandle(std::string_view id) const;
  // The parameters of a node, source or effect, or null.
  ParameterSet* findParameters(std::string_view id);
  ParameterSet* findParameters(int handle);
  const IdMap<NodeModel>& getNodes() const { return nodes_; }
  const IdMap<EffectModel>& getEffects() const { return effects_; }

 private:
  void updateNode(const Json& description);
  void updateSource(const Json& description);
  void updateEffect(const Json& description);
  std::shared_ptr<Source> createSource(const Json& config);
  bool assignParameters(ParameterSet& parameters, const Json& description);
  void removeUnusedParts();
  std::shared_ptr<StreamedFile> getStreamedFile(const std::string& path);

  void linkNodes(Graph& graph);
  NodeWiring linkChain(const NodeModel& model, Graph& graph, IdMap<int>& chokeGroups);
  void linkOutputs(Graph& graph, const std::vector<NodeModel*>& models);
  void linkSong(Song& song);
  void linkLanes(Graph& graph);

  float sampleRate_;
  StreamScheduler& streams_;
  std::string error_;
  Timing timing_;
  IdMap<int> handles_;
  std::map<int, std::string> idByHandle_;
  std::vector<Json> nodeOrder_;
  IdMap<NodeModel> nodes_;
  IdMap<SourceModel> sources_;
  IdMap<EffectModel> effects_;
  IdMap<std::shared_ptr<const Sequence>> sequences_;
  IdMap<Json> patterns_;
  IdMap<Json> patternClips_;
  IdMap<AudioClipModel> audioClips_;
  IdMap<LaneModel> lanes_;
  // Sample ranges and streamed files, shared by everything that plays them.
  IdMap<std::weak_ptr<StreamTask>> samples_;
  IdMap<std::weak_ptr<StreamTask>> streamedFiles_;
  std::shared_ptr<const Preview> preview_;
  std::vector<Recording> recordings_;
  std::string spectrumTapId_;
  uint32_t lastRevision_ = 0;
};

}  // namespace tactus
