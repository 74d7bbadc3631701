#include "files/WavWriter.h"

#include <algorithm>
#include <cmath>
#include <cstring>

#include "dsp/Simd.h"

namespace tactus {
namespace {

constexpr int kWavHeaderBytes = 44;
constexpr size_t kWriteBufferBytes = 96 * 1024;
constexpr int64_t kMaximumWavDataBytes = 0xffffffffLL - kWavHeaderBytes;

// Rounds to the nearest step, halves upward, within the range of a signed integer.
Int4 quantizeSamples(Float4 steps, float fullScale) {
  const Float4 shifted = max4(min4(steps, broadcast4(fullScale - 1)), broadcast4(-fullScale)) + 0.5f;
  const Int4 truncated = convertToInt4(shifted);
  // A true comparison is -1, which turns truncation of a negative value into floor.
  return truncated + (convertToFloat4(truncated) > shifted);
}

// Every supported processor is little-endian, as WAV is.
void storeSample(int32_t value, int bitDepth, uint8_t* bytes) {
  if (bitDepth == 16) std::memcpy(bytes, &value, 2);
  if (bitDepth == 24) std::memcpy(bytes, &value, 3);
  if (bitDepth == 32) std::memcpy(bytes, &value, 4);
}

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

void WavWriter::encodeChannel(const float* samples, int frameCount, uint8_t* bytes) {
  const int stride = settings_.bitDepth / 8 * settings_.channelCount;
  const int bitDepth = settings_.bitDepth;
  const float fullScale = bitDepth == 16 ? 0x1p15f : 0x1p23f;
  Float4 peaks = broadcast4(peak_);
  Int4 clippedCounts = {};
  const auto encodeLanes = [&](Float4 lanes, int laneCount) {
    peaks = max4(abs4(lanes), peaks);
    clippedCounts -= abs4(lanes) > 1;
    Float4 steps = lanes * fullScale;
    for (int lane = 0; lane < laneCount && settings_.addsDither; ++lane) steps[lane] += getNextDither();
    const Int4 values = bitDepth == 32 ? (Int4)lanes : quantizeSamples(steps, fullScale);
    for (int lane = 0; lane < laneCount; ++lane, bytes += stride) storeSample(values[lane], bitDepth, bytes);
  };
  int frame = 0;
  for (; frame + kLaneCount <= frameCount; frame += kLaneCount)
    encodeLanes(load4(samples + frame), kLaneCount);
  for (; frame < frameCount; ++frame) encodeLanes(Float4{samples[frame]}, 1);
  peak_ = getMaximumLane(peaks);
  clippedSampleCount_ += clippedCounts[0] + clippedCounts[1] + clippedCounts[2] + clippedCounts[3];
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
