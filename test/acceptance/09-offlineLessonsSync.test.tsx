import { screen } from "@testing-library/react-native";

import { loadLesson } from "@/src/data/course/loadContent";

import { EMAIL, findHeading, renderSignedIn, signInWithEmail } from "../renderAccount";
import { advanceTimers, createTestServices, renderApp } from "../renderApp";
import { createLessonDriver, openNextItem } from "../renderLesson";

async function completeLessonOffline() {
  const phone = createTestServices();
  phone.network.setOnline(false);
  await renderSignedIn({}, phone);
  await openNextItem();
  await createLessonDriver(phone).completeSteps(loadLesson("m01-l1").steps);
  return phone;
}

it("plays a whole lesson offline, without reaching the server", async () => {
  const phone = await completeLessonOffline();

  expect(await findHeading("Perfect lesson")).toBeOnTheScreen();
  expect(phone.api.findAccount(EMAIL)?.totals.xp).toBe(0);
});

it("shows the lesson's XP on a second device after reconnecting", async () => {
  const phone = await completeLessonOffline();

  phone.network.setOnline(true);
  await advanceTimers();

  screen.unmount();
  await signInWithEmail(await renderApp(undefined, createTestServices(phone.clock, phone.api)));
  expect(await screen.findByRole("button", { name: "Level 1, 15 XP" })).toBeOnTheScreen();
});
