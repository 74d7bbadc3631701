// Runs one job for a host and reports on it.
#pragma once

#include "api/NotificationSink.h"
#include "jobs/Job.h"

namespace tactus {

// One thread at a time. Different runners may run on different threads.
class JobRunner {
 public:
  JobRunner(int jobId, std::string requestJson, FileSystem& files, NotificationSink& sink,
            TaskPool* taskPool = nullptr)
      : jobId_(jobId),
        requestJson_(std::move(requestJson)),
        files_(files),
        sink_(sink),
        taskPool_(taskPool) {}

  // Returns false once the job has posted `jobDone` or `jobFailed`.
  bool runJobStep();
  // Posts `jobFailed`. No step may follow.
  void cancelJob() { finishJob(ErrorCode::cancelled); }

 private:
  ErrorCode startJob();
  void finishJob(ErrorCode error);
  Json createJobNotification(const char* type) const;

  int jobId_;
  std::string requestJson_;
  std::string type_;
  FileSystem& files_;
  NotificationSink& sink_;
  TaskPool* taskPool_;
  std::unique_ptr<Job> job_;
  double reportedProgress_ = 0;
};

}  // namespace tactus
