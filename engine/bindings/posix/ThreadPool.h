// The TaskPool of the phones and of the host build. One pool serves one job.
#pragma once

#include <condition_variable>
#include <mutex>
#include <thread>
#include <vector>

#include "jobs/TaskPool.h"

namespace tactus {

// The caller runs task 0. Workers start when they are first needed.
class ThreadPool : public TaskPool {
 public:
  explicit ThreadPool(int threadCount) : threadCount_(threadCount) {}
  ThreadPool(const ThreadPool&) = delete;
  ThreadPool& operator=(const ThreadPool&) = delete;
  ~ThreadPool() override;

  int getThreadCount() const override { return threadCount_; }
  void runTasks(int taskCount, Task task, void* context) override;

 private:
  void runWorker(int taskIndex, int finishedRound);

  int threadCount_;
  std::vector<std::thread> workers_;
  std::mutex mutex_;
  std::condition_variable roundStarted_;
  std::condition_variable roundFinished_;
  int round_ = 0;
  int taskCount_ = 0;
  int runningCount_ = 0;
  bool isClosing_ = false;
  Task task_ = nullptr;
  void* context_ = nullptr;
};

}  // namespace tactus
