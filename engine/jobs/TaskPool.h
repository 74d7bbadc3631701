// Threads that a host lends to a job. The engine starts none itself.
#pragma once

namespace tactus {

class TaskPool {
 public:
  using Task = void (*)(void* context, int taskIndex);

  virtual ~TaskPool() = default;
  virtual int getThreadCount() const = 0;
  // Runs tasks 0 to taskCount - 1 side by side and returns when all have ended. `taskCount` is at most
  // getThreadCount().
  virtual void runTasks(int taskCount, Task task, void* context) = 0;
};

}  // namespace tactus
