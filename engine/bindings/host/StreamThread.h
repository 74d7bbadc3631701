// The thread that calls Engine::serviceStreams. It sleeps while the device is stopped and no command has
// come.
#pragma once

#include <condition_variable>
#include <functional>
#include <mutex>
#include <thread>

namespace tactus {

class StreamThread {
 public:
  explicit StreamThread(std::function<void()> serviceStreams);
  ~StreamThread();

  // Both from any thread but an audio thread.
  void setDeviceRunning(bool isRunning);
  // Keeps servicing for a while, so that a command such as stopRecord completes without a device.
  void requestService();

 private:
  void runLoop();

  std::function<void()> serviceStreams_;
  std::mutex mutex_;
  std::condition_variable condition_;
  bool isDeviceRunning_ = false;
  bool isClosing_ = false;
  int remainingPassCount_ = 0;
  std::thread thread_;
};

}  // namespace tactus
