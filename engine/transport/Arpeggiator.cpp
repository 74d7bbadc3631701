#include "transport/Arpeggiator.h"

#include <cmath>

#include "transport/Song.h"

namespace tactus {

void Arpeggiator::forgetLastStep() { lastStepTick_ = -1e18; }

double Arpeggiator::findNextStepTick(const ArpeggiatorSettings& settings, double gridOriginTick,
                                     double fromTick) const {
  const double earliestTick = std::max(fromTick - kTickTolerance, lastStepTick_ + 1);
  return gridOriginTick +
         std::ceil((earliestTick - gridOriginTick) / settings.rateTicks) * settings.rateTicks;
}

int Arpeggiator::takeStep(const ArpeggiatorSettings& settings, int keyCount, double tick, double positionTick,
                          uint32_t seed) {
  lastStepTick_ = tick;
  const int noteCount = keyCount * settings.octaveCount;
  const int64_t step = stepCount_++;
  switch (settings.mode) {
    case ArpeggiatorMode::up: return static_cast<int>(step % noteCount);
    case ArpeggiatorMode::down: return noteCount - 1 - static_cast<int>(step % noteCount);
    case ArpeggiatorMode::upDown: {
      // The top and bottom notes sound once a cycle.
      const int cycleLength = std::max(1, 2 * noteCount - 2);
      const int index = static_cast<int>(step % cycleLength);
      return index < noteCount ? index : cycleLength - index;
    }
    case ArpeggiatorMode::random: break;
  }
  return static_cast<int>(drawRandomRatio(seed, std::llround(positionTick)) * static_cast<float>(noteCount));
}

}  // namespace tactus
