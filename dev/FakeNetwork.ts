import type { Network } from "@/src/services/network/network";

import { Emitter } from "./Emitter";

export class FakeNetwork implements Network {
  private readonly changes = new Emitter<boolean>();
  private hasConnection = true;

  get isConnected(): boolean {
    return this.hasConnection;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.hasConnection) return;
    this.hasConnection = isOnline;
    this.changes.emit(isOnline);
  }

  async isOnline() {
    return this.hasConnection;
  }

  addListener(listener: (isOnline: boolean) => void) {
    return this.changes.addListener(listener);
  }
}
