#include "bindings/host/StreamThread.h"

#include <chrono>

namespace tactus {
namespace {

constexpr std::chrono::milliseconds kServiceInterval{5};
// About a second.
constexpr int kRequestedPassCount = 200;

}  // namespace

StreamThread::StreamThread(std::function<void()> serviceStreams)
    : serviceStreams_(std::move(serviceStreams)), thread_([this] { runLoop(); }) {}

StreamThread::~StreamThread() {
  {
    const std::lock_guard lock(mutex_);
    isClosing_ = true;
  }
  condition_.notify_one();
  thread_.join();
}

void StreamThread::setDeviceRunning(bool isRunning) {
  {
    const std::lock_guard lock(mutex_);
    isDeviceRunning_ = isRunning;
  }
  requestService();
}

void StreamThread::requestService() {
  const std::lock_guard lock(mutex_);
  remainingPassCount_ = kRequestedPassCount;
  condition_.notify_one();
}

void StreamThread::runLoop() {
  while (true) {
    {
      std::unique_lock lock(mutex_);
      condition_.wait(lock, [this] { return isClosing_ || isDeviceRunning_ || remainingPassCount_ > 0; });
      if (isClosing_) return;
      if (remainingPassCount_ > 0) --remainingPassCount_;
    }
    serviceStreams_();
    std::this_thread::sleep_for(kServiceInterval);
  }
}

}  // namespace tactus
