// Runs the script on standard input in JavaScriptCore, with the real TurboModule as the global `synth` and a
// fake output as `device`. Calls the script's `pollResult` until it returns a string, and prints that string.

#include <jsc/JSCRuntime.h>

#include <iostream>
#include <iterator>
#include <thread>
#include <utility>

#include "FakeDevice.h"
#include "NativeSynthModule.h"

namespace {

using namespace earshape;
using namespace facebook;

FakeDevice device;

class QueuedCallInvoker final : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& call) noexcept override {
    std::lock_guard lock(mutex_);
    calls_.push_back(std::move(call));
  }

  void invokeSync(react::CallFunc&&) override { throw std::logic_error("invokeSync is not supported"); }

  std::vector<react::CallFunc> takeCalls() {
    std::lock_guard lock(mutex_);
    return std::exchange(calls_, {});
  }

 private:
  std::mutex mutex_;
  std::vector<react::CallFunc> calls_;
};

void renderUntilStopped(std::stop_token stopToken) {
  while (!stopToken.stop_requested()) {
    device.renderFrames(96);
    std::this_thread::sleep_for(std::chrono::microseconds(200));
  }
}

jsi::Object createDeviceObject(jsi::Runtime& runtime, const std::shared_ptr<react::CallInvoker>& invoker,
                               std::jthread& renderThread) {
  jsi::Object object(runtime);
  const auto addMethod = [&](const char* name, auto method) {
    object.setProperty(runtime, name, react::bridging::toJs(runtime, std::function(method), invoker));
  };
  addMethod("isRunning", [] { return device.isRunning(); });
  addMethod("getOpenCount", [] { return device.openCount.load(); });
  addMethod("getLatencyReadCount", [] { return device.latencyReadCount.load(); });
  addMethod("setSampleRateHz", [](double sampleRateHz) { device.sampleRateHz = sampleRateHz; });
  addMethod("setLatencySeconds", [](double latencySeconds) { device.latencySeconds = latencySeconds; });
  addMethod("failOpens", [](int failureCount) { device.remainingFailureCount = failureCount; });
  addMethod("disconnectStream", [] { device.status = StreamStatus::kDisconnected; });
  addMethod("interruptStream", [] { device.status = StreamStatus::kStopped; });
  addMethod("skipFrames", [](int frameCount) { device.renderFrames(frameCount); });
  addMethod("renderFrames", [](int frameCount) { return device.renderFrames(frameCount); });
  addMethod("startRenderThread", [&renderThread] { renderThread = std::jthread(renderUntilStopped); });
  return object;
}

}  // namespace

std::unique_ptr<OutputStream> earshape::openOutputStream(AudioSource& source) {
  return std::make_unique<FakeStream>(device, source);
}

int main() {
  const std::string script(std::istreambuf_iterator<char>(std::cin), {});
  // Declared before the runtime, so that it is still rendering while the module is destroyed.
  std::jthread renderThread;
  const std::unique_ptr<jsi::Runtime> runtimeOwner = jsc::makeJSCRuntime();
  jsi::Runtime& runtime = *runtimeOwner;

  const auto invoker = std::make_shared<QueuedCallInvoker>();
  const auto synth = std::make_shared<react::NativeSynthModule>(invoker);
  runtime.global().setProperty(runtime, "synth", jsi::Object::createFromHostObject(runtime, synth));
  runtime.global().setProperty(runtime, "device", createDeviceObject(runtime, invoker, renderThread));
  runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script), "script.js");

  const jsi::Function pollResult = runtime.global().getPropertyAsFunction(runtime, "pollResult");
  jsi::Value result;
  while (!result.isString()) {
    std::this_thread::sleep_for(std::chrono::milliseconds(1));
    for (const react::CallFunc& call : invoker->takeCalls()) call(runtime);
    result = pollResult.call(runtime);
  }
  std::cout << result.asString(runtime).utf8(runtime);
  react::LongLivedObjectCollection::get(runtime).clear();
}
