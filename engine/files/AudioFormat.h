// How the samples of a WAV or AIFF file are laid out, and the parsers that find that out.
#pragma once

#include <array>
#include <string_view>

#include "files/FileSystem.h"

namespace tactus {

constexpr int kMaximumFileChannels = 64;

enum class SampleEncoding {
  unsignedInteger,
  signedInteger,
  floatingPoint,
  aLaw,
  muLaw,
  imaAdpcm,
  microsoftAdpcm
};

struct AudioFormat {
  SampleEncoding encoding = SampleEncoding::signedInteger;
  bool isBigEndian = false;
  int channelCount = 0;
  int sampleRate = 0;
  // Speaker bits of WAVE_FORMAT_EXTENSIBLE, or 0 when the file names none.
  uint32_t channelMask = 0;
  // A packet is the smallest unit that decodes on its own: one frame, or one ADPCM block.
  int bytesPerPacket = 0;
  int framesPerPacket = 1;
  int64_t dataOffset = 0;
  int64_t dataByteCount = 0;
  int64_t frameCount = 0;

  bool isAdpcm() const {
    return encoding == SampleEncoding::imaAdpcm || encoding == SampleEncoding::microsoftAdpcm;
  }
  int getBytesPerSample() const { return bytesPerPacket / channelCount; }
};

// Recognises the container by content and checks every field against the file's size.
ErrorCode readAudioFormat(File& file, AudioFormat& format);

// The start of one chunk of a RIFF or IFF file.
struct Chunk {
  static constexpr int kHeaderBytes = 8;

  std::array<uint8_t, kHeaderBytes + 40> bytes = {};
  bool isBigEndian = false;
  int64_t bodyOffset = 0;
  int64_t bodyByteCount = 0;

  // Bytes past the end of the chunk or the file read as zero.
  ErrorCode readAt(File& file, int64_t offset);
  std::string_view getId() const { return {reinterpret_cast<const char*>(bytes.data()), 4}; }
  std::string_view getBodyId(int offset) const {
    return {reinterpret_cast<const char*>(bytes.data()) + kHeaderBytes + offset, 4};
  }
  uint64_t getBodyInteger(int offset, int byteCount) const;
};

inline uint64_t readUnsignedInteger(const uint8_t* bytes, int byteCount, bool isBigEndian) {
  uint64_t value = 0;
  for (int index = 0; index < byteCount; ++index) {
    value = value << 8 | bytes[isBigEndian ? index : byteCount - 1 - index];
  }
  return value;
}

ErrorCode readWavFormat(File& file, bool isBigEndian, AudioFormat& format);
ErrorCode readAiffFormat(File& file, AudioFormat& format);

}  // namespace tactus
