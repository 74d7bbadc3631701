// Worker threads that take tasks in the order they were added.
#pragma once

#include <condition_variable>
#include <deque>
#include <functional>
#include <mutex>
#include <thread>
#include <vector>

namespace tactus {

class TaskQueue {
 public:
  explicit TaskQueue(int threadCount);
  // Runs every remaining task first.
  ~TaskQueue();

  // Any thread, a worker included.
  void addTask(std::function<void()> task);

 private:
  void runTasks();

  std::mutex mutex_;
  std::condition_variable condition_;
  std::deque<std::function<void()>> tasks_;
  bool isClosing_ = false;
  std::vector<std::thread> threads_;
};

}  // namespace tactus
