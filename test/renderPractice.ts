import { screen } from "@testing-library/react-native";

import type { Learner } from "@/dev/seeded-learners/learners";
import { generateDailyPatch } from "@/src/data/daily/generateDailyPatch";

import { FakeClock } from "./fakes/FakeClock";
import {
  createTestServices,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  type TestServices,
} from "./renderApp";
import { createLessonDriver, playFor } from "./renderLesson";

/** A Monday, whose patch has the fewest controls. */
const DAILY_DATE = "2027-01-04";
export const DAILY_PATCH = generateDailyPatch(DAILY_DATE);

/** Opens the Daily tab at local noon. */
export async function renderDailyTab(learner: Partial<Learner> = {}) {
  const clock = new FakeClock(Date.parse(`${DAILY_DATE}T12:00`));
  const services = await renderApp(learner, createTestServices(clock));
  await openTab("Daily");
  return services;
}

export function openDailyPatch() {
  return pressButton(/^(Hear today's sound|Play it again)/);
}

/** Passes the Daily Patch, and returns to its tab. */
export async function passDailyPatch(services: TestServices) {
  await openDailyPatch();
  await createLessonDriver(services).completeStep(DAILY_PATCH.step);
  await pressButton("Done");
}

export async function renderPracticeTab(learner: Partial<Learner> = {}) {
  const services = await renderApp(learner);
  await openTab("Practice");
  return services;
}

/** Answers a waveform drill from its question and from the wave that the engine plays. */
export async function answerWaveformQuestion({ synthEngine }: TestServices, { isCorrect = true } = {}) {
  await playFor(1500);
  const isACorrect = screen.queryByText(`Which is the ${synthEngine.patch.osc1.wavetable}?`) !== null;
  await pressByRole("radio", "Sound B");
  await playFor(1500);
  if (isACorrect === isCorrect) await pressByRole("radio", "Sound A");
  await pressButton(/^Choose [AB]$/);
}
