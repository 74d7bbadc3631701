// A five-band parametric equalizer. src/mixer/effects/filterResponse.ts repeats its band designs.
#include "dsp/StateVariableFilter.h"
#include "effects/EffectFactories.h"
#include "effects/SmoothedEffect.h"

namespace tactus {
namespace {

// Two bands in series as one linear system that maps four input frames and four states to four output frames
// and the next states. Element n of a matrix is the contribution of lane n.
struct BandPair {
  Float4 inputToOutput[kLaneCount];
  Float4 stateToOutput[kLaneCount];
  Float4 inputToState[kLaneCount];
  Float4 stateToState[kLaneCount];
};

Float4 multiplyMatrix(const Float4 (&columns)[kLaneCount], Float4 vector) {
  return (columns[0] * vector[0] + columns[1] * vector[1]) +
         (columns[2] * vector[2] + columns[3] * vector[3]);
}

// Finds the matrices by running both filters for four frames, with a different unit impulse in each lane.
BandPair createBandPair(const SvfCoefficients& first, const SvfCoefficients& second) {
  const SvfKernel4 firstKernel = SvfKernel4::create(first);
  const SvfKernel4 secondKernel = SvfKernel4::create(second);
  const auto filterFrames = [&](Float4(&frames)[kLaneCount], Float4(&states)[kLaneCount]) {
    for (Float4& frame : frames)
      frame = secondKernel.filterFrame(firstKernel.filterFrame(frame, states[0], states[1]), states[2],
                                       states[3]);
    transposeRows(frames);
    transposeRows(states);
  };
  BandPair pair = {};
  for (int lane = 0; lane < kLaneCount; ++lane)
    pair.inputToOutput[lane][lane] = pair.stateToState[lane][lane] = 1;
  filterFrames(pair.inputToOutput, pair.inputToState);
  filterFrames(pair.stateToOutput, pair.stateToState);
  return pair;
}

// A constant PairCount keeps the states in registers and lets the pairs overlap in the processor.
template <int PairCount>
void filterBandPairs(const BandPair* pairs, Float4* savedStates, float* samples) {
  Float4 states[PairCount];
  for (int index = 0; index < PairCount; ++index) states[index] = savedStates[index];
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    Float4 signal = load4(samples + frame);
    for (int index = 0; index < PairCount; ++index) {
      const BandPair& pair = pairs[index];
      const Float4 output =
          multiplyMatrix(pair.inputToOutput, signal) + multiplyMatrix(pair.stateToOutput, states[index]);
      states[index] =
          multiplyMatrix(pair.inputToState, signal) + multiplyMatrix(pair.stateToState, states[index]);
      signal = output;
    }
    store4(samples + frame, signal);
  }
  for (int index = 0; index < PairCount; ++index) savedStates[index] = flushToZero4(states[index]);
}

class Equalizer final : public SmoothedEffect {
 public:
  Equalizer() : SmoothedEffect(listParameterNames(kNames)) {}

 private:
  enum BandParameter { kType, kFrequency, kGain, kQ, kParametersPerBand };
  enum class BandType { lowCut, lowShelf, bell, highShelf, highCut };
  static constexpr const char* kNames[] = {"band1Type", "band1Frequency", "band1Gain", "band1Q",
                                           "band2Type", "band2Frequency", "band2Gain", "band2Q",
                                           "band3Type", "band3Frequency", "band3Gain", "band3Q",
                                           "band4Type", "band4Frequency", "band4Gain", "band4Q",
                                           "band5Type", "band5Frequency", "band5Gain", "band5Q"};
  static constexpr int kBandCount = 5;
  static constexpr int kMaximumPairCount = 3;

  struct Band {
    SvfCoefficients coefficients;
    SvfState states[2];
  };

  void clearState() override {
    for (Band& band : bands_) band = {};
  }

