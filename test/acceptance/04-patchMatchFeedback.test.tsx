import { screen } from "@testing-library/react-native";

import { buildMatchStep } from "../builders/steps";
import { pressButton } from "../renderApp";
import { renderLesson } from "../renderLesson";

const CHALLENGE = buildMatchStep(["osc1.wavetable", "filter.cutoffHz", "filter.resonance"], {
  osc1: { wavetable: "square" },
  filter: { cutoffHz: 500, resonance: 0.4 },
});

async function submitWithCutoffTooHigh() {
  const { driver } = await renderLesson([CHALLENGE]);
  await driver.matchControls(CHALLENGE, ["osc1.wavetable", "filter.resonance"]);
  await pressButton("Check");
}

describe("a patch challenge submitted with only the cutoff far too high", () => {
  it("names the filter cutoff as too high", async () => {
    await submitWithCutoffTooHigh();

    expect(screen.getByText("Filter cutoff too high")).toBeOnTheScreen();
    expect(screen.getByText("Yours is brighter. 2 of 3 controls match.")).toBeOnTheScreen();
  });

  it("stays on the challenge", async () => {
    await submitWithCutoffTooHigh();

    expect(screen.getByRole("button", { name: "Check" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });
});
