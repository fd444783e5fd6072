import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";

import { FakeAppleAuth } from "@/dev/FakeAppleAuth";
import { FakeAudioSession } from "@/dev/FakeAudioSession";
import { FakeBilling } from "@/dev/FakeBilling";
import { FakeNetwork } from "@/dev/FakeNetwork";
import { FakePush } from "@/dev/FakePush";
import { FakeScreenReader } from "@/dev/FakeScreenReader";
import { FakeTokenStore } from "@/dev/FakeTokenStore";
import type { Learner, SeededLearnerName } from "@/dev/seeded-learners/learners";
import { seedLearner } from "@/dev/seeded-learners/seedLearner";
import { App } from "@/src/App";

import { FakeApi } from "./fakes/FakeApi";
import { FakeAudioPlayer } from "./fakes/FakeAudioPlayer";
import { FakeClock } from "./fakes/FakeClock";
import { FakeCrashReporter } from "./fakes/FakeCrashReporter";
import { FakeDatabase } from "./fakes/FakeDatabase";
import { FakeSynthEngine } from "./fakes/FakeSynthEngine";

/** Two devices share one server when they get the same `clock` and `api`. */
export function createTestServices(clock = new FakeClock(), api = new FakeApi(clock)) {
  const network = new FakeNetwork();
  const tokenStore = new FakeTokenStore();
  return {
    api,
    clock,
    network,
    tokenStore,
    apiClient: api.createClient({ tokenStore, network }),
    appleAuth: new FakeAppleAuth(),
    audioPlayer: new FakeAudioPlayer(),
    audioSession: new FakeAudioSession(),
    billing: new FakeBilling({ clock, network }),
    crashReporter: new FakeCrashReporter(),
    database: new FakeDatabase(),
    push: new FakePush(),
    screenReader: new FakeScreenReader(),
    synthEngine: new FakeSynthEngine(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Runs timers and the promises that they start. It does not move `services.clock`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services: TestServices) {
  render(<App services={services} />);
  await advanceTimers();
  await waitFor(() => expect(screen.queryByLabelText("Loading Earshape")).toBeNull());
  await advanceTimers();
}

/** Renders the whole app on fakes, with Jest's fake timers. Without a learner, a new device opens on Welcome. */
export async function renderApp(
  learner?: SeededLearnerName | Partial<Learner>,
  services = createTestServices(),
) {
  // sql.js compiles its wasm on first use, which fake timers cannot advance.
  await services.database.openFile("warm-up.db");
  await services.database.deleteFile("warm-up.db");
  if (learner) await seedLearner(services, learner);

  jest.useFakeTimers();
  await mountApp(services);
  return services;
}

/** Kills the app and starts it again on the same device. */
export async function relaunchApp(services: TestServices) {
  screen.unmount();
  await mountApp(services);
}

/** Moves the clock, and lets the app's one-second tick notice. */
export async function shiftClock(services: TestServices, deltaMs: number) {
  services.clock.shiftTime(deltaMs);
  await advanceTimers(1000);
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTimers();
}

export function pressButton(name: string | RegExp) {
  return pressByRole("button", name);
}

export function openTab(title: string) {
  return pressByRole("tab", new RegExp(`^${title}`));
}
