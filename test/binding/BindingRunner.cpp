// Runs a script against the real TurboModule, with a thread in place of the audio device.
// Usage: binding_test <script> <storage root>
#include <JSCRuntime.h>

#include <chrono>
#include <cmath>
#include <condition_variable>
#include <deque>
#include <fstream>
#include <iostream>
#include <optional>
#include <sstream>
#include <thread>
#include <utility>

#include "bindings/host/AudioCallbacks.h"
#include "bindings/turbo/AudioEngineModule.h"

namespace {

namespace jsi = facebook::jsi;
using facebook::react::CallFunc;

class QueuedCallInvoker : public facebook::react::CallInvoker {
 public:
  void invokeAsync(CallFunc&& call) noexcept override {
    const std::lock_guard lock(mutex_);
    calls_.push_back(std::move(call));
    condition_.notify_one();
  }
  void invokeSync(CallFunc&& /*call*/) override { throw std::logic_error("invokeSync is not supported"); }

  // Waits briefly when the queue is empty.
  void runNextCall(jsi::Runtime& runtime) {
    std::unique_lock lock(mutex_);
    if (!condition_.wait_for(lock, std::chrono::milliseconds(2), [this] { return !calls_.empty(); })) return;
    const CallFunc call = std::move(calls_.front());
    calls_.pop_front();
    lock.unlock();
    call(runtime);
  }

 private:
  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<CallFunc> calls_;
};

// Feeds a constant input and renders the output, in about real time.
class ThreadDevice {
 public:
  ~ThreadDevice() { stopDevice(); }

  void startDevice(float sampleRate) {
    stopDevice();
    tactusStartOutput(sampleRate);
    isRunning_ = true;
    thread_ = std::thread([this, sampleRate] {
      while (isRunning_) runCallback(sampleRate);
    });
  }

  void stopDevice() {
    if (!isRunning_.exchange(false)) return;
    thread_.join();
    tactusStopOutput();
  }

  // The frames between the last two rising zero crossings of the left channel.
  int getPeriodFrames() const { return periodFrames_; }
  float takePeak() { return peak_.exchange(0); }

 private:
  static constexpr int kBufferFrames = 192;
  static constexpr float kInputLevel = 0.25F;

  void runCallback(float sampleRate) {
    float samples[2 * kBufferFrames];
    std::fill(std::begin(samples), std::end(samples), kInputLevel);
    tactusPushInput(samples, samples + 1, 2, kBufferFrames, sampleRate);
    tactusRenderOutput(samples, samples + 1, 2, kBufferFrames);
    for (const float sample : samples) {
      if (std::abs(sample) > peak_) peak_ = std::abs(sample);
    }
    for (int index = 0; index < 2 * kBufferFrames; index += 2) measurePeriod(samples[index]);
    std::this_thread::sleep_for(std::chrono::milliseconds(4));
  }

  void measurePeriod(float sample) {
    ++framesSinceCrossing_;
    if (previousSample_ < 0 && sample >= 0) periodFrames_ = std::exchange(framesSinceCrossing_, 0);
    previousSample_ = sample;
  }

  std::atomic<bool> isRunning_{false};
  std::atomic<float> peak_{0};
  std::atomic<int> periodFrames_{0};
  int framesSinceCrossing_ = 0;
  float previousSample_ = 0;
  std::thread thread_;
};

// `body` takes the call's first argument.
void defineFunction(jsi::Runtime& runtime, const char* name,
                    std::function<jsi::Value(const jsi::Value&)> body) {
  auto hostFunction = [body = std::move(body)](jsi::Runtime&, const jsi::Value&, const jsi::Value* arguments,
                                               size_t count) {
    return count > 0 ? body(arguments[0]) : body(jsi::Value());
  };
  runtime.global().setProperty(runtime, name,
                               jsi::Function::createFromHostFunction(
                                   runtime, jsi::PropNameID::forAscii(runtime, name), 1, hostFunction));
}

void defineDeviceFunctions(jsi::Runtime& runtime, ThreadDevice& device) {
  defineFunction(runtime, "startDevice", [&](const jsi::Value& sampleRate) {
    device.startDevice(static_cast<float>(sampleRate.asNumber()));
    return jsi::Value();
  });
  defineFunction(runtime, "stopDevice", [&](const jsi::Value&) {
    device.stopDevice();
    return jsi::Value();
  });
  defineFunction(runtime, "takeOutputPeak", [&](const jsi::Value&) { return jsi::Value(device.takePeak()); });
  defineFunction(runtime, "getOutputPeriodFrames",
                 [&](const jsi::Value&) { return jsi::Value(device.getPeriodFrames()); });
  defineFunction(runtime, "setOutputLatency", [](const jsi::Value& seconds) {
    tactusSetOutputLatency(seconds.asNumber());
    return jsi::Value();
  });
  defineFunction(runtime, "reportUnderrun", [](const jsi::Value&) {
    tactusReportUnderrun();
    return jsi::Value();
  });
}

}  // namespace

int main(int argumentCount, char** arguments) {
  if (argumentCount != 3) return 2;
  const std::unique_ptr<jsi::Runtime> runtimeOwner = facebook::jsc::makeJSCRuntime();
  jsi::Runtime& runtime = *runtimeOwner;
  const auto invoker = std::make_shared<QueuedCallInvoker>();
  ThreadDevice device;
  std::optional<int> exitCode;

  defineDeviceFunctions(runtime, device);
  defineFunction(runtime, "createModule", [&](const jsi::Value&) {
    return jsi::Object::createFromHostObject(runtime, std::make_shared<tactus::AudioEngineModule>(invoker));
  });
  defineFunction(runtime, "printLine", [&](const jsi::Value& text) {
    std::cout << text.asString(runtime).utf8(runtime) << std::endl;
    return jsi::Value();
  });
  defineFunction(runtime, "exitRunner", [&](const jsi::Value& code) {
    exitCode = static_cast<int>(code.asNumber());
    return jsi::Value();
  });
  runtime.global().setProperty(runtime, "rootDirectory", jsi::String::createFromUtf8(runtime, arguments[2]));

  std::stringstream script;
  script << std::ifstream(arguments[1]).rdbuf();
  runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), arguments[1]);
  while (!exitCode) {
    invoker->runNextCall(runtime);
    runtime.global().getPropertyAsFunction(runtime, "pollConditions").call(runtime);
  }
  device.stopDevice();
  facebook::react::LongLivedObjectCollection::get(runtime).clear();
  return *exitCode;
}
