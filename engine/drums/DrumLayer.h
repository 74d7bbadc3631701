// Renders one layer of a drum recipe: a source, two filters and an envelope.
#pragma once

#include <vector>

#include "api/Json.h"
#include "dsp/NoiseSource.h"

namespace tactus {

// Until the layer has fallen by 60 dB.
float getDrumLayerSeconds(const Json& layer);

// Adds the layer to `output`, whose length is a multiple of kBlockFrames.
void addDrumLayer(const Json& layer, float sampleRate, NoiseSource& noise, std::vector<float>& output);

// A two-pole low-pass over the whole of `samples`, whose length is a multiple of kBlockFrames.
void applyDrumLowPass(float cutoffHz, float sampleRate, std::vector<float>& samples);

// Scales `samples` so that their largest magnitude is `peak`. Silence stays silent.
void scaleDrumToPeak(float peak, std::vector<float>& samples);

}  // namespace tactus
