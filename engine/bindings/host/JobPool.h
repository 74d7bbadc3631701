// Runs jobs on worker threads. Jobs take turns step by step, so a long export delays no short job.
#pragma once

#include <algorithm>
#include <map>

#include "bindings/host/TaskQueue.h"
#include "bindings/posix/ThreadPool.h"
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

  struct RunningJob {
    RunningJob(int jobId, std::string requestJson, FileSystem& files, NotificationSink& sink)
        : runner(jobId, std::move(requestJson), files, sink, &helpers) {}

    // For a step that the job splits across cores.
    ThreadPool helpers{std::clamp(static_cast<int>(std::thread::hardware_concurrency()), 1, kThreadCount)};
    JobRunner runner;
  };

  void scheduleStep(int jobId, const std::shared_ptr<RunningJob>& job);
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
