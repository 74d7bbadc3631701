// The engine with its threads and files, as both phones run it. Public calls belong to the JavaScript thread.
#pragma once

#include "bindings/host/DeviceLink.h"
#include "bindings/host/JobPool.h"
#include "bindings/host/StreamThread.h"
#include "bindings/posix/PosixFileSystem.h"

namespace tactus {

struct HostNotification {
  std::string json;
  std::vector<float> values;
};

class NativeHost : private NotificationSink, private DeviceListener {
 public:
  // `onNotificationQueued` runs on any thread but an audio thread, once for each notification.
  NativeHost(std::string rootDirectory, std::function<void()> onNotificationQueued);
  // Completes queued writes and any recording, and cancels the jobs.
  ~NativeHost() override;

  void sendCommand(std::string_view json);
  Engine& getEngine() { return *engine_; }
  JobPool& getJobs() { return jobs_; }
  // Runs `task` on the one thread for text files, so tasks finish in the order of the calls.
  void addFileTask(std::function<void(FileSystem&)> task);

  // The oldest notification; its `json` is empty when there is none. Taking `engineReset` replaces the
  // engine, so that no command meant for the old engine can reach the new one.
  HostNotification takeNotification();

 private:
  void postNotification(const std::string& json, const std::vector<float>& values) override;
  void handleDeviceState(const DeviceState& state) override;
  void replaceEngine();
  void serviceStreams();

  PosixFileSystem files_;
  std::function<void()> onNotificationQueued_;
  std::mutex notificationMutex_;
  std::deque<HostNotification> notifications_;
  // The rate of the engine once every queued reset has been taken.
  std::atomic<float> targetSampleRate_;
  // Held by the stream thread while it is inside the engine.
  std::mutex engineMutex_;
  std::unique_ptr<Engine> engine_;
  // The threads come last, so that they end before what they use.
  StreamThread streamThread_{[this] { serviceStreams(); }};
  JobPool jobs_{files_, *this};
  TaskQueue fileTasks_{1};
};

}  // namespace tactus
