#include "graph/ParameterSet.h"

#include <cmath>

namespace tactus {

ParameterSet::ParameterSet(ParameterNames names)
    : names_(names), slots_(std::make_unique<Slot[]>(names.count)), values_(names.count) {}

int ParameterSet::findSlot(std::string_view name) const {
  for (int slot = 0; slot < names_.count; ++slot) {
    if (name == names_.names[slot]) return slot;
  }
  return -1;
}

const char* ParameterSet::assignValues(const Json& values) {
  for (int slot = 0; slot < names_.count; ++slot) {
    if (values[names_.names[slot]].isNull()) return names_.names[slot];
  }
  slotByPosition_.clear();
  for (const std::string& name : values.getKeys()) {
    slotByPosition_.push_back(findSlot(name));
    const size_t position = slotByPosition_.size() - 1;
    setValue(static_cast<int>(position), values.getItems()[position].getFloat());
  }
  return nullptr;
}

void ParameterSet::setValue(int position, float value) {
  if (position < 0 || position >= static_cast<int>(slotByPosition_.size())) return;
  if (slotByPosition_[position] < 0 || !std::isfinite(value)) return;
  slots_[slotByPosition_[position]].controlValue.store(value, std::memory_order_relaxed);
  hasControlChanges_.store(true, std::memory_order_release);
}

void ParameterSet::setAutomatedValue(int slot, float value) {
  Slot& state = slots_[slot];
  if (state.isAutomated && state.automatedValue == value) return;
  state.automatedValue = value;
  state.isAutomated = state.isAutomationFresh = hasAutomationChanges_ = true;
}

void ParameterSet::clearAutomation() {
  for (int slot = 0; slot < names_.count; ++slot) slots_[slot].isAutomated = false;
  hasAutomationChanges_ = true;
}

bool ParameterSet::collectChanges() {
  if (!hasAutomationChanges_ && !hasControlChanges_.load(std::memory_order_relaxed)) return false;
  hasControlChanges_.exchange(false, std::memory_order_acquire);
  hasAutomationChanges_ = false;
  bool hasChanged = !hasCollected_;
  hasCollected_ = true;
  for (int slot = 0; slot < names_.count; ++slot) {
    Slot& state = slots_[slot];
    const float controlValue = state.controlValue.load(std::memory_order_relaxed);
    if (controlValue != state.seenControlValue && !state.isAutomationFresh) state.isAutomated = false;
    state.seenControlValue = controlValue;
    state.isAutomationFresh = false;
    const float value = state.isAutomated ? state.automatedValue : controlValue;
    hasChanged |= value != values_[slot];
    values_[slot] = value;
  }
  return hasChanged;
}

}  // namespace tactus
