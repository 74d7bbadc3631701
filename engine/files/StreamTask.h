// Disk work that the stream thread does for the audio thread.
#pragma once

#include <atomic>
#include <vector>

#include "files/FileSystem.h"

namespace tactus {

class StreamTask {
 public:
  explicit StreamTask(std::string path) : path_(std::move(path)) {}
  virtual ~StreamTask() = default;

  const std::string& getPath() const { return path_; }
  // Any thread. A failed task is not serviced again until clearFailure.
  bool hasFailed() const { return hasFailed_.load(); }
  void clearFailure() { hasFailed_.store(false); }

 protected:
  // Stream thread. `blockIndex` is the block that the audio thread is on.
  virtual ErrorCode serviceFile(FileSystem& files, uint32_t blockIndex) = 0;

 private:
  friend class StreamScheduler;

  std::string path_;
  std::atomic<bool> hasFailed_{false};
};

struct StreamFailure {
  std::string path;
  ErrorCode code;
};

// Services each task for as long as someone else keeps it alive.
class StreamScheduler {
 public:
  ~StreamScheduler() { adoptNewTasks(); }

  // Control thread.
  void addTask(const std::shared_ptr<StreamTask>& task);
  // Stream thread. Returns the tasks that failed in this call.
  std::vector<StreamFailure> serviceTasks(FileSystem& files, uint32_t blockIndex);

 private:
  struct NewTask {
    std::weak_ptr<StreamTask> task;
    NewTask* next;
  };

  void adoptNewTasks();

  std::atomic<NewTask*> newTasks_{nullptr};
  std::vector<std::weak_ptr<StreamTask>> tasks_;
};

}  // namespace tactus
