// The notes of a scope as the engine resolves them, without rendering audio.
// `values` holds, for each start or end: source handle, whole ticks, fractional ticks, pitch, velocity, note
// id.
#include "jobs/Job.h"
#include "jobs/OfflineEngine.h"

namespace tactus {
namespace {

class ListEventsJob : public Job {
 public:
  ErrorCode startJob(const Json& request, FileSystem& /*files*/) override {
    TACTUS_RETURN_ON_ERROR(engine_.loadGraph(request["graph"]));
    TACTUS_RETURN_ON_ERROR(engine_.requestScope(request["scope"]));
    engine_.renderer.getPerformance().startRequestedPlayback(engine_.getGraph());
    return ErrorCode::none;
  }

  ErrorCode runStep() override {
    Performance& performance = engine_.renderer.getPerformance();
    const PlayRequest& scope = engine_.playRequest;
    for (int block = 0; block < kBlocksPerStep; ++block) {
      performance.advanceBlock(engine_.getGraph());
      for (PlayedNote note{}; performance.getPlayedNotes().popItem(note);) appendNote(note);
      if (performance.getTransport().getWindow().startTick > scope.endTick + kMaximumLateTicks &&
          soundingNoteCount_ == 0)
        return ErrorCode::none;
    }
    progress = std::min(1.0, (performance.getTransport().getWindow().endTick - scope.startTick) /
                                 (scope.endTick - scope.startTick));
    return ErrorCode::pending;
  }

 private:
  static constexpr int kBlocksPerStep = 1024;
  // Ticks do not depend on the rate, and a low one needs fewer blocks.
  static constexpr float kSampleRate = 16000;

  // A float holds a long song's ticks exactly only without their fraction.
  void appendNote(const PlayedNote& note) {
    const double tick = std::max(0.0, note.change.tick - engine_.playRequest.startTick);
    soundingNoteCount_ += note.change.velocity > 0 ? 1 : -1;
    values.insert(values.end(),
                  {static_cast<float>(note.sourceHandle), static_cast<float>(std::floor(tick)),
                   static_cast<float>(tick - std::floor(tick)), static_cast<float>(note.change.pitch),
                   static_cast<float>(note.change.velocity), static_cast<float>(note.change.noteId)});
  }

  OfflineEngine engine_{kSampleRate};
  int soundingNoteCount_ = 0;
};

}  // namespace

std::unique_ptr<Job> createListEventsJob() { return std::make_unique<ListEventsJob>(); }

}  // namespace tactus
