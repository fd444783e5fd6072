import type { AudioSession, AudioSessionEvent, OutputRoute } from "@/src/services/audio/audioSession";

import { Emitter } from "./Emitter";

export class FakeAudioSession implements AudioSession {
  isActive = false;
  /** While true, `activate` rejects, as it does during a call. */
  isActivationRefused = false;

  private readonly events = new Emitter<AudioSessionEvent>();
  private outputRoute: OutputRoute = "external";

  /** On a phone, `realSession` holds audio focus, and its events arrive beside the simulated ones. */
  constructor(private readonly realSession?: AudioSession) {
    void realSession?.getOutputRoute().then((route) => this.setRoute(route));
    realSession?.addListener((event) => {
      if (event.type === "routeChanged") this.setRoute(event.route);
      else this.events.emit(event);
    });
  }

  get route(): OutputRoute {
    return this.outputRoute;
  }

  setRoute(route: OutputRoute): void {
    this.outputRoute = route;
    this.events.emit({ type: "routeChanged", route });
  }

  /** A call arrives, or another app starts to play. */
  simulateFocusLoss(): void {
    this.isActive = false;
    this.events.emit({ type: "interrupted", cause: "focusLost" });
  }

  simulateUnplug(): void {
    this.events.emit({ type: "interrupted", cause: "headphonesUnplugged" });
    this.setRoute("speaker");
  }

  async activate() {
    if (this.isActivationRefused) throw new Error("Audio focus was refused (simulated)");
    await this.realSession?.activate();
    this.isActive = true;
  }

  async deactivate() {
    this.isActive = false;
    await this.realSession?.deactivate();
  }

  async getOutputRoute() {
    return this.outputRoute;
  }

  addListener(listener: (event: AudioSessionEvent) => void) {
    return this.events.addListener(listener);
  }
}
