#include "bindings/host/TaskQueue.h"

namespace tactus {

TaskQueue::TaskQueue(int threadCount) {
  for (int index = 0; index < threadCount; ++index) threads_.emplace_back([this] { runTasks(); });
}

TaskQueue::~TaskQueue() {
  {
    const std::lock_guard lock(mutex_);
    isClosing_ = true;
  }
  condition_.notify_all();
  for (std::thread& thread : threads_) thread.join();
}

void TaskQueue::addTask(std::function<void()> task) {
  const std::lock_guard lock(mutex_);
  tasks_.push_back(std::move(task));
  condition_.notify_one();
}

void TaskQueue::runTasks() {
  while (true) {
    std::unique_lock lock(mutex_);
    condition_.wait(lock, [this] { return isClosing_ || !tasks_.empty(); });
    if (tasks_.empty()) return;
    const std::function<void()> task = std::move(tasks_.front());
    tasks_.pop_front();
    lock.unlock();
    task();
  }
}

}  // namespace tactus
