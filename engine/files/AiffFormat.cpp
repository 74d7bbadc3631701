// The header of an AIFF or AIFF-C file.
#include <algorithm>
#include <cmath>

#include "files/AudioFormat.h"

namespace tactus {
namespace {

// The rate is an 80-bit float: a 15-bit exponent and a 64-bit mantissa with an explicit leading 1.
int readExtendedSampleRate(const Chunk& chunk) {
  const int exponent = static_cast<int>(chunk.getBodyInteger(8, 2)) - 16383;
  if (exponent < 0 || exponent > 24) return 0;
  return static_cast<int>(
      std::lround(std::ldexp(static_cast<double>(chunk.getBodyInteger(10, 8)), exponent - 63)));
}

ErrorCode readCommonChunk(const Chunk& chunk, AudioFormat& format) {
  format.channelCount = static_cast<int>(chunk.getBodyInteger(0, 2));
  format.frameCount = static_cast<int64_t>(chunk.getBodyInteger(2, 4));
  format.sampleRate = readExtendedSampleRate(chunk);
  if (format.channelCount < 1 || format.channelCount > kMaximumFileChannels) return ErrorCode::corruptFile;

  int bytesPerSample = static_cast<int>(chunk.getBodyInteger(6, 2) + 7) / 8;
  const std::string_view compression = chunk.bodyByteCount >= 22 ? chunk.getBodyId(18) : "NONE";
  format.isBigEndian = compression != "sowt";
  if (compression == "fl32" || compression == "FL32" || compression == "fl64" || compression == "FL64") {
    format.encoding = SampleEncoding::floatingPoint;
    bytesPerSample = compression.ends_with("32") ? 4 : 8;
  } else if (compression == "alaw" || compression == "ALAW" || compression == "ulaw" ||
             compression == "ULAW") {
    format.encoding =
        compression[0] == 'a' || compression[0] == 'A' ? SampleEncoding::aLaw : SampleEncoding::muLaw;
    bytesPerSample = 1;
  } else if (compression == "raw ") {
    format.encoding = SampleEncoding::unsignedInteger;
  } else if (compression != "NONE" && compression != "sowt" && compression != "twos" &&
             compression != "in24" && compression != "in32") {
    return ErrorCode::unsupportedFormat;
  }
  format.bytesPerPacket = bytesPerSample * format.channelCount;
  return format.bytesPerPacket > 0 ? ErrorCode::none : ErrorCode::corruptFile;
}

}  // namespace

ErrorCode readAiffFormat(File& file, AudioFormat& format) {
  Chunk chunk;
  chunk.isBigEndian = true;
  int64_t soundChunkBytes = 0;
  int64_t offset = 12;
  while (format.channelCount == 0 || format.dataOffset == 0) {
    if (offset + Chunk::kHeaderBytes > file.getByteCount()) return ErrorCode::truncatedFile;
    TACTUS_RETURN_ON_ERROR(chunk.readAt(file, offset));
    if (chunk.getId() == "COMM" && format.channelCount == 0) {
      if (chunk.bodyByteCount > file.getByteCount() - chunk.bodyOffset) return ErrorCode::truncatedFile;
      TACTUS_RETURN_ON_ERROR(readCommonChunk(chunk, format));
    } else if (chunk.getId() == "SSND") {
      format.dataOffset = chunk.bodyOffset + 8 + static_cast<int64_t>(chunk.getBodyInteger(0, 4));
      soundChunkBytes = chunk.bodyByteCount;
    }
    offset = chunk.bodyOffset + chunk.bodyByteCount + chunk.bodyByteCount % 2;
  }
  // An encoder that writes to a pipe leaves both the frame count and the chunk size at 0.
  if (format.frameCount == 0 && soundChunkBytes == 0) {
    format.frameCount = std::max<int64_t>(0, file.getByteCount() - format.dataOffset) / format.bytesPerPacket;
  }
  format.dataByteCount = format.frameCount * format.bytesPerPacket;
  return ErrorCode::none;
}

}  // namespace tactus
