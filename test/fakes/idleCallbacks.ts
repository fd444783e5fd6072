const callbacks = new Map<number, () => void>();
let lastCallbackId = 0;

/** React Native's Jest environment has no idle callbacks. These wait for `runIdleCallbacks`. */
export function installIdleCallbacks() {
  Object.assign(globalThis, {
    requestIdleCallback(callback: () => void) {
      callbacks.set(++lastCallbackId, callback);
      return lastCallbackId;
    },
    cancelIdleCallback: (callbackId: number) => callbacks.delete(callbackId),
  });
}

export function runIdleCallbacks() {
  const pendingCallbacks = [...callbacks.values()];
  callbacks.clear();
  pendingCallbacks.forEach((callback) => callback());
}
