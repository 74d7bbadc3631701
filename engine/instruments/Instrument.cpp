// Maps the engine names of the project document to their factories.
#include "instruments/SynthFactories.h"

namespace tactus {

std::unique_ptr<Instrument> createSynth(std::string_view engine) {
  if (engine == "wavetable") return createWavetableSynth();
  if (engine == "va") return createAnalogSynth();
  if (engine == "fm") return createFmSynth();
  if (engine == "bass") return createBassSynth();
  if (engine == "pad") return createPadSynth();
  if (engine == "pluck") return createPluckSynth();
  if (engine == "experimental") return createExperimentalSynth();
  if (engine == "modelled") return createModelledSynth();
  return nullptr;
}

}  // namespace tactus
