// Usage: driver render | flood | full-queue | hard-sync
// Runs one scenario against the core. The tests beside this file assert on what it writes to stdout.

#include <algorithm>
#include <atomic>
#include <cfenv>
#include <cmath>
#include <cstdio>
#include <iostream>
#include <random>
#include <string>
#include <thread>
#include <vector>

#include "Engine.h"

#if __has_feature(address_sanitizer) || __has_feature(thread_sanitizer)
#include <sanitizer/allocator_interface.h>
#define HAS_ALLOCATOR_HOOKS
#endif

namespace {

using earshape::Engine;

constexpr int kMaxFrameCount = 4096;

/// Counts this thread's calls to malloc and free, which `new` and `delete` also make.
thread_local int heapCallCount = 0;

void installHeapCounter() {
#ifdef HAS_ALLOCATOR_HOOKS
  __sanitizer_install_malloc_and_free_hooks([](const volatile void*, size_t) { heapCallCount++; },
                                            [](const volatile void*) { heapCallCount++; });
#endif
}

template <typename Action>
int countHeapCalls(Action action) {
  const int previousCount = heapCallCount;
  action();
  return heapCallCount - previousCount;
}

/// A sample that is not finite counts as a peak of 1000.
float renderPeak(Engine& engine, int frameCount, earshape::RenderTiming timing = {}) {
  static float frames[2 * kMaxFrameCount];
  engine.renderInterleaved(frames, frameCount, timing);
  float peak = 0;
  for (const float sample : std::span(frames, 2 * frameCount)) {
    peak = std::max(peak, std::isfinite(sample) ? std::abs(sample) : 1000);
  }
  return peak;
}

float renderPeakAfterRelease(Engine& engine) {
  for (int index = 0; index < 24; index++) renderPeak(engine, kMaxFrameCount);
  return renderPeak(engine, kMaxFrameCount);
}

/// Reads a count, then that many numbers.
std::vector<double> readList() {
  size_t count = 0;
  std::cin >> count;
  std::vector<double> values(count);
  for (double& value : values) std::cin >> value;
  return values;
}

/// Renders each job on stdin, and writes its left samples and then its right samples as raw floats.
void runRenderJobs() {
  double sampleRateHz, tempoBpm, lengthBeats;
  int seed, frameCount;
  while (std::cin >> sampleRateHz >> seed >> frameCount >> tempoBpm >> lengthBeats) {
    Engine engine(sampleRateHz, seed);
    engine.setPatch(readList());
    engine.startSequence(tempoBpm, lengthBeats, readList());
    std::vector<float> samples(2 * frameCount);
    engine.render(&samples[0], &samples[frameCount], frameCount);
    std::fwrite(samples.data(), sizeof(float), samples.size(), stdout);
  }
}

/// Calls every control method with random arguments, a few of them invalid.
class RandomCaller {
 public:
  void call(Engine& engine) {
    switch (random_() % 14) {
      case 0:
        return engine.setPatch(pickPatch());
      case 1:
        return engine.setOutputGainDb(pickNumber(-20, 6));
      case 2:
        return engine.resetEffects();
      case 3:
        return engine.stopAllNotes();
      case 4:
        return engine.startSequence(pickNumber(0, 500), pickNumber(0, 8), pickSequenceNotes());
      case 5:
        return engine.stopSequence();
      case 6:
        return engine.syncTransport(pickNumber(-1, 40), pickNumber(0, 0.1));
      case 7:
        return readPlotsSometimes(engine);
      case 8:
        return engine.stopNote(pickNoteNumber());
      case 9:
      case 10:
        return engine.setParameter(std::floor(pickNumber(-2, earshape::kControlCount + 2)), pickNumber(-2, 9));
      default:
        return engine.startNote(pickNoteNumber(), pickNumber(-1, 2));
    }
  }

 private:
  double pickNumber(double min, double max) {
    constexpr double kExtremeValues[] = {NAN, INFINITY, -INFINITY, 1e300, -1e300, 1e-310};
    if (random_() % 100 == 0) return kExtremeValues[random_() % std::size(kExtremeValues)];
    return std::uniform_real_distribution(min, max)(random_);
  }

  double pickNoteNumber() { return std::floor(pickNumber(-2, 130)); }

