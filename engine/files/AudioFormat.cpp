#include "files/AudioFormat.h"

#include <algorithm>

namespace tactus {
namespace {

constexpr int kMinimumFileSampleRate = 1000;
constexpr int kMaximumFileSampleRate = 384000;

ErrorCode readContainerFormat(File& file, AudioFormat& format) {
  Chunk container;
  TACTUS_RETURN_ON_ERROR(container.readAt(file, 0));
  const std::string_view id = container.getId();
  const bool isRiff = id == "RIFF" || id == "RIFX" || id == "RF64" || id == "BW64";
  if (!isRiff && id != "FORM") return ErrorCode::unsupportedFormat;
  char formType[4];
  TACTUS_RETURN_ON_ERROR(file.readBytes(Chunk::kHeaderBytes, formType, sizeof formType));
  const std::string_view type(formType, sizeof formType);
  if (isRiff && type == "WAVE") return readWavFormat(file, id == "RIFX", format);
  if (!isRiff && (type == "AIFF" || type == "AIFC")) return readAiffFormat(file, format);
  return ErrorCode::unsupportedFormat;
}

bool hasValidSampleSize(const AudioFormat& format) {
  const int byteCount = format.getBytesPerSample();
  if (format.isAdpcm()) return format.framesPerPacket > 1;
  if (byteCount * format.channelCount != format.bytesPerPacket) return false;
  if (format.encoding == SampleEncoding::signedInteger) return byteCount >= 1 && byteCount <= 8;
  if (format.encoding == SampleEncoding::floatingPoint) return byteCount == 4 || byteCount == 8;
  return byteCount == 1;
}

}  // namespace

ErrorCode Chunk::readAt(File& file, int64_t offset) {
  bytes.fill(0);
  const int64_t availableBytes = std::min<int64_t>(bytes.size(), file.getByteCount() - offset);
  TACTUS_RETURN_ON_ERROR(file.readBytes(offset, bytes.data(), static_cast<size_t>(availableBytes)));
  bodyOffset = offset + kHeaderBytes;
  bodyByteCount = static_cast<int64_t>(readUnsignedInteger(bytes.data() + 4, 4, isBigEndian));
  std::fill(bytes.begin() + std::min<int64_t>(bytes.size(), kHeaderBytes + bodyByteCount), bytes.end(), 0);
  return ErrorCode::none;
}

uint64_t Chunk::getBodyInteger(int offset, int byteCount) const {
  return readUnsignedInteger(bytes.data() + kHeaderBytes + offset, byteCount, isBigEndian);
}

ErrorCode readAudioFormat(File& file, AudioFormat& format) {
  format = {};
  if (file.getByteCount() == 0) return ErrorCode::emptyFile;
  TACTUS_RETURN_ON_ERROR(readContainerFormat(file, format));
  const bool hasValidRate =
      format.sampleRate >= kMinimumFileSampleRate && format.sampleRate <= kMaximumFileSampleRate;
  if (!hasValidRate || !hasValidSampleSize(format)) return ErrorCode::corruptFile;
  if (format.dataByteCount > file.getByteCount() - format.dataOffset) return ErrorCode::truncatedFile;
  return format.frameCount > 0 ? ErrorCode::none : ErrorCode::emptyFile;
}

}  // namespace tactus
