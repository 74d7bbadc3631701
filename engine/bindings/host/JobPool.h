// Runs jobs on worker threads. Jobs take turns step by step, so a long export delays no short job.
#pragma once

#include <map>

#include "bindings/host/TaskQueue.h"
#include "jobs/JobRunner.h"

namespace tactus {

class JobPool {
 public:
  JobPool(FileSystem& files, NotificationSink& sink) : files_(files), sink_(sink) {}
  // Cancels every job and waits for them.
  ~JobPool();

  void startJob(int jobId, std::string requestJson);
  // Ignores a job that has ended.
  void cancelJob(int jobId);

 private:
  // Fewer than a phone has cores, which leaves room for the audio, JavaScript and UI threads.
  static constexpr int kThreadCount = 3;

  void scheduleStep(int jobId, const std::shared_ptr<JobRunner>& runner);
  bool isJobCancelled(int jobId);

  FileSystem& files_;
  NotificationSink& sink_;
  std::mutex mutex_;
  // Has an entry for each job that has not ended.
  std::map<int, bool> isCancelledByJobId_;
  // Last, so that its threads end before the other members do.
  TaskQueue workers_{kThreadCount};
};

}  // namespace tactus
