#include "files/AudioFileReader.h"

#include <algorithm>

#include "files/Adpcm.h"
#include "files/PcmDecoding.h"

namespace tactus {
namespace {

constexpr int kFramesPerRead = 8192;

// Speaker bits of WAVE_FORMAT_EXTENSIBLE.
constexpr uint32_t kFrontSpeakers = 0x3;
constexpr uint32_t kLeftSpeakers = 0x9251;
constexpr uint32_t kRightSpeakers = 0x244a2;
constexpr uint32_t kFivePointOneMask = 0x3f;

}  // namespace

ErrorCode AudioFileReader::openFile(FileSystem& files, const std::string& path) {
  std::unique_ptr<File> file;
  TACTUS_RETURN_ON_ERROR(files.openFile(path, file));
  TACTUS_RETURN_ON_ERROR(readAudioFormat(*file, format_));
  file_ = std::move(file);
  limitRange(0, format_.frameCount);
  computeDownmixGains();
  return ErrorCode::none;
}

void AudioFileReader::limitRange(int64_t startFrame, int64_t endFrame) {
  rangeStartFrame_ = std::clamp<int64_t>(startFrame, 0, format_.frameCount);
  rangeEndFrame_ = std::clamp(endFrame, rangeStartFrame_, format_.frameCount);
}

AudioFileInfo AudioFileReader::getInfo() const {
  return {rangeEndFrame_ - rangeStartFrame_, std::min(format_.channelCount, 2), format_.sampleRate};
}

int AudioFileReader::getLosslessBitDepth() const {
  if (format_.encoding == SampleEncoding::floatingPoint) return 32;
  if (format_.channelCount > 2) return 24;
  return format_.isAdpcm() || format_.getBytesPerSample() <= 2 ? 16 : 24;
}

// Front left and right keep their sides, other left and right speakers join them at -3 dB, and every other
// channel goes to the centre. The sum is scaled so that it cannot clip.
void AudioFileReader::computeDownmixGains() {
  uint32_t speakers = format_.channelMask;
  if (speakers == 0) speakers = format_.channelCount == 6 ? kFivePointOneMask : kFrontSpeakers;
  float totals[2] = {};
  for (int channel = 0; channel < format_.channelCount; ++channel) {
    const uint32_t speaker = speakers & (~speakers + 1);
    speakers ^= speaker;
    const float gain = speaker & kFrontSpeakers ? 1.0f : 0.7071f;
    totals[0] += downmixGains_[channel][0] = speaker & kRightSpeakers ? 0 : gain;
    totals[1] += downmixGains_[channel][1] = speaker & kLeftSpeakers ? 0 : gain;
  }
  for (int channel = 0; channel < format_.channelCount; ++channel) {
    for (float& gain : downmixGains_[channel]) gain /= std::max(totals[0], totals[1]);
  }
}

ErrorCode AudioFileReader::readFrames(int64_t startFrame, int64_t frameCount, float* left, float* right) {
  const bool isStereo = format_.channelCount > 1;
  startFrame += rangeStartFrame_;
  const int64_t endFrame = std::min(startFrame + frameCount, rangeEndFrame_);
  if (startFrame < rangeStartFrame_ || endFrame < startFrame + frameCount) {
    std::fill_n(left, frameCount, 0.0f);
    if (isStereo) std::fill_n(right, frameCount, 0.0f);
  }
  for (int64_t frame = std::max(startFrame, rangeStartFrame_); frame < endFrame;) {
    const int count = static_cast<int>(std::min<int64_t>(kFramesPerRead, endFrame - frame));
    const int skippedFrames = static_cast<int>(frame % format_.framesPerPacket);
    const int packetCount = (skippedFrames + count - 1) / format_.framesPerPacket + 1;
    TACTUS_RETURN_ON_ERROR(decodePackets(frame / format_.framesPerPacket, packetCount));
    const int64_t offset = frame - startFrame;
    splitChannels(samples_.data() + skippedFrames * format_.channelCount, count, left + offset,
                  isStereo ? right + offset : nullptr);
    frame += count;
  }
  return ErrorCode::none;
}

ErrorCode AudioFileReader::decodePackets(int64_t firstPacket, int packetCount) {
  const int64_t byteOffset = firstPacket * format_.bytesPerPacket;
  const int byteCount = static_cast<int>(
      std::min<int64_t>(int64_t{packetCount} * format_.bytesPerPacket, format_.dataByteCount - byteOffset));
  const size_t samplesPerPacket = static_cast<size_t>(format_.framesPerPacket) * format_.channelCount;
  bytes_.resize(byteCount);
  samples_.resize(samplesPerPacket * packetCount);
  TACTUS_RETURN_ON_ERROR(file_->readBytes(format_.dataOffset + byteOffset, bytes_.data(), bytes_.size()));
  if (!format_.isAdpcm()) {
    decodePcmSamples(format_, bytes_.data(), samples_.size(), samples_.data());
    return ErrorCode::none;
  }
  for (int packet = 0; packet < packetCount; ++packet) {
    const int start = packet * format_.bytesPerPacket;
    decodeAdpcmBlock(format_, bytes_.data() + start, std::min(format_.bytesPerPacket, byteCount - start),
                     samples_.data() + packet * samplesPerPacket);
  }
  return ErrorCode::none;
}

void AudioFileReader::splitChannels(const float* interleaved, int frameCount, float* left,
                                    float* right) const {
  if (format_.channelCount == 1) {
    std::copy_n(interleaved, frameCount, left);
  } else if (format_.channelCount == 2) {
    for (int frame = 0; frame < frameCount; ++frame) {
      left[frame] = interleaved[2 * frame];
      right[frame] = interleaved[2 * frame + 1];
    }
  } else {
    for (int frame = 0; frame < frameCount; ++frame, interleaved += format_.channelCount) {
      left[frame] = right[frame] = 0;
      for (int channel = 0; channel < format_.channelCount; ++channel) {
        left[frame] += interleaved[channel] * downmixGains_[channel][0];
        right[frame] += interleaved[channel] * downmixGains_[channel][1];
      }
    }
  }
}

}  // namespace tactus
