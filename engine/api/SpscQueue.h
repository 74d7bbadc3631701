// A fixed-size queue from one thread to one other thread, without locks or allocation.
#pragma once

#include <atomic>
#include <cstdint>

namespace tactus {

template <typename Item, uint32_t Capacity>
class SpscQueue {
  static_assert((Capacity & (Capacity - 1)) == 0, "Capacity must be a power of two");

 public:
  // Producer. Returns false when the queue is full.
  bool pushItem(const Item& item) {
    if (getItemCount() == Capacity) return false;
    const uint32_t index = writeIndex_.load(std::memory_order_relaxed);
    items_[index % Capacity] = item;
    writeIndex_.store(index + 1, std::memory_order_release);
    return true;
  }

  // Consumer. Returns false when the queue is empty.
  bool popItem(Item& item) {
    if (getItemCount() == 0) return false;
    const uint32_t index = readIndex_.load(std::memory_order_relaxed);
    item = items_[index % Capacity];
    readIndex_.store(index + 1, std::memory_order_release);
    return true;
  }

  uint32_t getItemCount() const {
    return writeIndex_.load(std::memory_order_acquire) - readIndex_.load(std::memory_order_acquire);
  }

  bool isFull() const { return getItemCount() == Capacity; }

 private:
  Item items_[Capacity] = {};
  std::atomic<uint32_t> writeIndex_{0};
  std::atomic<uint32_t> readIndex_{0};
};

}  // namespace tactus
