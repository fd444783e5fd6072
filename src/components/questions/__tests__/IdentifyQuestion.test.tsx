import { screen } from "@testing-library/react-native";

import * as random from "@/domain/random";
import { INIT_PATCH } from "@/domain/synth/patch";
import { buildIdentifyStep } from "@/test/builders/steps";
import { pressByRole } from "@/test/renderApp";
import { playFor, renderLesson } from "@/test/renderLesson";

const STEP = buildIdentifyStep();

it("cannot be answered before its sound has played", async () => {
  await renderLesson([STEP]);

  await pressByRole("radio", "Reverb");

  expect(screen.getByRole("button", { name: "Listen first" })).toBeDisabled();
});

it("keeps playing the hidden sound when an option is picked", async () => {
  const { synthEngine } = await renderLesson([STEP]);

  await pressByRole("radio", "Delay");

  expect(synthEngine.patch.fx).toMatchObject({ reverb: { on: true }, delay: { on: false } });
});

it("lists the options in shuffled order", async () => {
  jest.spyOn(random, "shuffleItems").mockImplementation((items) => [...items].reverse());

  await renderLesson([STEP]);

  expect(screen.getByLabelText("Answers")).toHaveTextContent("ChorusReverbDelay");
});

it("names the right option after a wrong answer", async () => {
  const { driver } = await renderLesson([STEP]);

  await driver.answerIdentify(STEP, { isCorrect: false });

  expect(screen.getByRole("radio", { name: "Reverb, the right answer" })).toBeOnTheScreen();
});

it("plays any option after the answer", async () => {
  const { driver, synthEngine } = await renderLesson([STEP]);
  await driver.answerIdentify(STEP);

  await pressByRole("radio", "Chorus");

  expect(synthEngine.patch.fx).toMatchObject({ chorus: { on: true }, reverb: { on: false } });
});

it("plays a reference first, and cannot be answered on the reference alone", async () => {
  const { synthEngine } = await renderLesson([buildIdentifyStep({ referencePatch: INIT_PATCH })]);

  await pressByRole("radio", "Reverb");
  await playFor(1500);

  expect(synthEngine.patch).toBe(INIT_PATCH);
  expect(screen.getByRole("button", { name: "Listen first" })).toBeDisabled();
});

it("pauses the hidden sound when its card is tapped", async () => {
  const { synthEngine } = await renderLesson([STEP]);

  await pressByRole("button", "Pause the mystery sound");

  expect(synthEngine.sequence).toBeNull();
});
