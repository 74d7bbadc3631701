// The interface of every effect, on any node of the graph.
#pragma once

#include <memory>
#include <string_view>

#include "dsp/AudioBlock.h"
#include "dsp/Processor.h"

namespace tactus {

struct EffectContext : ProcessContext {
  // The pre-fader signal of the sidechain strip, or null to detect from the effect's own input.
  const AudioBlock* sidechain = nullptr;
};

class Effect : public Processor {
 public:
  // Audio thread. In place; a mono block stays mono unless the effect calls convertToStereo.
  virtual void processBlock(AudioBlock& block, const EffectContext& context) = 0;

  // Constant after prepareBuffers. The graph compensates for it, also while the effect is bypassed.
  virtual int getLatencyFrames() const { return 0; }

  // How long input and output must both stay silent before the effect has nothing left to play and its
  // detectors have settled, such as a delay time. The graph stops calling processBlock after that.
  virtual int getMemoryFrames() const { return 0; }

  // Audio thread. One figure for the effect's editor, such as gain reduction in dB.
  virtual float getReadout() const { return 0; }
};

// Returns null for an unknown `type`.
std::unique_ptr<Effect> createEffect(std::string_view type);

}  // namespace tactus
