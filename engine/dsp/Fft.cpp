#include "dsp/Fft.h"

#include <cmath>

#include "dsp/Simd.h"

namespace tactus {
namespace {

// Stores one butterfly vector of a Stockham stage, where sums and differences alternate in runs of `stride`.
inline void storeButterflies(float* output, int index, int stride, Float4 sum, Float4 difference) {
  if (stride == 1) {
    store4(output + 2 * index, __builtin_shufflevector(sum, difference, 0, 4, 1, 5));
    store4(output + 2 * index + 4, __builtin_shufflevector(sum, difference, 2, 6, 3, 7));
  } else if (stride == 2) {
    store4(output + 2 * index, __builtin_shufflevector(sum, difference, 0, 1, 4, 5));
    store4(output + 2 * index + 4, __builtin_shufflevector(sum, difference, 2, 3, 6, 7));
  } else {
    const int offset = index + (index & -stride);
    store4(output + offset, sum);
    store4(output + offset + stride, difference);
  }
}

inline Float4 loadReversed4(const float* last) {
  const Float4 vector = load4(last - 3);
  return __builtin_shufflevector(vector, vector, 3, 2, 1, 0);
}

}  // namespace

Fft::Fft(int size) : halfSize_(size / 2) {
  // The margin lets the split loops read one vector past bin 0's mirror.
  for (std::vector<float>& buffer : buffers_) buffer.resize(size + kLaneCount);
  for (int stride = 1; stride < halfSize_; stride *= 2) {
    for (int index = 0; index < halfSize_ / 2; ++index) {
      const double angle = -2 * M_PI * (index & -stride) / halfSize_;
      stageCosines_.push_back(static_cast<float>(std::cos(angle)));
      stageSines_.push_back(static_cast<float>(std::sin(angle)));
    }
  }
  for (int bin = 0; bin < halfSize_; ++bin) {
    splitCosines_.push_back(static_cast<float>(std::cos(M_PI * bin / halfSize_)));
    splitSines_.push_back(static_cast<float>(-std::sin(M_PI * bin / halfSize_)));
  }
}

// Radix-2 Stockham: no bit reversal, and every stage reads contiguous vectors.
const float* Fft::transformComplex() {
  const int pointCount = halfSize_;
  const int butterflyCount = pointCount / 2;
  float* input = buffers_[0].data();
  float* output = buffers_[1].data();
  const float* cosines = stageCosines_.data();
  const float* sines = stageSines_.data();
  for (int stride = 1; stride < pointCount; stride *= 2, cosines += butterflyCount, sines += butterflyCount) {
    for (int index = 0; index < butterflyCount; index += kLaneCount) {
      const Float4 realA = load4(input + index);
      const Float4 realB = load4(input + index + butterflyCount);
      const Float4 imaginaryA = load4(input + pointCount + index);
      const Float4 imaginaryB = load4(input + pointCount + index + butterflyCount);
      const Float4 real = realA - realB;
      const Float4 imaginary = imaginaryA - imaginaryB;
      const Float4 cosine = load4(cosines + index);
      const Float4 sine = load4(sines + index);
      storeButterflies(output, index, stride, realA + realB, real * cosine - imaginary * sine);
      storeButterflies(output + pointCount, index, stride, imaginaryA + imaginaryB,
                       real * sine + imaginary * cosine);
    }
    std::swap(input, output);
  }
  return input;
}

// Even and odd samples ride as the real and imaginary parts of one half-size transform, then are separated.
void Fft::transformForward(const float* samples, float* real, float* imaginary) {
  const int pointCount = halfSize_;
  float* packed = buffers_[0].data();
  for (int index = 0; index < pointCount; index += kLaneCount) {
    const Float4 first = load4(samples + 2 * index);
    const Float4 second = load4(samples + 2 * index + 4);
    store4(packed + index, __builtin_shufflevector(first, second, 0, 2, 4, 6));
    store4(packed + pointCount + index, __builtin_shufflevector(first, second, 1, 3, 5, 7));
  }
  const float* points = transformComplex();
  for (int bin = 0; bin < pointCount; bin += kLaneCount) {
    const Float4 mirrorReal = loadReversed4(points + pointCount - bin);
    const Float4 mirrorImaginary = loadReversed4(points + 2 * pointCount - bin);
    const Float4 pointReal = load4(points + bin);
    const Float4 pointImaginary = load4(points + pointCount + bin);
    const Float4 oddReal = pointImaginary + mirrorImaginary;
    const Float4 oddImaginary = mirrorReal - pointReal;
    const Float4 cosine = load4(splitCosines_.data() + bin);
    const Float4 sine = load4(splitSines_.data() + bin);
    store4(real + bin, 0.5f * (pointReal + mirrorReal + oddReal * cosine - oddImaginary * sine));
    store4(imaginary + bin,
           0.5f * (pointImaginary - mirrorImaginary + oddReal * sine + oddImaginary * cosine));
  }
  real[0] = points[0] + points[pointCount];
  real[pointCount] = points[0] - points[pointCount];
  imaginary[0] = imaginary[pointCount] = 0;
}

// Swapping real and imaginary parts before and after a forward transform gives the inverse transform.
void Fft::transformInverse(const float* real, const float* imaginary, float* samples) {
  const int pointCount = halfSize_;
  float* packed = buffers_[0].data();
  for (int bin = 0; bin < pointCount; bin += kLaneCount) {
    const Float4 mirrorReal = loadReversed4(real + pointCount - bin);
    const Float4 mirrorImaginary = loadReversed4(imaginary + pointCount - bin);
    const Float4 differenceReal = load4(real + bin) - mirrorReal;
    const Float4 differenceImaginary = load4(imaginary + bin) + mirrorImaginary;
    const Float4 cosine = load4(splitCosines_.data() + bin);
    const Float4 sine = load4(splitSines_.data() + bin);
    store4(packed + pointCount + bin,
           load4(real + bin) + mirrorReal - (differenceImaginary * cosine - differenceReal * sine));
    store4(packed + bin,
           load4(imaginary + bin) - mirrorImaginary + differenceReal * cosine + differenceImaginary * sine);
  }
  packed[pointCount] = real[0] + real[pointCount];
  packed[0] = real[0] - real[pointCount];
  const float* points = transformComplex();
  const float scale = 0.5f / static_cast<float>(pointCount);
  for (int index = 0; index < pointCount; index += kLaneCount) {
    storeButterflies(samples, index, 1, load4(points + pointCount + index) * scale,
                     load4(points + index) * scale);
  }
}

std::vector<float> createHannWindow(int size) {
  std::vector<float> window(size);
  for (int index = 0; index < size; ++index)
    window[index] = static_cast<float>(0.5 - 0.5 * std::cos(2 * M_PI * index / size));
  return window;
}

}  // namespace tactus
