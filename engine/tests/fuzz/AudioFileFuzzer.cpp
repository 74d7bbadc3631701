// The libFuzzer target of the WAV and AIFF readers. dev/native/runFuzzer.sh builds and runs it.
#include "files/AudioFileReader.h"
#include "tests/TestHost.h"

extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  tactus::TestHost host;
  host.setBytes("file", {data, data + size});
  tactus::AudioFileReader reader;
  if (reader.openFile(host, "file") != tactus::ErrorCode::none) return 0;
  constexpr int kFrameCount = 700;
  const int64_t frameCount = reader.getInfo().frameCount;
  for (const int64_t startFrame : {int64_t{-5}, frameCount / 2, frameCount - 9}) {
    float channels[2][kFrameCount] = {};
    // A header that was accepted promises every frame that it counts.
    if (reader.readFrames(startFrame, kFrameCount, channels[0], channels[1]) != tactus::ErrorCode::none)
      std::abort();
    for (int frame = 0; frame < kFrameCount; ++frame) {
      if (!std::isfinite(channels[0][frame] + channels[1][frame])) std::abort();
    }
  }
  return 0;
}
