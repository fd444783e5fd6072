import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from "axios";

import { pickItem, type RandomSource } from "@/domain/random";
import type { SyncBatch } from "@/domain/sync/protocol";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { createEmail, type TestServer } from "@/server/test/support/testServer";
import { TestDevice } from "@/test/builders/TestDevice";
import { FakeClock } from "@/test/fakes/FakeClock";

import { ActionLog, performRandomAction } from "./learnerActions";
import type { HeartChange } from "./referenceHearts";

const DEVICE_COUNT = 3;
const STEP_COUNT = 70;
const CLOCK_OFFSETS_MS = [0, 0, 5 * MINUTE_MS, -5 * MINUTE_MS, DAY_MS, -DAY_MS, 6 * DAY_MS, -6 * DAY_MS];
const STEP_DURATIONS_MS = [0, 0, 1, MINUTE_MS, 20 * MINUTE_MS, 5 * HOUR_MS];
const FAULTS = [
  "none",
  "none",
  "none",
  "lostRequest",
  "lostResponse",
  "duplicate",
  "lateDuplicate",
  "killedInFlight",
  "actionInFlight",
] as const;
const UNRELIABLE_PATHS = ["/sync", "/auth/link"];

const sendOverHttp = getAdapter("http");

type SimulationServer = Pick<TestServer, "url" | "readSignInCode"> & { clock: FakeClock };

/** One learner's devices, which start as guests and sign in to one account over an unreliable network. */
export class Simulation {
  readonly log = new ActionLog();
  readonly devices: TestDevice[] = [];
  /** Each heart event that reached the server, at the time that the server must have given it. */
  readonly heartChanges = new Map<string, HeartChange>();

  private readonly server: SimulationServer;
  private readonly random: RandomSource;
  private readonly email = createEmail();
  private readonly lateRequests: InternalAxiosRequestConfig[] = [];
  private readonly killedDevices = new Set<TestDevice>();
  private isNetworkReliable = false;

  constructor(server: SimulationServer, random: RandomSource) {
    this.server = server;
    this.random = random;
  }

  async runSteps(): Promise<void> {
    for (let index = 0; index < DEVICE_COUNT; index++) {
      await (await this.addDevice()).stores.sessionActions.continueAsGuest();
    }
    for (let step = 0; step < STEP_COUNT; step++) {
      this.advanceTime(pickItem(STEP_DURATIONS_MS, this.random));
      const device = pickItem(this.devices, this.random);
      await this.runStep(device);
      while (this.killedDevices.delete(device)) await device.launch();
    }
  }

  /** Ends the faults, corrects the clocks, adds a new installation, and syncs each device after the others. */
  async settle(): Promise<void> {
    this.isNetworkReliable = true;
    await this.addDevice();
    for (const device of this.devices) {
      device.clock.setTime(this.server.clock.getTimeMs());
      await this.signInOrSync(device);
    }
    await this.deliverLateRequests();
    for (const device of this.devices) await device.stores.syncNow();
  }

  private async runStep(device: TestDevice): Promise<unknown> {
    const draw = this.random();
    if (draw < 0.62) return performRandomAction(device, this.log, this.random);
    if (draw < 0.86) return this.signInOrSync(device);
    if (draw < 0.92) return device.launch();
    if (draw < 0.96) return this.deliverLateRequests();
    return device.clock.setTime(this.pickDeviceTimeMs());
  }

  private async addDevice(): Promise<TestDevice> {
    const device: TestDevice = new TestDevice({
      clock: new FakeClock(this.pickDeviceTimeMs()),
      adapter: (request) => this.sendWithFaults(device, request),
    });
    this.devices.push(device);
    return device.launch();
  }

  private pickDeviceTimeMs(): number {
    return this.server.clock.getTimeMs() + pickItem(CLOCK_OFFSETS_MS, this.random);
  }

  private advanceTime(durationMs: number): void {
    for (const { clock } of [this.server, ...this.devices]) clock.shiftTime(durationMs);
  }

  private async signInOrSync({ session, stores }: TestDevice): Promise<void> {
    if (session.status !== "account") {
      await stores.sessionActions.requestSignInCode(this.email);
      await stores.sessionActions.signInWithCode(this.email, this.server.readSignInCode(this.email));
    }
    await stores.syncNow();
  }

  private async sendWithFaults(device: TestDevice, request: InternalAxiosRequestConfig) {
    const canFail = !this.isNetworkReliable && UNRELIABLE_PATHS.includes(request.url!);
    const fault = canFail ? pickItem(FAULTS, this.random) : "none";
    const networkError = new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
    if (fault === "lostRequest") throw networkError;

    if (fault === "duplicate") await this.deliverRequest(request);
    const response = await this.deliverRequest(request);

    if (fault === "lostResponse") throw networkError;
    if (fault === "lateDuplicate") this.lateRequests.push(request);
    if (fault === "actionInFlight") await performRandomAction(device, this.log, this.random);
    if (fault === "killedInFlight") {
      device.stores.stop();
      this.killedDevices.add(device);
    }
    return response;
  }

  private async deliverLateRequests(): Promise<void> {
    for (const request of this.lateRequests.splice(0)) await this.deliverRequest(request);
  }

  private deliverRequest(request: InternalAxiosRequestConfig) {
    if (request.url === "/sync" && request.data) this.recordHeartChanges(JSON.parse(request.data));
    return sendOverHttp({ ...request, baseURL: this.server.url, proxy: false });
  }

  private recordHeartChanges({ events }: SyncBatch): void {
    for (const { id, type, occurredAt } of events) {
      if (!type.startsWith("heart") || this.heartChanges.has(id)) continue;
      const timeMs = Math.min(Date.parse(occurredAt), this.server.clock.getTimeMs());
      this.heartChanges.set(id, { id, isLoss: type === "heartLost", timeMs });
    }
  }
}
