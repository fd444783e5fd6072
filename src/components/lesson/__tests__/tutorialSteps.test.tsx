import { fireEvent, screen } from "@testing-library/react-native";

import { createPatch } from "@/domain/synth/patch";
import { buildNarrationStep, buildTryStep } from "@/test/builders/steps";
import { createTestServices, pressButton, pressByRole } from "@/test/renderApp";
import { playFor, renderLesson, stepKnob } from "@/test/renderLesson";

const NARRATION = buildNarrationStep();
const TRY = buildTryStep();

describe("narration", () => {
  it("plays over the backing track, with its caption", async () => {
    const { getPlayingAssets } = await renderLesson([NARRATION]);

    expect(getPlayingAssets()).toEqual(["backing", "narration"]);
    expect(screen.getByText("This is a saw. Hear the buzz?")).toBeOnTheScreen();
  });

  it("can be skipped", async () => {
    const { getPlayingAssets } = await renderLesson([NARRATION]);

    await pressButton("Skip narration");

    expect(getPlayingAssets()).toEqual(["backing"]);
  });

  it("can be replayed after it ends", async () => {
    const { getPlayingAssets } = await renderLesson([NARRATION]);
    await playFor(3500);

    await pressButton("Replay narration");

    expect(getPlayingAssets()).toEqual(["backing", "narration"]);
  });

  it("stays muted on the next step", async () => {
    const { getPlayingAssets } = await renderLesson([NARRATION, TRY]);
    await pressButton("Mute narration");

    await pressButton("Continue");

    expect(getPlayingAssets()).toEqual(["backing"]);
  });

  it("is silent under a screen reader", async () => {
    const services = createTestServices();
    services.screenReader.setEnabled(true);

    const { getPlayingAssets } = await renderLesson([NARRATION], {}, services);

    expect(getPlayingAssets()).toEqual(["backing"]);
  });
});

it("plays a narration step's examples in turn", async () => {
  const examples = (["sine", "square"] as const).map((wavetable) => ({
    label: wavetable,
    patch: createPatch({ osc1: { wavetable } }),
  }));
  const { synthEngine } = await renderLesson([buildNarrationStep({ examples })]);

  await playFor(3000);

  expect(synthEngine.patchHistory.map(({ osc1 }) => osc1.wavetable)).toEqual(["sine", "square"]);
});

describe("a try step", () => {
  it("shows only its own control", async () => {
    await renderLesson([TRY]);

    expect(screen.getByRole("adjustable")).toHaveAccessibleName("Filter cutoff");
  });

  it("offers only the waves that the lesson has taught", async () => {
    await renderLesson([
      buildTryStep({ controls: ["osc1.wavetable"], choices: { "osc1.wavetable": ["sine", "saw"] } }),
    ]);

    expect(screen.getByLabelText("Waveform")).toHaveTextContent("SineSaw");
  });

  it("sends a knob's change to the engine", async () => {
    const { synthEngine } = await renderLesson([buildTryStep({ controls: ["sub.level"] })]);

    await stepKnob("Sub level", "increment");

    expect(synthEngine.patch.sub.level).toBe(0.025);
  });

  it("swaps the sequence for the keyboard", async () => {
    const { synthEngine } = await renderLesson([TRY]);
    await pressByRole("switch", "Keys");

    fireEvent(screen.getByLabelText("C 4"), "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    });

    expect(synthEngine).toMatchObject({ sequence: null, heldNotes: [60] });
  });

  it("mutes the backing track", async () => {
    const { audioPlayer } = await renderLesson([TRY]);

    await pressByRole("switch", "Backing track");

    expect(audioPlayer.tracks[0]).toMatchObject({ asset: "backing", volume: 0 });
  });
});
