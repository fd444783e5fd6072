import { findHeading } from "../renderAccount";
import { pressButton, renderApp } from "../renderApp";

it("opens the paywall when a new free learner taps Module 2", async () => {
  await renderApp("newGuest");

  await pressButton(/^Module 2,/);

  expect(await findHeading("Build any sound you can imagine")).toBeOnTheScreen();
});
