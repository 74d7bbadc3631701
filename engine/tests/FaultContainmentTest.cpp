// An effect that puts out NaN or infinity silences only its own strip.
#include <doctest/doctest.h>

#include "graph/Node.h"

namespace tactus {
namespace {

class FaultyEffect : public Effect {
 public:
  explicit FaultyEffect(float faultValue) : faultValue_(faultValue) {}

  ParameterNames getParameterNames() const override { return {nullptr, 0}; }
  void prepareBuffers(float /*sampleRate*/, uint32_t /*seed*/) override {}
  void setParameters(const float* /*values*/) override {}
  void resetState() override { isStuck_ = false; }

  // Like a filter whose state has blown up, it stays faulty until it is reset.
  void processBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    isStuck_ |= ++blockCount_ == 3;
    if (isStuck_) block.channels[0][17] = faultValue_;
  }

 private:
  float faultValue_;
  int blockCount_ = 0;
  bool isStuck_ = false;
};

NodeWiring createStrip(Node* target) {
  NodeWiring wiring;
  wiring.node = std::make_shared<Node>(48000.0f);
  wiring.keepsMono = true;
  wiring.node->getParameters().assignValues(Json::parse(
      R"({"volumeDb":0,"pan":0,"audible":1,"routed":1,"sendReverb":-96,"sendDelay":-96,"sendPre":0})"));
  if (target != nullptr) wiring.outputs[kRouteOutput] = std::make_shared<Connection>(target, 0);
  return wiring;
}

// Frame 17 of each of 12 blocks, with both strips fed a constant 0.25.
std::vector<float> renderWithFault(float faultValue) {
  const NodeWiring master = createStrip(nullptr);
  NodeWiring strips[2] = {createStrip(master.node.get()), createStrip(master.node.get())};
  strips[0].effects.push_back({std::make_shared<EffectSlot>(std::make_unique<FaultyEffect>(faultValue))});
  AudioBlock input;
  std::fill_n(input.channels[0], kBlockFrames, 0.25f);
  std::vector<float> samples;
  for (int block = 0; block < 12; ++block) {
    for (const NodeWiring& strip : strips) {
      strip.node->addInput(input, 1, 1);
      strip.node->processBlock(strip, {});
    }
    master.node->processBlock(master, {});
    samples.push_back(master.node->getOutput()->channels[0][17]);
  }
  return samples;
}

TEST_CASE("a non-finite sample never reaches the master, where the other strip keeps playing") {
  for (const float faultValue : {NAN, INFINITY}) CHECK(renderWithFault(faultValue)[2] == 0.25f);
}

TEST_CASE("the faulty strip plays again afterwards") { CHECK(renderWithFault(NAN).back() == 0.5f); }

}  // namespace
}  // namespace tactus
