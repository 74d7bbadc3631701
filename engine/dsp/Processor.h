// What effects and instruments have in common: a life cycle and named parameters.
#pragma once

#include <cstdint>

namespace tactus {

constexpr int kTicksPerQuarter = 960;

// The transport at the first frame of a block.
struct ProcessContext {
  double tempoBpm = 120;
  // Song or pattern position while playing; runs freely at the tempo while stopped.
  double positionTick = 0;
  bool isPlaying = false;
};

struct ParameterNames {
  const char* const* names;
  int count;
};

template <int Count>
constexpr ParameterNames listParameterNames(const char* const (&names)[Count]) {
  return {names, Count};
}

class Processor {
 public:
  virtual ~Processor() = default;

  // The ids of the TypeScript parameter definitions, in the order that setParameters receives them.
  virtual ParameterNames getParameterNames() const = 0;

  // Control thread, once, before any other call. The only method that may allocate.
  // `seed` is the only source of randomness, so that two renders are identical.
  virtual void prepareBuffers(float sampleRate, uint32_t seed) = 0;

  // Silences the processor. The next setParameters call takes effect at once, without smoothing.
  virtual void resetState() = 0;

  // Audio thread, before the first block and before each block in which a value changed; automation changes
  // values on every block. Values are in the units and ranges of their definitions. A choice is its index.
  virtual void setParameters(const float* values) = 0;
};

}  // namespace tactus
