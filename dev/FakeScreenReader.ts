import type { ScreenReader } from "@/src/services/screenReader";

import { Emitter } from "./Emitter";

/** A browser cannot detect a screen reader, and react-native-web always reports one, which would mute narration. */
export class FakeScreenReader implements ScreenReader {
  private readonly changes = new Emitter<boolean>();
  private isOn = false;

  setEnabled(isEnabled: boolean): void {
    this.isOn = isEnabled;
    this.changes.emit(isEnabled);
  }

  async isEnabled() {
    return this.isOn;
  }

  addListener(listener: (isEnabled: boolean) => void) {
    return this.changes.addListener(listener);
  }
}
