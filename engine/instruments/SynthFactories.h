// One factory for each synth engine, defined beside its class. createSynth maps engine names to them.
#pragma once

#include "instruments/Instrument.h"

namespace tactus {

std::unique_ptr<Instrument> createAnalogSynth();
std::unique_ptr<Instrument> createBassSynth();
std::unique_ptr<Instrument> createExperimentalSynth();
std::unique_ptr<Instrument> createFmSynth();
std::unique_ptr<Instrument> createModelledSynth();
std::unique_ptr<Instrument> createPadSynth();
std::unique_ptr<Instrument> createPluckSynth();
std::unique_ptr<Instrument> createWavetableSynth();

}  // namespace tactus
