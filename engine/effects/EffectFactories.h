// One factory for each effect, defined beside its class. createEffect maps type names to them.
#pragma once

#include "effects/Effect.h"

namespace tactus {

std::unique_ptr<Effect> createBitcrusher();
std::unique_ptr<Effect> createChorus();
std::unique_ptr<Effect> createCompressor();
std::unique_ptr<Effect> createDelay();
std::unique_ptr<Effect> createDistortion();
std::unique_ptr<Effect> createEqualizer();
std::unique_ptr<Effect> createFilter();
std::unique_ptr<Effect> createGate();
std::unique_ptr<Effect> createLimiter();
std::unique_ptr<Effect> createPitchCorrector();
std::unique_ptr<Effect> createReverb();
std::unique_ptr<Effect> createVocalProcessor();

}  // namespace tactus
