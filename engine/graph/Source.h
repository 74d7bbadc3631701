// An instrument with its parameters and the player that feeds it notes.
#pragma once

#include "files/SampleBuffer.h"
#include "graph/ParameterSet.h"
#include "instruments/Instrument.h"
#include "transport/NotePlayer.h"

namespace tactus {

class Source {
 public:
  // `instrument` has been prepared. `sample` is what a pad plays, and null for a synth.
  Source(std::unique_ptr<Instrument> instrument, std::shared_ptr<const SampleBuffer> sample);

  ParameterSet& getParameters() { return parameters_; }
  bool isLoading() const { return sample_ && !sample_->isLoaded() && !sample_->hasFailed(); }

  // The rest runs on the audio thread.
  NotePlayer& getPlayer() { return player_; }
  void setExpression(const Expression& expression);
  // Takes the notes of the next block from the player and returns them.
  std::span<const NoteChange> resolveNotes(const NoteContext& context);
  // Cuts off the voices that started before `frameOffset` of the next block.
  void chokeVoices(int frameOffset) { chokeFrameOffset_ = std::max(chokeFrameOffset_, frameOffset); }
  // Returns false, with `output` untouched, when no voice sounds.
  bool renderBlock(AudioBlock& output, const ProcessContext& context, const BlockWindow& window);
  void resetState();
  int getActiveVoiceCount() const { return instrument_->getActiveVoiceCount(); }

 private:
  void applyNoteChanges(const BlockWindow& window);

  std::unique_ptr<Instrument> instrument_;
  std::shared_ptr<const SampleBuffer> sample_;
  ParameterSet parameters_;
  NotePlayer player_;
  Expression expression_;
  std::span<const NoteChange> noteChanges_;
  int chokeFrameOffset_ = -1;
  bool needsReset_ = true;
};

}  // namespace tactus
