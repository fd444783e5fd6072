import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import type { ControlId } from "@/domain/synth/patchParams";
import { PLOT_LABELS } from "@/src/components/synth/plots/PlotContent";
import { buildMatchStep, buildTryStep } from "@/test/builders/steps";
import { pressByRole } from "@/test/renderApp";
import { renderLesson } from "@/test/renderLesson";

const SHORT_PHONE = { width: 320, height: 568, scale: 2, fontScale: 1 };
const TALL_PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TALL_PHONE_WITH_LARGE_TEXT = { ...TALL_PHONE, fontScale: 1.3 };

const ONE_ROW_CONTROL_IDS: ControlId[] = ["filter.cutoffHz", "sub.level"];
const TWO_ROW_CONTROL_IDS: ControlId[] = ["filter.cutoffHz", "osc1.wavetable"];

describe("a try step", () => {
  it("keeps its plot above one row of controls on a short phone", async () => {
    Dimensions.set({ window: SHORT_PHONE });

    await renderLesson([buildTryStep({ controls: ONE_ROW_CONTROL_IDS })]);

    expect(screen.getByLabelText(PLOT_LABELS.filter)).toBeOnTheScreen();
  });

  it("gives up its plot for two rows of controls on a short phone", async () => {
    Dimensions.set({ window: SHORT_PHONE });

    await renderLesson([buildTryStep({ controls: TWO_ROW_CONTROL_IDS })]);

    expect(screen.queryByLabelText(PLOT_LABELS.filter)).toBeNull();
  });

  it.each([SHORT_PHONE, TALL_PHONE])(
    "swaps the sequence for the keyboard at $width×$height",
    async (window) => {
      Dimensions.set({ window });
      const { synthEngine } = await renderLesson([buildTryStep()]);

      await pressByRole("switch", "Keys");

      expect(synthEngine.sequence).toBeNull();
    },
  );
});

describe("a patch challenge with large text", () => {
  beforeEach(() => Dimensions.set({ window: TALL_PHONE_WITH_LARGE_TEXT }));

  it("keeps its plot above one row of controls", async () => {
    const { driver } = await renderLesson([buildMatchStep(ONE_ROW_CONTROL_IDS)]);

    await driver.hearBothSounds();

    expect(screen.getByLabelText(PLOT_LABELS.filter)).toBeOnTheScreen();
  });

  it("gives up its plot for two rows of controls", async () => {
    const { driver } = await renderLesson([buildMatchStep(TWO_ROW_CONTROL_IDS)]);

    await driver.hearBothSounds();

    expect(screen.queryByLabelText(PLOT_LABELS.filter)).toBeNull();
  });
});
