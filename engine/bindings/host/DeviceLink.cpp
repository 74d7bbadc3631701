#include "bindings/host/DeviceLink.h"

#include <mutex>
#include <thread>

#include "bindings/host/AudioCallbacks.h"

namespace tactus {
namespace {

std::mutex stateMutex;
DeviceState deviceState;
DeviceListener* deviceListener = nullptr;

// What the audio threads read. The latencies outlive an engine, so each callback copies them to the current
// one.
std::atomic<Engine*> attachedEngine{nullptr};
std::atomic<int> activeCallbackCount{0};
std::atomic<float> outputSampleRate{0};
std::atomic<double> outputLatencySeconds{0};
std::atomic<double> inputLatencySeconds{0};
std::atomic<int> inputJitterBufferFrameCount{0};

// Keeps detachEngine waiting for as long as a callback uses the engine.
class EngineLease {
 public:
  EngineLease() {
    activeCallbackCount.fetch_add(1);
    engine_ = attachedEngine.load();
  }
  EngineLease(const EngineLease&) = delete;
  EngineLease& operator=(const EngineLease&) = delete;
  ~EngineLease() { activeCallbackCount.fetch_sub(1); }

  // Null also while an engine of another rate awaits its replacement, because it would sound out of tune.
  Engine* getEngine() const {
    return engine_ != nullptr && engine_->getSampleRate() == outputSampleRate.load() ? engine_ : nullptr;
  }

 private:
  Engine* engine_;
};

void setDeviceState(const DeviceState& state) {
  const std::lock_guard lock(stateMutex);
  deviceState = state;
  outputSampleRate.store(state.sampleRate);
  if (deviceListener != nullptr) deviceListener->handleDeviceState(state);
}

}  // namespace

DeviceState getDeviceState() {
  const std::lock_guard lock(stateMutex);
  return deviceState;
}

void addDeviceListener(DeviceListener& listener) {
  const std::lock_guard lock(stateMutex);
  deviceListener = &listener;
  listener.handleDeviceState(deviceState);
}

void removeDeviceListener(DeviceListener& listener) {
  const std::lock_guard lock(stateMutex);
  if (deviceListener == &listener) deviceListener = nullptr;
}

void attachEngine(Engine& engine) { attachedEngine.store(&engine); }

void detachEngine(Engine& engine) {
  Engine* expected = &engine;
  attachedEngine.compare_exchange_strong(expected, nullptr);
  while (activeCallbackCount.load() != 0) std::this_thread::yield();
}

}  // namespace tactus

void tactusStartOutput(float sampleRate) { tactus::setDeviceState({sampleRate, true}); }

void tactusStopOutput() { tactus::setDeviceState({tactus::getDeviceState().sampleRate, false}); }

void tactusRenderOutput(float* left, float* right, int stride, int frameCount) {
  const tactus::EngineLease lease;
  tactus::Engine* engine = lease.getEngine();
  if (engine == nullptr) {
    for (ptrdiff_t frame = 0; frame < frameCount; ++frame) left[frame * stride] = right[frame * stride] = 0;
    return;
  }
  engine->setOutputLatency(tactus::outputLatencySeconds.load());
  engine->setInputLatency(tactus::inputLatencySeconds.load());
  engine->setInputJitterBuffer(tactus::inputJitterBufferFrameCount.load());
  engine->renderAudio({left, right, stride}, frameCount);
}

void tactusPushInput(const float* left, const float* right, int stride, int frameCount, float sampleRate) {
  const tactus::EngineLease lease;
  if (tactus::Engine* engine = lease.getEngine())
    engine->pushInput({left, right, stride, frameCount, sampleRate});
}

void tactusSetOutputLatency(double seconds) { tactus::outputLatencySeconds.store(seconds); }

void tactusSetInputLatency(double seconds, int jitterBufferFrameCount) {
  tactus::inputLatencySeconds.store(seconds);
  tactus::inputJitterBufferFrameCount.store(jitterBufferFrameCount);
}

void tactusReportUnderrun() {
  const tactus::EngineLease lease;
  if (tactus::Engine* engine = lease.getEngine()) engine->reportUnderrun();
}
