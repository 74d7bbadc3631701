// Runs state variable filters with one signal in each SIMD lane.
#include "dsp/StateVariableFilter.h"

namespace tactus {
namespace {

SvfKernel4 getKernelIncrement(const SvfKernel4& start, const SvfKernel4& end, float ratio) {
  return {(end.bandDecay - start.bandDecay) * ratio,       (end.coupling - start.coupling) * ratio,
          (end.lowCoupling - start.lowCoupling) * ratio,   (end.inputGain - start.inputGain) * ratio,
          (end.halfBandGain - start.halfBandGain) * ratio, (end.halfLowGain - start.halfLowGain) * ratio};
}

void addKernelIncrement(SvfKernel4& kernel, const SvfKernel4& increment) {
  kernel.bandDecay += increment.bandDecay;
  kernel.coupling += increment.coupling;
  kernel.lowCoupling += increment.lowCoupling;
  kernel.inputGain += increment.inputGain;
  kernel.halfBandGain += increment.halfBandGain;
  kernel.halfLowGain += increment.halfLowGain;
}

// Coefficients step every four frames, at 11 kHz or more.
void runFourSvfJobs(const SvfJob& a, const SvfJob& b, const SvfJob& c, const SvfJob& d) {
  SvfKernel4 kernel = SvfKernel4::create(a.start, b.start, c.start, d.start);
  const SvfKernel4 increment = getKernelIncrement(kernel, SvfKernel4::create(a.end, b.end, c.end, d.end),
                                                  static_cast<float>(kLaneCount) / kBlockFrames);
  float* const samples[kLaneCount] = {a.samples, b.samples, c.samples, d.samples};
  SvfState* const states[kLaneCount] = {a.state, b.state, c.state, d.state};
  Float4 band = {a.state->band, b.state->band, c.state->band, d.state->band};
  Float4 low = {a.state->low, b.state->low, c.state->low, d.state->low};
  for (int frame = 0; frame < kBlockFrames; frame += kLaneCount) {
    Float4 rows[kLaneCount];
    for (int lane = 0; lane < kLaneCount; ++lane) rows[lane] = load4(samples[lane] + frame);
    transposeRows(rows);
    addKernelIncrement(kernel, increment);
    for (Float4& row : rows) row = kernel.filterFrame(row, band, low);
    transposeRows(rows);
    for (int lane = 0; lane < kLaneCount; ++lane) store4(samples[lane] + frame, rows[lane]);
  }
  band = flushToZero4(band);
  low = flushToZero4(low);
  for (int lane = 0; lane < kLaneCount; ++lane) *states[lane] = {band[lane], low[lane]};
}

}  // namespace

SvfCoefficients designResonantStage(FilterMode mode, float resonance) {
  const float damping = std::exp2(1 - 5 * resonance);
  const float gain = std::sqrt(minFloat(1, 2 * damping));
  switch (mode) {
    case FilterMode::bandPass: return {1, damping, 0, std::sqrt(2 * damping), 0};
    case FilterMode::highPass: return {1, damping, gain, -damping * gain, -gain};
    case FilterMode::notch: return {1, damping, 1, -damping, 0};
    default: return {1, damping, 0, 0, gain};
  }
}

void runSvfJobs(const SvfJob* jobs, int jobCount) {
  // Spare lanes repeat the last job and store the same results again.
  const auto getJob = [&](int index) -> const SvfJob& {
    return jobs[index < jobCount ? index : jobCount - 1];
  };
  for (int index = 0; index < jobCount; index += kLaneCount) {
    runFourSvfJobs(jobs[index], getJob(index + 1), getJob(index + 2), getJob(index + 3));
  }
}

void filterChannels(AudioBlock& block, SvfState* states, const SvfCoefficients& start,
                    const SvfCoefficients& end) {
  const SvfJob jobs[2] = {{block.channels[0], &states[0], start, end},
                          {block.channels[1], &states[1], start, end}};
  runSvfJobs(jobs, block.channelCount);
}

}  // namespace tactus
