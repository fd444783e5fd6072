import type { AxiosAdapter } from "axios";

import { FakeAppleAuth } from "@/dev/FakeAppleAuth";
import { FakeBilling } from "@/dev/FakeBilling";
import { FakeNetwork } from "@/dev/FakeNetwork";
import { FakePush } from "@/dev/FakePush";
import { FakeTokenStore } from "@/dev/FakeTokenStore";
import type { Learner, SeededLearnerName } from "@/dev/seeded-learners/learners";
import { seedLearner } from "@/dev/seeded-learners/seedLearner";
import { INIT_PATCH } from "@/domain/synth/patch";
import { createApiClient, type ApiClient } from "@/src/services/api/apiClient";
import { createStores, type Stores } from "@/src/stores/createStores";
import { selectHearts } from "@/src/stores/progress/progressSelectors";

import { FakeApi } from "../fakes/FakeApi";
import { FakeClock } from "../fakes/FakeClock";
import { FakeCrashReporter } from "../fakes/FakeCrashReporter";
import { FakeDatabase } from "../fakes/FakeDatabase";

export const EMAIL = "ada@example.com";

type DeviceOptions = {
  api?: FakeApi;
  clock?: FakeClock;
  /** Replaces the transport to `api`. */
  adapter?: AxiosAdapter;
};

const createdDevices: TestDevice[] = [];

afterEach(async () => {
  for (const device of createdDevices.splice(0)) {
    device.stores.stop();
    for (const fileName of device.database.fileNames) await device.database.deleteFile(fileName);
  }
});

/** The app without its screens: the real stores, storage and sync, on fake services. */
export class TestDevice {
  readonly appleAuth = new FakeAppleAuth();
  readonly crashReporter = new FakeCrashReporter();
  readonly database = new FakeDatabase();
  readonly network = new FakeNetwork();
  readonly push = new FakePush();
  readonly tokenStore = new FakeTokenStore();
  readonly api: FakeApi;
  readonly apiClient: ApiClient;
  readonly billing: FakeBilling;
  readonly clock: FakeClock;
  stores: Stores;

  constructor({
    clock = new FakeClock(),
    api = new FakeApi(clock),
    adapter = api.adapter,
  }: DeviceOptions = {}) {
    this.clock = clock;
    this.api = api;
    this.billing = new FakeBilling({ clock, network: this.network });
    this.apiClient = createApiClient({ baseUrl: "", tokenStore: this.tokenStore, adapter });
    this.stores = createStores(this);
    createdDevices.push(this);
  }

  get session() {
    return this.stores.session.getState();
  }

  get progress() {
    return this.stores.progress.getState();
  }

  get totals() {
    return this.progress.totals;
  }

  get hearts() {
    return selectHearts(this.stores);
  }

  get presets() {
    return this.stores.presets.getState().presets;
  }

  get presetNames() {
    return this.presets.map(({ name }) => name).sort();
  }

  get syncState() {
    return this.stores.sync.getState();
  }

  get serverAccount() {
    const account = this.api.findAccount(EMAIL);
    if (!account) throw new Error(`The fake server has no account for ${EMAIL}`);
    return account;
  }

  /** Kills the app if it is running, starts it on the same storage, and waits for the launch and its sync. */
  async launch(): Promise<this> {
    this.stores.stop();
    this.stores = createStores(this);
    await this.stores.start();
    return this;
  }

  /** Lets `durationMs` pass while the app is in the background. */
  async advanceTime(durationMs: number): Promise<void> {
    this.clock.shiftTime(durationMs);
    await this.stores.handleForeground();
  }

  async signIn(email = EMAIL): Promise<void> {
    await this.stores.sessionActions.requestSignInCode(email);
    await this.stores.sessionActions.signInWithCode(email, this.api.getLastCode(email));
    await this.stores.syncNow();
  }

  completeLesson(lessonId = "m01-l1") {
    return this.stores.progressActions.completeLesson({ lessonId, isPerfect: false });
  }

  missQuestion(stepId = "m01-l1.question") {
    const position = { stepIndex: 4, missedStepIds: [stepId], retryStepIds: [stepId] };
    return this.stores.progressActions.missQuestion({ lessonId: "m01-l1", stepId, position });
  }

  async savePreset(name = "Pad", params = INIT_PATCH) {
    const preset = await this.stores.presetActions.savePreset({ name, params });
    if (!preset) throw new Error(`savePreset failed for name "${name}"`);
    return preset;
  }
}

export async function launchGuest(
  learner: SeededLearnerName | Partial<Learner> = {},
  options?: DeviceOptions,
) {
  const device = new TestDevice(options);
  await seedLearner(device, learner);
  return device.launch();
}

/** A fresh installation on which `EMAIL` has signed in. Pass another device's `api` to share its account. */
export async function launchSignedIn(options?: DeviceOptions) {
  const device = await new TestDevice(options).launch();
  await device.signIn();
  return device;
}

/** Two devices that are signed in to one account. The phone shares the server's clock. */
export async function launchTwoDevices() {
  const phone = await launchSignedIn();
  const tablet = await launchSignedIn({ api: phone.api });
  return { phone, tablet };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.stores.syncNow();
}
