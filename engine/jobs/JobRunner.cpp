#include "jobs/JobRunner.h"

namespace tactus {
namespace {

constexpr double kProgressReportStep = 0.01;

}  // namespace

Json JobRunner::createJobNotification(const char* type) const {
  return createNotification(type).addMember("jobId", static_cast<double>(jobId_));
}

ErrorCode JobRunner::startJob() {
  const Json request = Json::parse(std::string(std::move(requestJson_)));
  type_ = request["type"].getString();
  job_ = createJob(type_);
  if (!job_) return ErrorCode::invalidRequest;
  job_->taskPool = taskPool_;
  TACTUS_RETURN_ON_ERROR(job_->startJob(request, files_));
  return ErrorCode::pending;
}

bool JobRunner::runJobStep() {
  const ErrorCode error = job_ ? job_->runStep() : startJob();
  if (error != ErrorCode::pending) {
    finishJob(error);
    return false;
  }
  if (job_->progress >= reportedProgress_ + kProgressReportStep) {
    reportedProgress_ = job_->progress;
    sink_.postNotification(
        createJobNotification("jobProgress").addMember("ratio", reportedProgress_).serialize(), {});
  }
  return true;
}

// The job is destroyed first, so that its files are closed, or removed, when TypeScript hears of it.
void JobRunner::finishJob(ErrorCode error) {
  if (error != ErrorCode::none) {
    job_.reset();
    const std::string message = "job '" + type_ + "' failed with " + getErrorName(error);
    sink_.postNotification(createJobNotification("jobFailed")
                               .addMember("code", getErrorName(error))
                               .addMember("message", message)
                               .serialize(),
                           {});
    return;
  }
  const std::string json =
      createJobNotification("jobDone").addMember("result", std::move(job_->result)).serialize();
  const std::vector<float> values = std::move(job_->values);
  job_.reset();
  sink_.postNotification(json, values);
}

}  // namespace tactus
