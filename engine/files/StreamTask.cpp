#include "files/StreamTask.h"

namespace tactus {

void StreamScheduler::addTask(const std::shared_ptr<StreamTask>& task) {
  auto* entry = new NewTask{task, newTasks_.load()};
  while (!newTasks_.compare_exchange_weak(entry->next, entry)) {
  }
}

void StreamScheduler::adoptNewTasks() {
  for (NewTask* next = newTasks_.exchange(nullptr); next != nullptr;) {
    const std::unique_ptr<NewTask> entry(next);
    tasks_.push_back(entry->task);
    next = entry->next;
  }
}

std::vector<StreamFailure> StreamScheduler::serviceTasks(FileSystem& files, uint32_t blockIndex) {
  adoptNewTasks();
  std::erase_if(tasks_, [](const std::weak_ptr<StreamTask>& task) { return task.expired(); });
  std::vector<StreamFailure> failures;
  for (const std::weak_ptr<StreamTask>& weakTask : tasks_) {
    const std::shared_ptr<StreamTask> task = weakTask.lock();
    if (!task || task->hasFailed()) continue;
    const ErrorCode error = task->serviceFile(files, blockIndex);
    if (error == ErrorCode::none || error == ErrorCode::pending) continue;
    task->hasFailed_.store(true);
    failures.push_back({task->getPath(), error});
  }
  return failures;
}

}  // namespace tactus
