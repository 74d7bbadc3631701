// The fast Fourier transform of real signals.
#pragma once

#include <vector>

namespace tactus {

// Only the constructor allocates.
class Fft {
 public:
  // `size` is a power of two, at least 32.
  explicit Fft(int size);

  int getSize() const { return 2 * halfSize_; }
  int getBinCount() const { return halfSize_ + 1; }

  // Reads getSize() samples and writes getBinCount() bins. A full-scale sine has a magnitude of size / 2.
  void transformForward(const float* samples, float* real, float* imaginary);
  // The exact inverse of transformForward.
  void transformInverse(const float* real, const float* imaginary, float* samples);

 private:
  // Transforms buffers_[0] (real, then imaginary) and returns the buffer that holds the result.
  const float* transformComplex();

  int halfSize_;
  std::vector<float> buffers_[2];
  std::vector<float> stageCosines_;
  std::vector<float> stageSines_;
  std::vector<float> splitCosines_;
  std::vector<float> splitSines_;
};

// A periodic Hann window, whose copies sum to a constant at any hop that divides half its size.
std::vector<float> createHannWindow(int size);

}  // namespace tactus
