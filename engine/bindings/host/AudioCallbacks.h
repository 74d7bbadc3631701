// The C interface through which a platform's audio streams reach the engine. The process has one audio
// device.
#pragma once

#ifdef __cplusplus
extern "C" {
#endif

// Not on an audio thread. Call it before the output stream starts; a new `sampleRate` replaces the engine.
void tactusStartOutput(float sampleRate);
// Not on an audio thread. Call it after the output stream has stopped.
void tactusStopOutput(void);

// The calls below never lock or allocate.

// Output thread. `stride` is 2 for interleaved channels and 1 for separate ones. Writes silence without an
// engine.
void tactusRenderOutput(float* left, float* right, int stride, int frameCount);
// One thread at a time. A mono input passes the same pointer twice.
void tactusPushInput(const float* left, const float* right, int stride, int frameCount, float sampleRate);

// Any thread.
void tactusSetOutputLatency(double seconds);
// `jitterBufferFrameCount` is about one device buffer for an input that is not read in the output callback,
// or else 0.
void tactusSetInputLatency(double seconds, int jitterBufferFrameCount);
void tactusReportUnderrun(void);

#ifdef __cplusplus
}
#endif
