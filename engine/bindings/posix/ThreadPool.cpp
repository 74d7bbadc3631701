#include "bindings/posix/ThreadPool.h"

namespace tactus {

ThreadPool::~ThreadPool() {
  {
    const std::lock_guard lock(mutex_);
    isClosing_ = true;
  }
  roundStarted_.notify_all();
  for (std::thread& worker : workers_) worker.join();
}

void ThreadPool::runTasks(int taskCount, Task task, void* context) {
  std::unique_lock lock(mutex_);
  for (int index = static_cast<int>(workers_.size()) + 1; index < taskCount; ++index)
    workers_.emplace_back(&ThreadPool::runWorker, this, index, round_);
  task_ = task;
  context_ = context;
  taskCount_ = taskCount;
  runningCount_ = taskCount - 1;
  ++round_;
  lock.unlock();
  roundStarted_.notify_all();
  task(context, 0);
  lock.lock();
  roundFinished_.wait(lock, [this] { return runningCount_ == 0; });
}

void ThreadPool::runWorker(int taskIndex, int finishedRound) {
  std::unique_lock lock(mutex_);
  while (true) {
    roundStarted_.wait(lock, [&] { return isClosing_ || round_ != finishedRound; });
    if (isClosing_) return;
    finishedRound = round_;
    if (taskIndex >= taskCount_) continue;
    lock.unlock();
    task_(context_, taskIndex);
    lock.lock();
    if (--runningCount_ == 0) roundFinished_.notify_one();
  }
}

}  // namespace tactus
