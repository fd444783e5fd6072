import { screen } from "@testing-library/react-native";

import { getControlDefinition } from "@/domain/synth/controls";
import { HOUR_MS } from "@/domain/time";
import { generateDailyPatch } from "@/src/data/daily/generateDailyPatch";
import { openTab, pressButton, relaunchApp, shiftClock } from "@/test/renderApp";
import { createLessonDriver } from "@/test/renderLesson";
import { DAILY_PATCH, openDailyPatch, passDailyPatch, renderDailyTab } from "@/test/renderPractice";

describe("the Daily tab", () => {
  it("invites a new learner to start a streak", async () => {
    await renderDailyTab();

    expect(screen.getByRole("heading", { name: "Start a streak" })).toBeOnTheScreen();
  });

  it("explains each of today's controls", async () => {
    await renderDailyTab();

    for (const controlId of DAILY_PATCH.step.controls)
      expect(screen.getByText(getControlDefinition(controlId).description)).toBeOnTheScreen();
  });

  it("shows a lapsed streak as 0, beside the best", async () => {
    await renderDailyTab({ streakDays: 12, daysSinceLastDaily: 3 });

    expect(screen.getByRole("heading", { name: "0-day streak" })).toBeOnTheScreen();
    expect(screen.getByText("Your best is 12 days. Start again today.")).toBeOnTheScreen();
  });

  it("counts down to the next sound once today's is matched", async () => {
    await renderDailyTab({ streakDays: 1, daysSinceLastDaily: 0 });

    expect(screen.getByText("Matched. Next sound in 12 h.")).toBeOnTheScreen();
  });

  it("rolls over at local midnight while it is open", async () => {
    const services = await renderDailyTab({ streakDays: 1, daysSinceLastDaily: 0 });

    await shiftClock(services, 12 * HOUR_MS);

    expect(screen.getByRole("heading", { name: generateDailyPatch("2027-01-05").name })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Tuesday, open today" })).toBeOnTheScreen();
  });
});

describe("the Daily Patch", () => {
  it("pays 20 XP to a free learner without hearts", async () => {
    await passDailyPatch(await renderDailyTab({ heartCount: 0 }));

    await openTab("Path");

    expect(screen.getByRole("button", { name: "Level 1, 20 XP" })).toBeOnTheScreen();
  });

  it("credits a pass after midnight to the date on which it was opened", async () => {
    const services = await renderDailyTab({ streakDays: 3 });
    await openDailyPatch();
    await shiftClock(services, 13 * HOUR_MS);

    await createLessonDriver(services).completeStep(DAILY_PATCH.step);

    expect(screen.getByRole("heading", { name: "4-day streak" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Monday, matched" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Tuesday, open today" })).toBeOnTheScreen();
  });

  it("explains the control that the feedback names", async () => {
    const driver = createLessonDriver(await renderDailyTab());
    const [firstControlId, secondControlId] = DAILY_PATCH.step.controls;
    await openDailyPatch();
    await driver.matchControls(DAILY_PATCH.step, [firstControlId]);

    await pressButton("Check");

    expect(screen.getByText(`${getControlDefinition(secondControlId).name}:`)).toBeOnTheScreen();
  });

  it("remembers a failed try after the learner leaves", async () => {
    const services = await renderDailyTab();
    await openDailyPatch();
    await createLessonDriver(services).hearBothSounds();
    await pressButton("Check");

    await pressButton("Close");
    await pressButton("Leave");

    expect(screen.getByText("2 controls. 1 try so far.")).toBeOnTheScreen();
  });

  it("keeps the matched controls when the app is killed", async () => {
    const services = await renderDailyTab();
    const driver = createLessonDriver(services);
    await openDailyPatch();
    await driver.matchControls(DAILY_PATCH.step);
    await relaunchApp(services);
    await openTab("Daily");
    await openDailyPatch();
    await driver.hearBothSounds();

    await pressButton("Check");

    expect(screen.getByRole("heading", { name: "A match, first try" })).toBeOnTheScreen();
  });

  it("saves a pass again after a failed write", async () => {
    const services = await renderDailyTab();
    await openDailyPatch();
    services.database.failWrites();
    await createLessonDriver(services).completeStep(DAILY_PATCH.step);
    services.database.failingSql = null;

    await pressButton("Save again");

    expect(screen.getByRole("heading", { name: "1-day streak" })).toBeOnTheScreen();
  });
});
