// The pure C++ TurboModule of src/adapters/specs/NativeAudioEngine.ts.
#pragma once

#include <TactusSpecsJSI.h>

#include <memory>
#include <string>

namespace tactus {

class NativeHost;

class AudioEngineModule : public facebook::react::NativeAudioEngineCxxSpec<AudioEngineModule> {
 public:
  using Runtime = facebook::jsi::Runtime;

  explicit AudioEngineModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);
  ~AudioEngineModule() override;

  void startHost(Runtime& runtime, std::string rootDirectory);
  void sendCommand(Runtime& runtime, const std::string& json);
  void sendEvent(Runtime& runtime, int type, int handle, double first, double second);
  void startJob(Runtime& runtime, int jobId, std::string json);
  void cancelJob(Runtime& runtime, int jobId);
  facebook::jsi::Object readStatus(Runtime& runtime);
  facebook::jsi::Object takeNotification(Runtime& runtime);
  facebook::react::AsyncPromise<std::string> readTextFile(Runtime& runtime, std::string path);
  facebook::react::AsyncPromise<> writeTextFileAtomically(Runtime& runtime, std::string path,
                                                          std::string text);

 private:
  // Throws a JavaScript error before startHost.
  NativeHost& getHost(Runtime& runtime);

  std::unique_ptr<NativeHost> host_;
};

}  // namespace tactus
