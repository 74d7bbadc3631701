// Synthesizes the factory drums. src/instruments/kits/drumRecipe.ts describes a recipe's fields.
#pragma once

#include <vector>

#include "api/Json.h"

namespace tactus {

// Returns mono samples that start on frame 0, peak at -1 dBFS and end at 0. The same recipe gives the same
// samples. A recipe without layers gives silence. Allocates, so not for the audio thread.
std::vector<float> synthesizeDrum(const Json& recipe, int sampleRate);

}  // namespace tactus
