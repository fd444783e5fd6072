import { EventEmitter } from "node:events";

/** Registers an Expo native module that has `methods`, for `requireNativeModule(name)` to find. */
export function installNativeModule<Methods extends object>(name: string, methods: Methods) {
  const events = new EventEmitter();
  const nativeModule = {
    addListener(eventName: string, listener: (event: unknown) => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    emit: (eventName: string, event?: unknown) => events.emit(eventName, event),
    ...methods,
  };
  globalThis.expo.modules[name] = nativeModule;
  return nativeModule;
}
