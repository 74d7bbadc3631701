// The header of a RIFF, RIFX or RF64 WAVE file.
#include <algorithm>

#include "files/Adpcm.h"
#include "files/AudioFormat.h"

namespace tactus {
namespace {

constexpr uint64_t kExtensibleTag = 0xfffe;
// What encoders that write to a pipe put in the size field: ffmpeg 0xffffffff, SoX 0x7ffff000, others
// 0x7fffffff.
constexpr int64_t kSmallestUnknownSize = 0x7ffff000;

ErrorCode readFormatChunk(const Chunk& chunk, AudioFormat& format) {
  uint64_t tag = chunk.getBodyInteger(0, 2);
  format.channelCount = static_cast<int>(chunk.getBodyInteger(2, 2));
  format.sampleRate = static_cast<int>(chunk.getBodyInteger(4, 4) & 0x7fffffff);
  format.bytesPerPacket = static_cast<int>(chunk.getBodyInteger(12, 2));
  const int bitsPerSample = static_cast<int>(chunk.getBodyInteger(14, 2));
  if (format.channelCount < 1 || format.channelCount > kMaximumFileChannels) return ErrorCode::corruptFile;
  if (tag == kExtensibleTag) {
    format.channelMask = static_cast<uint32_t>(chunk.getBodyInteger(20, 4));
    tag = chunk.getBodyInteger(24, 4);
  }
  switch (tag) {
    case 0x01:
      format.encoding = bitsPerSample <= 8 ? SampleEncoding::unsignedInteger : SampleEncoding::signedInteger;
      break;
    case 0x02: format.encoding = SampleEncoding::microsoftAdpcm; break;
    case 0x03: format.encoding = SampleEncoding::floatingPoint; break;
    case 0x06: format.encoding = SampleEncoding::aLaw; break;
    case 0x07: format.encoding = SampleEncoding::muLaw; break;
    case 0x11: format.encoding = SampleEncoding::imaAdpcm; break;
    default: return ErrorCode::unsupportedFormat;
  }
  if (format.isAdpcm()) {
    if (bitsPerSample != 4) return ErrorCode::unsupportedFormat;
    format.framesPerPacket = countAdpcmFrames(format, format.bytesPerPacket);
  } else {
    // Some writers leave the block alignment at 0 or forget the channel count in it.
    format.bytesPerPacket = std::max(format.bytesPerPacket, (bitsPerSample + 7) / 8 * format.channelCount);
  }
  return format.bytesPerPacket > 0 ? ErrorCode::none : ErrorCode::corruptFile;
}

bool isChunkId(std::string_view id) {
  return std::all_of(id.begin(), id.end(), [](char letter) { return letter >= ' ' && letter <= '~'; });
}

// An odd-sized chunk should be followed by a padding byte, which some writers leave out.
ErrorCode findNextChunk(File& file, int64_t chunkEnd, int64_t& offset) {
  offset = chunkEnd;
  if (chunkEnd % 2 == 0 || chunkEnd + Chunk::kHeaderBytes > file.getByteCount()) return ErrorCode::none;
  Chunk unpadded;
  TACTUS_RETURN_ON_ERROR(unpadded.readAt(file, chunkEnd));
  if (!isChunkId(unpadded.getId()) || unpadded.getId()[0] == ' ') ++offset;
  return ErrorCode::none;
}

// A size of 0 is also what an interrupted recorder leaves; an empty file has nothing, or another chunk, after
// it.
ErrorCode resolveDataSize(File& file, const Chunk& data, int64_t largeDataBytes, int64_t& byteCount) {
  const int64_t remainingBytes = file.getByteCount() - data.bodyOffset;
  byteCount = data.bodyByteCount == 0xffffffff && largeDataBytes > 0 ? largeDataBytes : data.bodyByteCount;
  const bool isPlaceholder = byteCount >= kSmallestUnknownSize && largeDataBytes <= 0;
  if (isPlaceholder && byteCount > remainingBytes) byteCount = remainingBytes;
  if (byteCount == 0 && remainingBytes >= Chunk::kHeaderBytes) {
    Chunk next;
    TACTUS_RETURN_ON_ERROR(next.readAt(file, data.bodyOffset));
    if (!isChunkId(next.getId()) || next.bodyByteCount > remainingBytes) byteCount = remainingBytes;
  }
  return ErrorCode::none;
}

void countWavFrames(AudioFormat& format, int64_t factFrameCount) {
  format.frameCount = format.dataByteCount / format.bytesPerPacket * format.framesPerPacket;
  if (!format.isAdpcm()) return;
  format.frameCount +=
      countAdpcmFrames(format, static_cast<int>(format.dataByteCount % format.bytesPerPacket));
  // The fact chunk says how much of the last block is padding.
  const int64_t paddingFrames = format.frameCount - factFrameCount;
  if (factFrameCount > 0 && paddingFrames > 0 && paddingFrames < format.framesPerPacket)
    format.frameCount = factFrameCount;
}

}  // namespace

ErrorCode readWavFormat(File& file, bool isBigEndian, AudioFormat& format) {
  Chunk chunk;
  chunk.isBigEndian = format.isBigEndian = isBigEndian;
  int64_t largeDataBytes = 0;
  int64_t factFrameCount = 0;
  int64_t offset = 12;
  while (format.channelCount == 0 || format.dataOffset == 0) {
    if (offset + Chunk::kHeaderBytes > file.getByteCount()) return ErrorCode::truncatedFile;
    TACTUS_RETURN_ON_ERROR(chunk.readAt(file, offset));
    if (!isChunkId(chunk.getId())) return ErrorCode::corruptFile;
    int64_t byteCount = chunk.bodyByteCount;
    if (chunk.getId() == "data") {
      TACTUS_RETURN_ON_ERROR(resolveDataSize(file, chunk, largeDataBytes, byteCount));
      format.dataOffset = chunk.bodyOffset;
      format.dataByteCount = byteCount;
    }
    if (byteCount > file.getByteCount() - chunk.bodyOffset) return ErrorCode::truncatedFile;
    // The first format chunk counts: fields of two would not describe one layout.
    if (chunk.getId() == "fmt " && format.channelCount == 0)
      TACTUS_RETURN_ON_ERROR(readFormatChunk(chunk, format));
    if (chunk.getId() == "ds64") largeDataBytes = static_cast<int64_t>(chunk.getBodyInteger(8, 8));
    if (chunk.getId() == "fact") factFrameCount = static_cast<int64_t>(chunk.getBodyInteger(0, 4));
    TACTUS_RETURN_ON_ERROR(findNextChunk(file, chunk.bodyOffset + byteCount, offset));
  }
  countWavFrames(format, factFrameCount);
  return ErrorCode::none;
}

}  // namespace tactus
