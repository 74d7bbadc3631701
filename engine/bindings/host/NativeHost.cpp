#include "bindings/host/NativeHost.h"

namespace tactus {
namespace {

constexpr const char* kEngineResetJson = R"({"type":"engineReset"})";

}  // namespace

NativeHost::NativeHost(std::string rootDirectory, std::function<void()> onNotificationQueued)
    : files_(std::move(rootDirectory)),
      onNotificationQueued_(std::move(onNotificationQueued)),
      targetSampleRate_(getDeviceState().sampleRate) {
  replaceEngine();
  addDeviceListener(*this);
}

NativeHost::~NativeHost() {
  removeDeviceListener(*this);
  detachEngine(*engine_);
  const std::lock_guard lock(engineMutex_);
  engine_.reset();
}

void NativeHost::sendCommand(std::string_view json) {
  engine_->sendCommand(json);
  streamThread_.requestService();
}

void NativeHost::addFileTask(std::function<void(FileSystem&)> task) {
  fileTasks_.addTask([this, task = std::move(task)] { task(files_); });
}

HostNotification NativeHost::takeNotification() {
  std::unique_lock lock(notificationMutex_);
  if (notifications_.empty()) return {};
  HostNotification notification = std::move(notifications_.front());
  notifications_.pop_front();
  lock.unlock();
  if (notification.json == kEngineResetJson) replaceEngine();
  return notification;
}

void NativeHost::postNotification(const std::string& json, const std::vector<float>& values) {
  {
    const std::lock_guard lock(notificationMutex_);
    notifications_.push_back({json, values});
  }
  onNotificationQueued_();
}

void NativeHost::handleDeviceState(const DeviceState& state) {
  streamThread_.setDeviceRunning(state.isRunning);
  if (targetSampleRate_.exchange(state.sampleRate) != state.sampleRate)
    postNotification(kEngineResetJson, {});
}

void NativeHost::replaceEngine() {
  if (engine_) detachEngine(*engine_);
  NotificationSink& sink = *this;
  const std::lock_guard lock(engineMutex_);
  engine_ = std::make_unique<Engine>(targetSampleRate_.load(), files_, sink);
  attachEngine(*engine_);
}

void NativeHost::serviceStreams() {
  const std::lock_guard lock(engineMutex_);
  if (engine_) engine_->serviceStreams();
}

}  // namespace tactus
