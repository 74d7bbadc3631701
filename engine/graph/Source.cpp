#include "graph/Source.h"

namespace tactus {

Source::Source(std::unique_ptr<Instrument> instrument, std::shared_ptr<const SampleBuffer> sample)
    : instrument_(std::move(instrument)),
      sample_(std::move(sample)),
      parameters_(instrument_->getParameterNames()),
      player_(sample_ != nullptr) {}

void Source::setExpression(const Expression& expression) {
  expression_ = expression;
  instrument_->setExpression(expression);
}

std::span<const NoteChange> Source::resolveNotes(const NoteContext& context) {
  return noteChanges_ = player_.isIdle() ? std::span<const NoteChange>() : player_.resolveWindow(context);
}

void Source::resetState() {
  instrument_->resetState();
  needsReset_ = true;
}

bool Source::renderBlock(AudioBlock& output, const ProcessContext& context, const BlockWindow& window) {
  const bool isSilent = needsReset_ || instrument_->getActiveVoiceCount() == 0;
  if (isSilent && noteChanges_.empty()) {
    chokeFrameOffset_ = -1;
    return false;
  }
  if (parameters_.collectChanges() || needsReset_) {
    // After silence, the first note starts on the new values instead of gliding to them.
    if (isSilent) instrument_->resetState();
    instrument_->setParameters(parameters_.getValues());
    if (isSilent) instrument_->setExpression(expression_);
    needsReset_ = false;
  }
  applyNoteChanges(window);
  output = {};
  instrument_->renderBlock(output, context);
  return true;
}

void Source::applyNoteChanges(const BlockWindow& window) {
  const auto chokeUpTo = [this](int frameOffset) {
    if (chokeFrameOffset_ < 0 || chokeFrameOffset_ > frameOffset) return;
    instrument_->fadeOutVoices(chokeFrameOffset_);
    chokeFrameOffset_ = -1;
  };
  for (const NoteChange& change : noteChanges_) {
    const int frameOffset = window.getFrameOffset(change.tick);
    chokeUpTo(frameOffset);
    if (change.velocity == 0) {
      instrument_->releaseNote(change.noteId, frameOffset);
    } else {
      instrument_->startNote({change.noteId, static_cast<float>(change.pitch),
                              static_cast<float>(change.velocity) / 127, frameOffset});
    }
  }
  chokeUpTo(kBlockFrames);
  noteChanges_ = {};
}

}  // namespace tactus
