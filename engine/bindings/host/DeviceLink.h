// The process-wide link between the audio device and the current host, which a JavaScript reload replaces.
#pragma once

#include "api/Engine.h"

namespace tactus {

struct DeviceState {
  float sampleRate = 48000;
  bool isRunning = false;
};

class DeviceListener {
 public:
  virtual ~DeviceListener() = default;
  // Any thread but an audio thread.
  virtual void handleDeviceState(const DeviceState& state) = 0;
};

DeviceState getDeviceState();
// Replaces the listener, and reports the current state to it.
void addDeviceListener(DeviceListener& listener);
// No report is running or follows once this returns.
void removeDeviceListener(DeviceListener& listener);

// Routes the audio callbacks to `engine`.
void attachEngine(Engine& engine);
// No audio callback is inside `engine` once this returns.
void detachEngine(Engine& engine);

}  // namespace tactus
