#pragma once

#include <atomic>
#include <mutex>
#include <stdexcept>
#include <vector>

#include "OutputStream.h"

namespace earshape {

/// An output device that renders only when it is asked to.
struct FakeDevice {
  std::atomic<double> sampleRateHz = 48000;
  std::atomic<double> latencySeconds = 0;
  std::atomic<StreamStatus> status = StreamStatus::kRunning;
  std::atomic<int> remainingFailureCount = 0;
  std::atomic<int> openCount = 0;
  std::atomic<int> latencyReadCount = 0;

  bool isRunning() {
    std::lock_guard lock(mutex_);
    return source_ != nullptr;
  }

  void setSource(AudioSource* source) {
    std::lock_guard lock(mutex_);
    source_ = source;
  }

  /// Returns interleaved stereo samples, which are silent while no stream runs.
  std::vector<float> renderFrames(int frameCount) {
    std::vector<float> samples(2 * frameCount);
    std::lock_guard lock(mutex_);
    if (source_) source_->renderInterleaved(samples.data(), frameCount);
    return samples;
  }

 private:
  std::mutex mutex_;
  AudioSource* source_ = nullptr;
};

class FakeStream final : public OutputStream {
 public:
  FakeStream(FakeDevice& device, AudioSource& source)
      : device_(device), source_(source), sampleRateHz_(device.sampleRateHz) {
    device.status = StreamStatus::kRunning;
    const bool shouldFail = device.remainingFailureCount-- > 0;
    device.openCount++;
    if (shouldFail) throw std::runtime_error("The device is busy");
  }

  ~FakeStream() override { device_.setSource(nullptr); }

  double getSampleRateHz() override { return sampleRateHz_; }
  void start() override { device_.setSource(&source_); }
  StreamStatus getStatus() override { return device_.status; }

  std::optional<double> getLatencySeconds() override {
    device_.latencyReadCount++;
    return device_.latencySeconds;
  }

 private:
  FakeDevice& device_;
  AudioSource& source_;
  const double sampleRateHz_;
};

}  // namespace earshape
