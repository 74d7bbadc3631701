// Seeded property tests of the WAV and AIFF readers, against an independent writer.
#include <doctest/doctest.h>

#include <random>

#include "files/AudioFileReader.h"
#include "tests/TestHost.h"

namespace tactus {
namespace {

enum class Container { wav, extensibleWav, rf64, streamedWav, aiff };

struct TestFile {
  Container container;
  int channelCount;
  int bytesPerSample;
  // Interleaved, and exact at 8 bits.
  std::vector<float> samples;
  Bytes bytes = {};
};

void appendInteger(Bytes& bytes, uint64_t value, int byteCount, bool isBigEndian = false) {
  for (int index = 0; index < byteCount; ++index)
    bytes.push_back(static_cast<uint8_t>(value >> 8 * (isBigEndian ? byteCount - 1 - index : index)));
}

void appendChunk(Bytes& bytes, std::string_view id, const Bytes& body, bool isBigEndian,
                 uint64_t declaredSize = 0) {
  bytes.insert(bytes.end(), id.begin(), id.end());
  appendInteger(bytes, declaredSize != 0 ? declaredSize : body.size(), 4, isBigEndian);
  bytes.insert(bytes.end(), body.begin(), body.end());
}

Bytes createFormatBody(const TestFile& file) {
  Bytes body;
  const int frameBytes = file.channelCount * file.bytesPerSample;
  using Fields = std::initializer_list<std::pair<uint64_t, int>>;
  const auto appendFields = [&](Fields fields) {
    for (const auto& [value, byteCount] : fields)
      appendInteger(body, value, byteCount, file.container == Container::aiff);
  };
  if (file.container == Container::aiff) {
    appendFields({{file.channelCount, 2},
                  {file.samples.size() / file.channelCount, 4},
                  {8 * file.bytesPerSample, 2},
                  {0x400e, 2},
                  {uint64_t{44100} << 48, 8}});
    return body;
  }
  const bool isExtensible = file.container == Container::extensibleWav;
  appendFields({{isExtensible ? 0xfffe : 1, 2},
                {file.channelCount, 2},
                {44100, 4},
                {44100 * frameBytes, 4},
                {frameBytes, 2},
                {8 * file.bytesPerSample, 2}});
  if (isExtensible) appendFields({{22, 2}, {8 * file.bytesPerSample, 2}, {3, 4}, {1, 8}, {0, 8}});
  return body;
}

TestFile createRandomFile(std::mt19937& random) {
  TestFile file{static_cast<Container>(random() % 5),
                static_cast<int>(1 + random() % 2),
                static_cast<int>(1 + random() % 4),
                {}};
  const bool isAiff = file.container == Container::aiff;
  Bytes data(isAiff ? 8 : 0);
  for (size_t count = (1 + random() % 300) * file.channelCount; count > 0; --count) {
    const int level = static_cast<int>(random() % 256) - 128;
    file.samples.push_back(static_cast<float>(level) / 128);
    const bool isUnsigned = file.bytesPerSample == 1 && !isAiff;
    appendInteger(data,
                  static_cast<uint64_t>(isUnsigned ? level + 128 : level) << 8 * (file.bytesPerSample - 1),
                  file.bytesPerSample, isAiff);
  }

  const std::string_view type = isAiff ? "AIFF" : "WAVE";
  Bytes body(type.begin(), type.end());
  if (file.container == Container::rf64) {
    Bytes sizes(8);
    appendInteger(sizes, data.size(), 8);
    sizes.resize(28);
    appendChunk(body, "ds64", sizes, false);
  }
  appendChunk(body, "junk", Bytes(random() % 9, 0xee), isAiff);
  body.resize(body.size() + body.size() % 2);
  appendChunk(body, isAiff ? "COMM" : "fmt ", createFormatBody(file), isAiff);
  const bool hasUnknownSize = file.container == Container::rf64 || file.container == Container::streamedWav;
  appendChunk(body, isAiff ? "SSND" : "data", data, isAiff, hasUnknownSize ? 0xffffffff : 0);
  appendChunk(file.bytes,
              isAiff                              ? "FORM"
              : file.container == Container::rf64 ? "RF64"
                                                  : "RIFF",
              body, isAiff);
  return file;
}

ErrorCode readSamples(const Bytes& bytes, std::vector<float>& samples) {
  TestHost host;
  host.setBytes("file", bytes);
  AudioFileReader reader;
  TACTUS_RETURN_ON_ERROR(reader.openFile(host, "file"));
  const AudioFileInfo info = reader.getInfo();
  std::vector<float> channels[2] = {std::vector<float>(info.frameCount), std::vector<float>(info.frameCount)};
  TACTUS_RETURN_ON_ERROR(reader.readFrames(0, info.frameCount, channels[0].data(), channels[1].data()));
  for (int64_t index = 0; index < info.frameCount * info.channelCount; ++index)
    samples.push_back(channels[index % info.channelCount][index / info.channelCount]);
  return ErrorCode::none;
}

TEST_CASE("every container, depth and channel count reads back exactly") {
  std::mt19937 random(1);
  for (int round = 0; round < 500; ++round) {
    const TestFile file = createRandomFile(random);
    std::vector<float> samples;
    REQUIRE(readSamples(file.bytes, samples) == ErrorCode::none);
    REQUIRE((samples == file.samples));
  }
}

TEST_CASE("a file that declares its length and is cut off anywhere is refused") {
  std::mt19937 random(2);
  for (int round = 0; round < 500; ++round) {
    TestFile file = createRandomFile(random);
    if (file.container == Container::streamedWav) continue;
    file.bytes.resize(random() % file.bytes.size());
    std::vector<float> samples;
    REQUIRE(readSamples(file.bytes, samples) != ErrorCode::none);
  }
}

TEST_CASE("a second format chunk does not change how a WAV file is read") {
  const TestFile monoFile{Container::wav, 1, 1, {}};
  const TestFile stereoFile{Container::wav, 2, 2, {}};
  Bytes body{'W', 'A', 'V', 'E'};
  appendChunk(body, "fmt ", createFormatBody(monoFile), false);
  appendChunk(body, "fmt ", createFormatBody(stereoFile), false);
  appendChunk(body, "data", {128, 192, 128, 64}, false);
  Bytes bytes;
  appendChunk(bytes, "RIFF", body, false);
  std::vector<float> samples;
  REQUIRE(readSamples(bytes, samples) == ErrorCode::none);
  CHECK((samples == std::vector<float>{0, 0.5f, 0, -0.5f}));
}

TEST_CASE("a file with a damaged header is refused or gives finite samples") {
  std::mt19937 random(3);
  for (int round = 0; round < 3000; ++round) {
    TestFile file = createRandomFile(random);
    for (int count = 0; count < 3; ++count)
      file.bytes[random() % std::min<size_t>(file.bytes.size(), 80)] = static_cast<uint8_t>(random());
    std::vector<float> samples;
    readSamples(file.bytes, samples);
    REQUIRE(std::all_of(samples.begin(), samples.end(), [](float sample) { return std::isfinite(sample); }));
  }
}

}  // namespace
}  // namespace tactus
