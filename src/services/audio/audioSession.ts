import type { Unsubscribe } from "../subscription";

/** `external` is any output but the built-in speaker: headphones, Bluetooth, USB. */
export type OutputRoute = "speaker" | "external";

export type AudioSessionEvent =
  | { type: "interrupted"; cause: "focusLost" | "headphonesUnplugged" }
  | { type: "routeChanged"; route: OutputRoute };

export interface AudioSession {
  /** Takes audio focus and enables playback in silent mode. Rejects when the system refuses, as during a call. */
  activate(): Promise<void>;
  /** Gives audio focus back to other apps. */
  deactivate(): Promise<void>;
  getOutputRoute(): Promise<OutputRoute>;
  addListener(listener: (event: AudioSessionEvent) => void): Unsubscribe;
}
