// The two 4-bit ADPCM encodings of WAV files.
#pragma once

#include "files/AudioFormat.h"

namespace tactus {

// The frames in a block of `byteCount` bytes; the last block of a file may be short.
int countAdpcmFrames(const AudioFormat& format, int byteCount);

// Writes countAdpcmFrames(format, byteCount) interleaved frames.
void decodeAdpcmBlock(const AudioFormat& format, const uint8_t* bytes, int byteCount, float* samples);

}  // namespace tactus
