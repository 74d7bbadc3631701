// Maps the effect types of the project document to their factories.
#include "effects/EffectFactories.h"

namespace tactus {

std::unique_ptr<Effect> createEffect(std::string_view type) {
  if (type == "eq") return createEqualizer();
  if (type == "comp") return createCompressor();
  if (type == "limiter") return createLimiter();
  if (type == "gate") return createGate();
  if (type == "reverb") return createReverb();
  if (type == "delay") return createDelay();
  if (type == "filter") return createFilter();
  if (type == "distortion") return createDistortion();
  if (type == "chorus") return createChorus();
  if (type == "bitcrusher") return createBitcrusher();
  if (type == "pitchCorrect") return createPitchCorrector();
  if (type == "vocal") return createVocalProcessor();
  return nullptr;
}

}  // namespace tactus
