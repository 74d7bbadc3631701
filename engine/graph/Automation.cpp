#include "graph/Automation.h"

#include <algorithm>
#include <cmath>

namespace tactus {

float AutomationCurve::getValue(double tick) const {
  const auto next = std::partition_point(points.begin(), points.end(),
                                         [tick](const AutomationPoint& point) { return point.tick <= tick; });
  const AutomationPoint& previous = next == points.begin() ? *next : *(next - 1);
  float position = previous.position;
  if (next != points.begin() && next != points.end() && previous.exponent > 0) {
    const auto ratio = static_cast<float>((tick - previous.tick) / (next->tick - previous.tick));
    position +=
        (next->position - position) * (previous.exponent == 1 ? ratio : std::pow(ratio, previous.exponent));
  }
  const float tableIndex = std::clamp(position, 0.0f, 1.0f) * static_cast<float>(valueTable.size() - 1);
  const size_t lowerIndex = std::min(static_cast<size_t>(tableIndex), valueTable.size() - 2);
  const float value = std::lerp(valueTable[lowerIndex], valueTable[lowerIndex + 1],
                                tableIndex - static_cast<float>(lowerIndex));
  return valueStep > 0 ? std::round(value / valueStep) * valueStep : value;
}

}  // namespace tactus
