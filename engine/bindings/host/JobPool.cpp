#include "bindings/host/JobPool.h"

namespace tactus {

JobPool::~JobPool() {
  const std::lock_guard lock(mutex_);
  for (auto& [jobId, isCancelled] : isCancelledByJobId_) isCancelled = true;
}

void JobPool::startJob(int jobId, std::string requestJson) {
  const std::lock_guard lock(mutex_);
  isCancelledByJobId_[jobId] = false;
  scheduleStep(jobId, std::make_shared<RunningJob>(jobId, std::move(requestJson), files_, sink_));
}

void JobPool::cancelJob(int jobId) {
  const std::lock_guard lock(mutex_);
  if (isCancelledByJobId_.contains(jobId)) isCancelledByJobId_[jobId] = true;
}

bool JobPool::isJobCancelled(int jobId) {
  const std::lock_guard lock(mutex_);
  return isCancelledByJobId_[jobId];
}

void JobPool::scheduleStep(int jobId, const std::shared_ptr<RunningJob>& job) {
  workers_.addTask([this, jobId, job] {
    if (isJobCancelled(jobId)) {
      job->runner.cancelJob();
    } else if (job->runner.runJobStep()) {
      return scheduleStep(jobId, job);
    }
    const std::lock_guard lock(mutex_);
    isCancelledByJobId_.erase(jobId);
  });
}

}  // namespace tactus
