#include "files/Adpcm.h"

#include <algorithm>

namespace tactus {
namespace {

constexpr int kImaHeaderBytes = 4;
constexpr int kMicrosoftHeaderBytes = 7;
constexpr float kInt16Scale = 1.0f / 32768;

constexpr int kImaIndexChanges[] = {-1, -1, -1, -1, 2, 4, 6, 8};
constexpr int kImaSteps[] = {
    7,    8,     9,     10,    11,    12,    13,    14,    16,    17,    19,    21,    23,    25,   28,
    31,   34,    37,    41,    45,    50,    55,    60,    66,    73,    80,    88,    97,    107,  118,
    130,  143,   157,   173,   190,   209,   230,   253,   279,   307,   337,   371,   408,   449,  494,
    544,  598,   658,   724,   796,   876,   963,   1060,  1166,  1282,  1411,  1552,  1707,  1878, 2066,
    2272, 2499,  2749,  3024,  3327,  3660,  4026,  4428,  4871,  5358,  5894,  6484,  7132,  7845, 8630,
    9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767};
constexpr int kLastImaStepIndex = 88;

constexpr int kMicrosoftAdaptation[] = {230, 230, 230, 230, 307, 409, 512, 614,
                                        768, 614, 512, 409, 307, 230, 230, 230};
constexpr int kMicrosoftPredictors[][2] = {{256, 0}, {512, -256}, {0, 0},     {192, 64},
                                           {240, 0}, {460, -208}, {392, -232}};
constexpr int kLastMicrosoftPredictor = 6;

int readInt16(const uint8_t* bytes) { return static_cast<int16_t>(readUnsignedInteger(bytes, 2, false)); }
int clampToInt16(int value) { return std::clamp(value, -32768, 32767); }

// After the headers, channels alternate in groups of four bytes, low nibble first.
void decodeImaChannel(const uint8_t* bytes, int channel, int channelCount, int frameCount, float* samples) {
  int sample = readInt16(bytes + channel * kImaHeaderBytes);
  int stepIndex = std::min<int>(bytes[channel * kImaHeaderBytes + 2], kLastImaStepIndex);
  samples[channel] = static_cast<float>(sample) * kInt16Scale;
  for (int index = 0; index < frameCount - 1; ++index) {
    const uint8_t pair = bytes[((1 + index / 8) * channelCount + channel) * 4 + index % 8 / 2];
    const int nibble = index % 2 == 0 ? pair & 15 : pair >> 4;
    const int difference = (2 * (nibble & 7) + 1) * kImaSteps[stepIndex] >> 3;
    sample = clampToInt16(nibble & 8 ? sample - difference : sample + difference);
    stepIndex = std::clamp(stepIndex + kImaIndexChanges[nibble & 7], 0, kLastImaStepIndex);
    samples[(index + 1) * channelCount + channel] = static_cast<float>(sample) * kInt16Scale;
  }
}

// After the headers, channels alternate nibble by nibble, high nibble first.
void decodeMicrosoftChannel(const uint8_t* bytes, int channel, int channelCount, int frameCount,
                            float* samples) {
  const int* predictor = kMicrosoftPredictors[std::min<int>(bytes[channel], kLastMicrosoftPredictor)];
  int delta = readInt16(bytes + channelCount + 2 * channel);
  int previous = readInt16(bytes + 3 * channelCount + 2 * channel);
  int beforePrevious = readInt16(bytes + 5 * channelCount + 2 * channel);
  samples[channel] = static_cast<float>(beforePrevious) * kInt16Scale;
  samples[channelCount + channel] = static_cast<float>(previous) * kInt16Scale;
  for (int frame = 2; frame < frameCount; ++frame) {
    const int nibbleIndex = (frame - 2) * channelCount + channel;
    const uint8_t pair = bytes[kMicrosoftHeaderBytes * channelCount + nibbleIndex / 2];
    const int nibble = nibbleIndex % 2 == 0 ? pair >> 4 : pair & 15;
    const int prediction = (previous * predictor[0] + beforePrevious * predictor[1]) / 256;
    beforePrevious = previous;
    previous = clampToInt16(prediction + (nibble < 8 ? nibble : nibble - 16) * delta);
    delta = std::clamp(delta * kMicrosoftAdaptation[nibble] / 256, 16, 1 << 20);
    samples[frame * channelCount + channel] = static_cast<float>(previous) * kInt16Scale;
  }
}

}  // namespace

int countAdpcmFrames(const AudioFormat& format, int byteCount) {
  const bool isIma = format.encoding == SampleEncoding::imaAdpcm;
  const int bodyBytes = byteCount - (isIma ? kImaHeaderBytes : kMicrosoftHeaderBytes) * format.channelCount;
  if (bodyBytes < 0) return 0;
  return isIma ? 1 + bodyBytes / (4 * format.channelCount) * 8 : 2 + bodyBytes * 2 / format.channelCount;
}

void decodeAdpcmBlock(const AudioFormat& format, const uint8_t* bytes, int byteCount, float* samples) {
  const int frameCount = countAdpcmFrames(format, byteCount);
  if (frameCount == 0) return;
  const auto decodeChannel =
      format.encoding == SampleEncoding::imaAdpcm ? decodeImaChannel : decodeMicrosoftChannel;
  for (int channel = 0; channel < format.channelCount; ++channel) {
    decodeChannel(bytes, channel, format.channelCount, frameCount, samples);
  }
}

}  // namespace tactus
