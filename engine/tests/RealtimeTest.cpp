// The audio thread's rules, on a graph with every effect and synth while it is edited, played live and
// recorded.
#include <doctest/doctest.h>

#include <thread>

#include "api/Engine.h"
#include "bindings/posix/ThreadPool.h"
#include "jobs/JobRunner.h"
#include "tests/TestHost.h"

// The sanitizers' allocator calls these hooks for every malloc, new, free and delete.
extern "C" int __sanitizer_install_malloc_and_free_hooks(void (*onAllocation)(const volatile void*, size_t),
                                                         void (*onRelease)(const volatile void*));

namespace tactus {
namespace {

thread_local int heapCallCount = 0;

constexpr int kTestBufferFrames = 441;

class BusySession {
 public:
  BusySession() {
    engine->sendCommand(script_["commands"].getItems()[0].serialize());
    sendEvent(EventType::setMetronome, 0, 1);
    sendEvent(EventType::playSong, 0, 0);
  }

  // One of everything that a user can do, in turn.
  void runControlStep(int step) {
    const std::vector<Json>& commands = script_["commands"].getItems();
    const std::vector<Json>& handles = script_["sourceHandles"].getItems();
    const int handle = handles[step / 2 % handles.size()].getInt();
    if (step % 5 == 0) engine->sendCommand(commands[1 + step / 5 % (commands.size() - 1)].serialize());
    if (step % 97 == 3) engine->sendCommand(R"({"type":"setPreview","previewId":1,"path":"audio/tone.wav"})");
    if (step % 80 == 10)
      engine->sendCommand(R"({"type":"startRecord","path":"take.wav","channelCount":1,"maximumSeconds":9})");
    if (step % 80 == 60) engine->sendCommand(R"({"type":"stopRecord","path":"take.wav"})");
    if (step % 150 == 149) sendEvent(EventType::playSong, 0, 1000);
    sendEvent(EventType::playNote, handle, 60, step % 2 == 0 ? 100 : 0);
    sendEvent(EventType::setExpression, handle, step % 3, 0.5);
    sendEvent(EventType::setNoteRepeat, 0, step % 40 < 20 ? 120 : 0);
    engine->readStatus();
  }

  // Returns the peak.
  float renderBuffer() {
    float samples[2 * kTestBufferFrames] = {0.25f};
    engine->pushInput({samples, samples + 1, 2, kTestBufferFrames - 36, 44100});
    engine->renderAudio({samples, samples + 1, 2}, kTestBufferFrames);
    return *std::max_element(std::begin(samples), std::end(samples));
  }

  TestHost host;
  std::unique_ptr<Engine> engine = std::make_unique<Engine>(48000.0f, host, host);

 private:
  void sendEvent(EventType type, int handle, double first, double second = 0) {
    engine->sendEvent(static_cast<int>(type), handle, first, second);
  }

  Json script_ = host.loadTestGraph();
};

TEST_CASE("the audio callback never allocates or frees") {
  __sanitizer_install_malloc_and_free_hooks([](const volatile void*, size_t) { ++heapCallCount; },
                                            [](const volatile void*) { ++heapCallCount; });
  BusySession session;
  REQUIRE(heapCallCount > 0);
  int callbackHeapCallCount = 0;
  float peak = 0;
  for (int step = 0; step < 400; ++step) {
    session.runControlStep(step);
    session.engine->serviceStreams();
    heapCallCount = 0;
    peak = std::max(peak, session.renderBuffer());
    callbackHeapCallCount += heapCallCount;
  }
  REQUIRE(session.host.countNotifications("commandFailed") + session.host.countNotifications("fileError") ==
          0);
  REQUIRE(peak > 0.1f);
  CHECK(callbackHeapCallCount == 0);
}

TEST_CASE("the control, stream and audio threads run side by side" * doctest::test_suite("threads")) {
  BusySession session;
  std::atomic<int> bufferCount = 0;
  std::atomic<bool> isDone = false;
  std::thread audioThread([&] {
    for (; !isDone; bufferCount.fetch_add(1, std::memory_order_relaxed)) session.renderBuffer();
  });
  std::thread streamThread([&] {
    for (; !isDone; std::this_thread::sleep_for(std::chrono::milliseconds(1)))
      session.engine->serviceStreams();
  });
  for (int step = 0; step < 320; ++step) {
    session.runControlStep(step);
    while (bufferCount.load(std::memory_order_relaxed) < step) std::this_thread::yield();
  }
  isDone = true;
  audioThread.join();
  streamThread.join();
  session.engine.reset();
  CHECK(session.host.countNotifications("recordEnded") == 4);
}

std::vector<Bytes> renderStems(int threadCount) {
  TestHost host;
  const Json request = host.loadTestGraph()["renderRequest"];
  ThreadPool pool(threadCount);
  JobRunner runner(1, request.serialize(), host, host, &pool);
  while (runner.runJobStep()) {
  }
  REQUIRE(host.countNotifications("jobDone") == 1);
  std::vector<Bytes> files;
  for (const Json& output : request["outputs"].getItems())
    files.push_back(host.getBytes(output["path"].getString()));
  return files;
}

TEST_CASE("an export's files are the same on one, two and four threads" * doctest::test_suite("threads")) {
  const std::vector<Bytes> expected = renderStems(1);
  CHECK((renderStems(2) == expected));
  CHECK((renderStems(4) == expected));
}

}  // namespace
}  // namespace tactus
