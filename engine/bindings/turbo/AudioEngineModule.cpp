#include "bindings/turbo/AudioEngineModule.h"

#include <cstring>

#include "bindings/host/NativeHost.h"
#include "files/AtomicFile.h"

namespace tactus {
namespace {

namespace jsi = facebook::jsi;
using facebook::react::AsyncPromise;

template <typename Value>
jsi::Object createTypedArray(jsi::Runtime& runtime, const char* typeName, const std::vector<Value>& values) {
  jsi::Object array = runtime.global()
                          .getPropertyAsFunction(runtime, typeName)
                          .callAsConstructor(runtime, static_cast<double>(values.size()))
                          .asObject(runtime);
  if (values.empty()) return array;
  jsi::ArrayBuffer buffer = array.getPropertyAsObject(runtime, "buffer").getArrayBuffer(runtime);
  std::memcpy(buffer.data(runtime), values.data(), values.size() * sizeof(Value));
  return array;
}

facebook::react::Error createFileError(ErrorCode code, const std::string& path) {
  return {std::string(getErrorName(code)) + ": " + path};
}

}  // namespace

AudioEngineModule::AudioEngineModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : NativeAudioEngineCxxSpec(std::move(jsInvoker)) {}

AudioEngineModule::~AudioEngineModule() = default;

NativeHost& AudioEngineModule::getHost(Runtime& runtime) {
  if (!host_) throw jsi::JSError(runtime, "startHost must be called first");
  return *host_;
}

void AudioEngineModule::startHost(Runtime& /*runtime*/, std::string rootDirectory) {
  host_.reset();
  host_ = std::make_unique<NativeHost>(std::move(rootDirectory), [this] { emitOnNotificationQueued(); });
}

void AudioEngineModule::sendCommand(Runtime& runtime, const std::string& json) {
  getHost(runtime).sendCommand(json);
}

void AudioEngineModule::sendEvent(Runtime& runtime, int type, int handle, double first, double second) {
  getHost(runtime).getEngine().sendEvent(type, handle, first, second);
}

void AudioEngineModule::startJob(Runtime& runtime, int jobId, std::string json) {
  getHost(runtime).getJobs().startJob(jobId, std::move(json));
}

void AudioEngineModule::cancelJob(Runtime& runtime, int jobId) {
  getHost(runtime).getJobs().cancelJob(jobId);
}

jsi::Object AudioEngineModule::readStatus(Runtime& runtime) {
  return createTypedArray(runtime, "Float64Array", getHost(runtime).getEngine().readStatus());
}

jsi::Object AudioEngineModule::takeNotification(Runtime& runtime) {
  const HostNotification notification = getHost(runtime).takeNotification();
  if (notification.json.empty()) throw jsi::JSError(runtime, "no notification is queued");
  jsi::Object result(runtime);
  result.setProperty(runtime, "json", jsi::String::createFromUtf8(runtime, notification.json));
  if (!notification.values.empty())
    result.setProperty(runtime, "values", createTypedArray(runtime, "Float32Array", notification.values));
  return result;
}

AsyncPromise<std::string> AudioEngineModule::readTextFile(Runtime& runtime, std::string path) {
  AsyncPromise<std::string> promise(runtime, jsInvoker_);
  getHost(runtime).addFileTask([promise, path = std::move(path)](FileSystem& files) mutable {
    std::string text;
    const ErrorCode error = tactus::readTextFile(files, path, text);
    if (error != ErrorCode::none) return promise.reject(createFileError(error, path));
    promise.resolve(std::move(text));
  });
  return promise;
}

AsyncPromise<> AudioEngineModule::writeTextFileAtomically(Runtime& runtime, std::string path,
                                                          std::string text) {
  AsyncPromise<> promise(runtime, jsInvoker_);
  getHost(runtime).addFileTask(
      [promise, path = std::move(path), text = std::move(text)](FileSystem& files) mutable {
        const ErrorCode error = tactus::writeTextFileAtomically(files, path, text);
        if (error != ErrorCode::none) return promise.reject(createFileError(error, path));
        promise.resolve();
      });
  return promise;
}

}  // namespace tactus
