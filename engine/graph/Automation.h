// An automation lane and the parameters that it moves.
#pragma once

#include <memory>
#include <vector>

#include "graph/ParameterSet.h"

namespace tactus {

struct AutomationPoint {
  double tick;
  // 0-1.
  float position;
  // Of the segment that starts here: 1 is linear, 0 holds the position.
  float exponent;
};

struct AutomationCurve {
  // Sorted by tick, and not empty.
  std::vector<AutomationPoint> points;
  // The parameter's value at two or more evenly spaced positions from 0 to 1.
  std::vector<float> valueTable;
  float valueStep = 0;

  // The first and last points hold before and after the curve.
  float getValue(double tick) const;
};

struct AutomationTarget {
  ParameterSet* parameters;
  int slot;
};

struct AutomationLane {
  std::shared_ptr<const AutomationCurve> curve;
  std::vector<AutomationTarget> targets;
};

}  // namespace tactus
