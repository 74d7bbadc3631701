// Samples of a fixed size to floats.
#pragma once

#include "files/AudioFormat.h"

namespace tactus {

// For every encoding but ADPCM. A non-finite float becomes 0.
void decodePcmSamples(const AudioFormat& format, const uint8_t* bytes, size_t sampleCount, float* samples);

}  // namespace tactus