  SvfCoefficients designBand(int bandIndex) const {
    const int offset = bandIndex * kParametersPerBand;
    const float cutoff = parameters_.getTarget(offset + kFrequency) / sampleRate_;
    const float q = parameters_.getTarget(offset + kQ);
    const float gainDb = parameters_.getTarget(offset + kGain);
    const float root = convertDbToAmplitude(gainDb / 2);
    const float gain = root * root;
    switch (static_cast<BandType>(parameters_.getChoice(offset + kType))) {
      case BandType::lowCut: return designHighPass(cutoff, q);
      case BandType::highCut: return designLowPass(cutoff, q);
      case BandType::lowShelf:
        return {warpCutoff(cutoff) / std::sqrt(root), 1 / q, 1, (root - 1) / q, gain - 1};
      case BandType::highShelf:
        return {warpCutoff(cutoff) * std::sqrt(root), 1 / q, gain, (root - gain) / q, 1 - gain};
      default: return designBell(cutoff, q, gainDb);
    }
  }

  // Band by band, with coefficients that move within the block.
  void renderChangingBlock(AudioBlock& block) {
    for (int index = 0; index < kBandCount; ++index) {
      Band& band = bands_[index];
      const SvfCoefficients previous = band.coefficients;
      band.coefficients.moveToward(designBand(index), parameters_.getStepRatio());
      if (previous.isNeutral() && band.coefficients.isNeutral()) {
        band.states[0] = band.states[1] = {};
      } else {
        filterChannels(block, band.states, parameters_.isFirstBlock() ? band.coefficients : previous,
                       band.coefficients);
      }
    }
    arePairsCurrent_ = false;
  }

  void buildPairs() {
    int count = 0;
    for (int index = 0; index < kBandCount; ++index) {
      if (!bands_[index].coefficients.isNeutral()) pairedBands_[count++] = &bands_[index];
    }
    if (count % 2 == 1) pairedBands_[count++] = &bands_[kBandCount];
    pairCount_ = count / 2;
    for (int index = 0; index < count; index += 2) {
      pairs_[index / 2] =
          createBandPair(pairedBands_[index]->coefficients, pairedBands_[index + 1]->coefficients);
    }
    arePairsCurrent_ = true;
  }

  void renderSteadyChannel(float* samples, int channel) {
    Float4 states[kMaximumPairCount] = {};
    for (int index = 0; index < 2 * pairCount_; index += 2) {
      const SvfState& first = pairedBands_[index]->states[channel];
      const SvfState& second = pairedBands_[index + 1]->states[channel];
      states[index / 2] = Float4{first.band, first.low, second.band, second.low};
    }
    if (pairCount_ == 1) filterBandPairs<1>(pairs_, states, samples);
    if (pairCount_ == 2) filterBandPairs<2>(pairs_, states, samples);
    if (pairCount_ == 3) filterBandPairs<3>(pairs_, states, samples);
    for (int index = 0; index < 2 * pairCount_; index += 2) {
      const Float4 state = states[index / 2];
      pairedBands_[index]->states[channel] = {state[0], state[1]};
      pairedBands_[index + 1]->states[channel] = {state[2], state[3]};
    }
  }

  void renderBlock(AudioBlock& block, const EffectContext& /*context*/) override {
    if (isChanging_) {
      renderChangingBlock(block);
      return;
    }
    if (!arePairsCurrent_) buildPairs();
    for (int channel = 0; channel < block.channelCount; ++channel)
      renderSteadyChannel(block.channels[channel], channel);
  }

  BandPair pairs_[kMaximumPairCount] = {};
  // The extra band stays neutral and completes an odd pair.
  Band bands_[kBandCount + 1];
  Band* pairedBands_[2 * kMaximumPairCount] = {};
  int pairCount_ = 0;
  bool arePairsCurrent_ = false;
};

}  // namespace

std::unique_ptr<Effect> createEqualizer() { return std::unique_ptr<Effect>(new Equalizer()); }

}  // namespace tactus
