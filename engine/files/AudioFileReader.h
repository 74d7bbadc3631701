// Random access to the frames of a WAV or AIFF file, as mono or stereo floats.
#pragma once

#include <vector>

#include "files/AudioFormat.h"

namespace tactus {

struct AudioFileInfo {
  int64_t frameCount = 0;
  // 1 or 2.
  int channelCount = 0;
  int sampleRate = 0;
};

class AudioFileReader {
 public:
  ErrorCode openFile(FileSystem& files, const std::string& path);
  bool isOpen() const { return file_ != nullptr; }
  // From now on the file reads as if it held only these frames of it.
  void limitRange(int64_t startFrame, int64_t endFrame);
  AudioFileInfo getInfo() const;
  // 16, 24 or 32 (float): the smallest WAV depth that loses nothing.
  int getLosslessBitDepth() const;

  // Frames outside the file read as silence. `right` is unused for a mono file.
  // More than two channels are mixed down to stereo.
  ErrorCode readFrames(int64_t startFrame, int64_t frameCount, float* left, float* right);

 private:
  ErrorCode decodePackets(int64_t firstPacket, int packetCount);
  void splitChannels(const float* interleaved, int frameCount, float* left, float* right) const;
  void computeDownmixGains();

  std::unique_ptr<File> file_;
  AudioFormat format_;
  int64_t rangeStartFrame_ = 0;
  int64_t rangeEndFrame_ = 0;
  std::vector<uint8_t> bytes_;
  std::vector<float> samples_;
  float downmixGains_[kMaximumFileChannels][2] = {};
};

}  // namespace tactus
