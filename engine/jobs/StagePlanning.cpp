// Splits a graph's nodes into stages, by a rough cost of each node that the scope can make sound.
#include "jobs/RenderPipeline.h"

namespace tactus {
namespace {

// About processor cycles a frame. Only their ratios matter, and only to the speed of an export.
constexpr int kNodeCost = 4;
constexpr int kSamplerCost = 12;
constexpr int kSynthCost = 60;
constexpr int kClipCost = 12;
constexpr int kOutputCost = 25;

int getEffectCost(const std::string& type) {
  if (type == "pitchCorrect" || type == "vocal") return 200;
  if (type == "reverb" || type == "distortion") return 70;
  return type == "comp" || type == "gate" ? 4 : 14;
}

bool isPlayed(const NodeWiring& wiring, const Song& song) {
  return std::any_of(song.patterns.begin(), song.patterns.end(), [&](const Pattern& pattern) {
    const auto& clips = song.patternClips.getEntries();
    const bool isUsed = clips.empty() || std::any_of(clips.begin(), clips.end(), [&](const auto& entry) {
                          return entry.clip.pattern == &pattern;
                        });
    return isUsed &&
           std::any_of(pattern.tracks.begin(), pattern.tracks.end(), [&](const PatternTrack& track) {
             return track.player == &wiring.source->getPlayer();
           });
  });
}

std::vector<int> estimateCosts(const GraphModel& model, const Graph& graph) {
  std::map<const EffectSlot*, int> effectCosts;
  for (const auto& [id, effect] : model.getEffects())
    effectCosts[effect.slot.get()] = getEffectCost(effect.type);
  std::map<const Node*, bool> isFed;
  std::vector<int> costs;
  for (const NodeWiring& wiring : graph.nodes) {
    int cost = wiring.clipPlayer ? kClipCost : 0;
    if (wiring.source && isPlayed(wiring, graph.song))
      cost += wiring.source->getPlayer().isPad() ? kSamplerCost : kSynthCost;
    if (cost > 0 || isFed[wiring.node.get()]) {
      cost += kNodeCost;
      for (const ChainedEffect& effect : wiring.effects) cost += effectCosts[effect.slot.get()];
      for (const std::shared_ptr<Connection>& output : wiring.outputs)
        isFed[output ? output->target : nullptr] = true;
    }
    costs.push_back(cost);
  }
  return costs;
}

// A sidechain from a later node would have to pass to an earlier stage.
bool hasLateSidechain(const Graph& graph) {
  std::map<const Node*, bool> isEarlier;
  for (const NodeWiring& wiring : graph.nodes) {
    isEarlier[wiring.node.get()] = true;
    for (const ChainedEffect& effect : wiring.effects) {
      if (effect.sidechain != nullptr && !isEarlier[effect.sidechain]) return true;
    }
  }
  return false;
}

}  // namespace

std::vector<size_t> planStages(const GraphModel& model, const Graph& graph, int stageCount,
                               size_t outputCount) {
  std::vector<size_t> stageEnds;
  if (stageCount > 1 && !hasLateSidechain(graph)) {
    const std::vector<int> costs = estimateCosts(model, graph);
    int totalCost = kOutputCost * static_cast<int>(outputCount);
    for (const int cost : costs) totalCost += cost;
    int costSoFar = 0;
    for (size_t index = 0; index < costs.size(); costSoFar += costs[index++]) {
      const int stageIndex = static_cast<int>(stageEnds.size()) + 1;
      const bool isPastShare = (costSoFar + costs[index] / 2) * stageCount > totalCost * stageIndex;
      if (index > 0 && stageIndex < stageCount && isPastShare) stageEnds.push_back(index);
    }
  }
  stageEnds.push_back(graph.nodes.size());
  return stageEnds;
}

}  // namespace tactus
