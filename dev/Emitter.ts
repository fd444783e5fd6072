import type { Unsubscribe } from "@/src/services/subscription";

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
