#include "files/WavWriter.h"

#include <algorithm>
#include <cmath>
#include <cstring>

namespace tactus {
namespace {

constexpr int kWavHeaderBytes = 44;
constexpr size_t kWriteBufferBytes = 96 * 1024;
constexpr int64_t kMaximumWavDataBytes = 0xffffffffLL - kWavHeaderBytes;

}  // namespace

WavWriter::WavWriter(File& file, const WavSettings& settings)
    : file_(file), settings_(settings), ditherState_(settings.ditherSeed) {}

ErrorCode WavWriter::writeFrames(const float* left, const float* right, int frameCount) {
  const size_t bytesPerSample = settings_.bitDepth / 8;
  const size_t offset = bytes_.size();
  bytes_.resize(offset + bytesPerSample * settings_.channelCount * frameCount);
  if (frameCount > 0) encodeChannel(left, frameCount, bytes_.data() + offset);
  if (frameCount > 0 && settings_.channelCount == 2)
    encodeChannel(right, frameCount, bytes_.data() + offset + bytesPerSample);
  frameCount_ += frameCount;
  return bytes_.size() >= kWriteBufferBytes ? writeBufferedBytes() : ErrorCode::none;
}

// The difference of two uniform values: triangular between -1 and 1.
float WavWriter::getNextDither() {
  ditherState_ = ditherState_ * 747796405u + 2891336453u;
  const uint32_t bits = ((ditherState_ >> ((ditherState_ >> 28) + 4)) ^ ditherState_) * 277803737u;
  return (static_cast<float>(bits >> 16) - static_cast<float>((bits ^ bits >> 22) & 0xffff)) / 65536;
}

// Every supported processor is little-endian, as WAV is.
void WavWriter::encodeChannel(const float* samples, int frameCount, uint8_t* bytes) {
  const int stride = settings_.bitDepth / 8 * settings_.channelCount;
  const int bitDepth = settings_.bitDepth;
  const bool addsDither = settings_.addsDither;
  const double fullScale = bitDepth == 16 ? 0x1p15 : 0x1p23;
  float peak = peak_;
  int clippedCount = 0;
  for (int frame = 0; frame < frameCount; ++frame, bytes += stride) {
    const float sample = samples[frame];
    peak = std::max(peak, std::abs(sample));
    clippedCount += std::abs(sample) > 1 ? 1 : 0;
    if (bitDepth == 32) {
      std::memcpy(bytes, &sample, 4);
      continue;
    }
    const double scaled = sample * fullScale + (addsDither ? getNextDither() : 0);
    // Shifted to be positive, truncation rounds to the nearest step.
    const double shifted = std::max(0.0, std::min(scaled + fullScale + 0.5, 2 * fullScale - 1));
    const int32_t value = static_cast<int32_t>(shifted) - static_cast<int32_t>(fullScale);
    std::memcpy(bytes, &value, 2);
    if (bitDepth == 24) bytes[2] = static_cast<uint8_t>(value >> 16);
  }
  peak_ = peak;
  clippedSampleCount_ += clippedCount;
}

ErrorCode WavWriter::writeBufferedBytes() {
  if (writtenByteCount_ + static_cast<int64_t>(bytes_.size()) > kMaximumWavDataBytes)
    return ErrorCode::tooLong;
  if (writtenByteCount_ == 0) TACTUS_RETURN_ON_ERROR(writeHeader());
  TACTUS_RETURN_ON_ERROR(file_.writeBytes(kWavHeaderBytes + writtenByteCount_, bytes_.data(), bytes_.size()));
  writtenByteCount_ += static_cast<int64_t>(bytes_.size());
  bytes_.clear();
  return ErrorCode::none;
}

ErrorCode WavWriter::flushFile() {
  const ErrorCode dataError = writeBufferedBytes();
  // Also after a failed write, so that the frames already on disk stay readable.
  TACTUS_RETURN_ON_ERROR(writeHeader());
  TACTUS_RETURN_ON_ERROR(dataError);
  const uint8_t padding = 0;
  return writtenByteCount_ % 2 == 0 ? ErrorCode::none
                                    : file_.writeBytes(kWavHeaderBytes + writtenByteCount_, &padding, 1);
}

ErrorCode WavWriter::writeHeader() {
  uint8_t header[kWavHeaderBytes + 1] = "RIFF....WAVEfmt ....................data....";
  const auto setField = [&header](int offset, int byteCount, int64_t value) {
    std::memcpy(header + offset, &value, byteCount);
  };
  const int64_t bytesPerFrame = int64_t{settings_.bitDepth} / 8 * settings_.channelCount;
  setField(4, 4, kWavHeaderBytes - 8 + writtenByteCount_ + writtenByteCount_ % 2);
  setField(16, 4, 16);
  setField(20, 2, settings_.bitDepth == 32 ? 3 : 1);
  setField(22, 2, settings_.channelCount);
  setField(24, 4, settings_.sampleRate);
  setField(28, 4, settings_.sampleRate * bytesPerFrame);
  setField(32, 2, bytesPerFrame);
  setField(34, 2, settings_.bitDepth);
  setField(40, 4, writtenByteCount_);
  return file_.writeBytes(0, header, kWavHeaderBytes);
}

}  // namespace tactus
