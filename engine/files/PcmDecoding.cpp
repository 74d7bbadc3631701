#include "files/PcmDecoding.h"

#include <algorithm>
#include <cmath>
#include <cstring>

#include "dsp/Simd.h"

namespace tactus {
namespace {

// +36 dBFS. Float files may pass full scale, but not by enough to overflow an effect.
constexpr double kMaximumFloatSample = 64;

// Only the four most significant bytes matter to a float.
template <int SignificantBytes>
void decodeIntegers(const uint8_t* bytes, int stride, bool isBigEndian, size_t sampleCount, float* samples) {
  const auto decodeAll = [&](const uint8_t* first, bool readsBigEndian) {
    for (size_t index = 0; index < sampleCount; ++index) {
      const uint64_t value = readUnsignedInteger(first + index * stride, SignificantBytes, readsBigEndian);
      samples[index] =
          static_cast<float>(static_cast<int32_t>(value << (32 - 8 * SignificantBytes))) * 0x1p-31f;
    }
  };
  if (isBigEndian) {
    decodeAll(bytes, true);
  } else {
    decodeAll(bytes + stride - SignificantBytes, false);
  }
}

// Packed little-endian samples of up to four bytes, which nearly every WAV file holds. Each is loaded as four
// bytes, so the last samples are left to decodeIntegers. Returns the count decoded.
size_t decodePackedIntegers(const uint8_t* bytes, int byteCount, size_t sampleCount, float* samples) {
  const auto loadWord = [&](size_t index) {
    uint32_t word = 0;
    std::memcpy(&word, bytes + index * byteCount, sizeof word);
    return word;
  };
  size_t index = 0;
  for (; index + 2 * kLaneCount <= sampleCount; index += kLaneCount) {
    const Unsigned4 words = {loadWord(index), loadWord(index + 1), loadWord(index + 2), loadWord(index + 3)};
    store4(samples + index, convertToFloat4((Int4)(words << (32 - 8 * byteCount))) * 0x1p-31f);
  }
  return index;
}

template <typename Real, typename Bits>
void decodeFloats(const uint8_t* bytes, bool isBigEndian, size_t sampleCount, float* samples) {
  for (size_t index = 0; index < sampleCount; ++index) {
    const auto bits =
        static_cast<Bits>(readUnsignedInteger(bytes + index * sizeof(Bits), sizeof(Bits), isBigEndian));
    const Real value = __builtin_bit_cast(Real, bits);
    samples[index] =
        std::isfinite(value)
            ? static_cast<float>(std::clamp<Real>(value, -kMaximumFloatSample, kMaximumFloatSample))
            : 0;
  }
}

// ITU-T G.711.
float decodeALaw(uint8_t code) {
  code ^= 0x55;
  const int segment = code >> 4 & 7;
  const int mantissa = (code & 15) << 4 | 8;
  const int magnitude = segment == 0 ? mantissa : (mantissa + 256) << (segment - 1);
  return static_cast<float>(code & 0x80 ? magnitude : -magnitude) / 32768;
}

float decodeMuLaw(uint8_t code) {
  code ^= 0xff;
  const int magnitude = ((((code & 15) << 3) + 132) << (code >> 4 & 7)) - 132;
  return static_cast<float>(code & 0x80 ? -magnitude : magnitude) / 32768;
}

float decodeUnsignedByte(uint8_t code) { return static_cast<float>(code - 128) / 128; }

}  // namespace

void decodePcmSamples(const AudioFormat& format, const uint8_t* bytes, size_t sampleCount, float* samples) {
  const int byteCount = format.getBytesPerSample();
  if (format.encoding == SampleEncoding::signedInteger) {
    constexpr decltype(&decodeIntegers<1>) kDecoders[] = {decodeIntegers<1>, decodeIntegers<2>,
                                                          decodeIntegers<3>, decodeIntegers<4>};
    const size_t decodedCount = !format.isBigEndian && byteCount <= 4
                                    ? decodePackedIntegers(bytes, byteCount, sampleCount, samples)
                                    : 0;
    kDecoders[std::min(byteCount, 4) - 1](bytes + decodedCount * byteCount, byteCount, format.isBigEndian,
                                          sampleCount - decodedCount, samples + decodedCount);
  } else if (format.encoding == SampleEncoding::floatingPoint) {
    const auto decode = byteCount == 4 ? decodeFloats<float, uint32_t> : decodeFloats<double, uint64_t>;
    decode(bytes, format.isBigEndian, sampleCount, samples);
  } else if (format.encoding == SampleEncoding::unsignedInteger) {
    std::transform(bytes, bytes + sampleCount, samples, decodeUnsignedByte);
  } else {
    std::transform(bytes, bytes + sampleCount, samples,
                   format.encoding == SampleEncoding::aLaw ? decodeALaw : decodeMuLaw);
  }
}

}  // namespace tactus