  std::vector<double> pickPatch() {
    std::vector<double> values;
    for (const auto& range : earshape::kControlRanges) values.push_back(pickNumber(range.min, range.max));
    if (random_() % 20 == 0) values.pop_back();
    return values;
  }

  std::vector<double> pickSequenceNotes() {
    std::vector<double> values;
    for (int count = random_() % 20; count > 0; count--) {
      values.insert(values.end(), {pickNumber(0, 0.1), pickNumber(0, 2), pickNoteNumber(), pickNumber(0, 1)});
    }
    if (random_() % 20 == 0) values.resize(random_() % 5000);
    return values;
  }

  /// They are slow, and would otherwise throttle the flood.
  void readPlotsSometimes(Engine& engine) {
    if (random_() % 50 != 0) return;
    engine.getScopeSamples();
    engine.getSpectrum();
    engine.getIdleSeconds();
  }

  std::mt19937 random_;
};

std::vector<double> listDefaultValues() {
  std::vector<double> values;
  for (const auto& range : earshape::kControlRanges) values.push_back(range.defaultValue);
  return values;
}

/// Renders at changing sample rates and callback sizes while another thread calls the engine without a pause.
void runFlood() {
  Engine engine(48000);
  std::atomic<bool> isRendering = true;
  // Relaxed, so that it does not order the threads and hide a race from ThreadSanitizer.
  std::atomic<int> callCount = 0;
  std::thread controlThread([&] {
    for (RandomCaller caller; isRendering; callCount.fetch_add(1, std::memory_order_relaxed))
      caller.call(engine);
  });

  std::mt19937 random;
  float peak = 0;
  int renderHeapCalls = 0;
  int sampleRateHeapCalls = 0;
  for (const double sampleRateHz : {8000, 192000, 44100, 16000, 48000}) {
    sampleRateHeapCalls += countHeapCalls([&] { engine.setSampleRate(sampleRateHz); });
    const int minCallCount = callCount.load(std::memory_order_relaxed) + 10000;
    for (int index = 0; index < 400 || callCount.load(std::memory_order_relaxed) < minCallCount; index++) {
      renderHeapCalls += countHeapCalls([&] {
        peak = std::max(peak, renderPeak(engine, 1 + random() % 512, {0.1, 0.02}));
      });
    }
  }
  isRendering = false;
  controlThread.join();

  engine.stopSequence();
  engine.setPatch(listDefaultValues());
  for (int noteNumber = 0; noteNumber < 128; noteNumber++) engine.stopNote(noteNumber);
  std::printf(R"({"peak": %f, "finalPeak": %g, "renderHeapCalls": %d, "sampleRateHeapCalls": %d})", peak,
              renderPeakAfterRelease(engine), renderHeapCalls, sampleRateHeapCalls);
}

/// Holds a note, overfills the queue while nothing renders, and only then stops every note.
void runFullQueue() {
  Engine engine(48000);
  engine.startNote(60, 1);
  const float heldPeak = renderPeak(engine, kMaxFrameCount);
  for (int index = 0; index < 100000; index++) engine.startNote(index % 128, 1);
  for (int noteNumber = 0; noteNumber < 128; noteNumber++) engine.stopNote(noteNumber);
  std::printf(R"({"heldPeak": %f, "finalPeak": %g})", heldPeak, renderPeakAfterRelease(engine));
}

/// Plays one note, which leaves three lanes idle. UBSan does not check a vector's conversion to integers.
void runHardSync() {
  Engine engine(48000);
  engine.setParameter(static_cast<int>(earshape::Parameter::HardSync), 1);
  engine.startNote(60, 1);
  std::feclearexcept(FE_INVALID);
  renderPeak(engine, kMaxFrameCount);
  std::printf(R"({"hasInvalidOperation": %s})", std::fetestexcept(FE_INVALID) ? "true" : "false");
}

}  // namespace

int main(int argumentCount, char** arguments) {
  installHeapCounter();
  const std::string scenario = argumentCount == 2 ? arguments[1] : "";
  if (scenario == "render") {
    runRenderJobs();
  } else if (scenario == "flood") {
    runFlood();
  } else if (scenario == "full-queue") {
    runFullQueue();
  } else if (scenario == "hard-sync") {
    runHardSync();
  } else {
    std::fprintf(stderr, "scenario must be render, flood, full-queue or hard-sync, got \"%s\"\n",
                 scenario.c_str());
    return 2;
  }
}
