// The parameter values of one processor, written by the control thread and by automation.
#pragma once

#include <atomic>
#include <memory>
#include <vector>

#include "api/Json.h"
#include "dsp/Processor.h"

namespace tactus {

// A slot is a parameter's index in the processor; a position is its index in the command that set it.
class ParameterSet {
 public:
  explicit ParameterSet(ParameterNames names);

  // Control thread. Returns the name of a parameter that `values` lacks, or null.
  const char* assignValues(const Json& values);
  void setValue(int position, float value);
  // -1 for an unknown name.
  int findSlot(std::string_view name) const;

  // Audio thread. An automated value stands until clearAutomation, or until the control thread moves it.
  void setAutomatedValue(int slot, float value);
  void clearAutomation();
  // Returns true when getValues differs from what it was after the previous call.
  bool collectChanges();
  const float* getValues() const { return values_.data(); }

 private:
  struct Slot {
    std::atomic<float> controlValue{0};
    float seenControlValue = 0;
    float automatedValue = 0;
    bool isAutomated = false;
    bool isAutomationFresh = false;
  };

  ParameterNames names_;
  std::unique_ptr<Slot[]> slots_;
  std::vector<int> slotByPosition_;
  std::vector<float> values_;
  std::atomic<bool> hasControlChanges_{true};
  bool hasAutomationChanges_ = false;
  bool hasCollected_ = false;
};

}  // namespace tactus
