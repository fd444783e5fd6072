import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildAbChoiceStep, buildNarrationStep } from "@/test/builders/steps";
import { createTestServices, pressButton, relaunchApp } from "@/test/renderApp";
import { openNextItem, playFor, renderLesson } from "@/test/renderLesson";

const NARRATION = buildNarrationStep();

function changeAppState(appState) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe.each([
  ["a call", ({ audioSession }) => audioSession.simulateFocusLoss()],
  ["unplugged headphones", ({ audioSession }) => audioSession.simulateUnplug()],
  ["a visit to the background", () => ["background", "active"].forEach(changeAppState)],
])("after %s", (_cause, interrupt) => {
  it("everything stays paused", async () => {
    const lesson = await renderLesson([NARRATION]);

    await act(async () => interrupt(lesson));
    await playFor(2000);

    expect(lesson.getPlayingAssets()).toEqual([]);
    expect(lesson.synthEngine).toMatchObject({ isOutputRunning: false, sequence: null });
  });

  it("Resume restarts narration, backing and synth together", async () => {
    const lesson = await renderLesson([NARRATION]);
    await act(async () => interrupt(lesson));

    await pressButton("Resume");

    expect(lesson.getPlayingAssets()).toEqual(["backing", "narration"]);
    expect(lesson.synthEngine).toMatchObject({ isOutputRunning: true, sequence: NARRATION.sequence });
  });
});

describe("when the audio fails to start", () => {
  function renderSilentLesson(step) {
    const services = createTestServices();
    services.synthEngine.isOutputFailing = true;
    return renderLesson([step], {}, services);
  }

  it("a retry starts it", async () => {
    const { synthEngine } = await renderSilentLesson(NARRATION);
    synthEngine.isOutputFailing = false;

    await pressButton("Try again");

    expect(synthEngine.sequence).toBe(NARRATION.sequence);
  });

  it("a question cannot be answered", async () => {
    await renderSilentLesson(buildAbChoiceStep());

    await playFor(6000);

    expect(screen.queryByRole("button", { name: /^Choose/ })).toBeNull();
  });
});

describe("the headphone hint", () => {
  function renderOnSpeaker() {
    const services = createTestServices();
    services.audioSession.setRoute("speaker");
    return renderLesson([NARRATION], {}, services);
  }

  it("does not appear on headphones", async () => {
    await renderLesson([NARRATION]);

    expect(screen.queryByText("Headphones help")).toBeNull();
  });

  it("appears on the speaker while the lesson plays on", async () => {
    const { getPlayingAssets } = await renderOnSpeaker();

    expect(screen.getByText("Headphones help")).toBeOnTheScreen();
    expect(getPlayingAssets()).toEqual(["backing", "narration"]);
  });

  it("does not appear a second time", async () => {
    const { services } = await renderOnSpeaker();

    await relaunchApp(services);
    await openNextItem();

    expect(screen.queryByText("Headphones help")).toBeNull();
  });
});
